import type { Contacts, Motion, Pose } from '../../motion/motion';
import { mergePoses } from '../authoring';
import { CURLED_CONTACTS, CURLED_TRUNK, SUPINE_POSE } from './basePoses';

const CURLED_POSE = mergePoses(SUPINE_POSE, CURLED_TRUNK, { ankle: { point: 50 } });

const scissors: Motion = {
  id: 'scissors',
  camera: { azimuth: 170, elevation: 12 },
  pose: mergePoses(CURLED_POSE, {
    scapula: { protract: 12 },
    shoulder: { flex: 66, abduct: 22, rotate: -14 },
    elbow: { flex: 40, pronate: -10 },
    fingers: { curl: 14 },
    hip: { flex: 64, abduct: -2 },
    knee: { flex: 0 },
  }),
  contacts: CURLED_CONTACTS,
  keyframes: [
    { time: 0, passThrough: true },
    {
      time: 10 / 24,
      hold: 4 / 24,
      pose: { hipL: { flex: 98, abduct: -5 }, hipR: { flex: 26 }, fingers: { curl: 22 } },
      contacts: {
        handL: { on: 'shinL', along: 0.42, around: 130, fingers: 40, gap: 0.8 },
        handR: { on: 'shinL', along: 0.3, around: 130, fingers: 40, gap: 0.8 },
      },
    },
  ],
};

const HANDS_ON_SHINS: Contacts = {
  handL: { on: 'shinL', along: 0.35, around: 55, fingers: -55 },
  handR: { on: 'shinR', along: 0.35, around: 55, fingers: -55 },
};
const LEGS_ON_DIAGONAL: Pose = { hip: { flex: 38, abduct: -3 }, knee: { flex: 0 } };

const doubleLegStretch: Motion = {
  id: 'double-leg-stretch',
  peakTime: 0.42,
  camera: { azimuth: 14, elevation: 16 },
  pose: mergePoses(CURLED_POSE, {
    scapula: { protract: 8 },
    shoulder: { flex: 58, abduct: 22, rotate: -40 },
    elbow: { flex: 55, pronate: -10 },
    fingers: { curl: 20 },
    hip: { flex: 100, abduct: -1 },
    knee: { flex: 122 },
  }),
  contacts: CURLED_CONTACTS,
  keyframes: [
    { time: 0, hold: 2 / 24, contacts: HANDS_ON_SHINS },
    {
      time: 9 / 24,
      hold: 3 / 24,
      pose: mergePoses(LEGS_ON_DIAGONAL, {
        scapula: { protract: 0 },
        shoulder: { flex: 174, abduct: 8, rotate: -10 },
        elbow: { flex: 3, pronate: 10 },
        fingers: { curl: 4 },
      }),
    },
    {
      time: 17 / 24,
      passThrough: true,
      pose: {
        scapula: { protract: 0 },
        shoulder: { flex: 100, abduct: 78, rotate: -10 },
        elbow: { flex: 6 },
        fingers: { curl: 4 },
        hip: { flex: 48, abduct: -3 },
        knee: { flex: 18 },
      },
    },
  ],
};

export const ABDOMINAL_SERIES: Motion[] = [scissors, doubleLegStretch];
