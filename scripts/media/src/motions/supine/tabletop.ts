import type { Motion } from '../../motion/motion';
import { createOutAndBack, mergePoses } from '../authoring';
import {
  ARMS_VERTICAL,
  CURLED_CONTACTS,
  CURLED_TRUNK,
  LEGS_IN_TABLETOP,
  SUPINE_CONTACTS,
  SUPINE_POSE,
} from './basePoses';

const TABLETOP_POSE = mergePoses(SUPINE_POSE, LEGS_IN_TABLETOP);

const toeTaps: Motion = {
  id: 'toe-taps',
  camera: { azimuth: 170, elevation: 14 },
  pose: TABLETOP_POSE,
  contacts: { ...SUPINE_CONTACTS, foot: 'free' },
  keyframes: createOutAndBack({
    pose: { hipL: { flex: 48 }, kneeL: { flex: 95 }, ankleL: { point: 60 } },
    contacts: { toesL: 'rest' },
  }),
};

const deadBug: Motion = {
  id: 'dead-bug',
  camera: { azimuth: 166, elevation: 18 },
  pose: mergePoses(TABLETOP_POSE, ARMS_VERTICAL),
  contacts: { ...SUPINE_CONTACTS, hand: 'free', foot: 'free' },
  keyframes: createOutAndBack({
    pose: { shoulderR: { flex: 160, abduct: 6 }, hipL: { flex: 10 }, kneeL: { flex: 0 } },
  }),
};

const singleLegStretch: Motion = {
  id: 'single-leg-stretch',
  camera: { azimuth: 12, elevation: 14 },
  // The base pose is the change of legs, with the hands clear of both knees.
  pose: mergePoses(TABLETOP_POSE, CURLED_TRUNK, {
    scapula: { protract: 10 },
    shoulder: { flex: 66, abduct: 32, rotate: -22 },
    elbow: { flex: 74, pronate: -20 },
    fingers: { curl: 20 },
    hip: { flex: 66 },
    knee: { flex: 70 },
  }),
  contacts: CURLED_CONTACTS,
  keyframes: [
    { time: 0, passThrough: true },
    {
      time: 1 / 3,
      hold: 1 / 3,
      pose: {
        shoulderR: { flex: 55, abduct: 22, rotate: -50 },
        shoulderL: { flex: 65, abduct: 0, rotate: -50 },
        fingers: { curl: 26 },
        hipR: { flex: 100, abduct: -2 },
        kneeR: { flex: 116 },
        hipL: { flex: 28 },
        kneeL: { flex: 0 },
      },
      contacts: {
        handR: { on: 'shinR', along: 0.44, around: 75, fingers: -35 },
        handL: { on: 'shinR', along: 0.18, around: 15, fingers: -60 },
      },
    },
  ],
};

export const TABLETOP: Motion[] = [toeTaps, deadBug, singleLegStretch];
