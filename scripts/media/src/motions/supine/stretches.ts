import type { Motion } from '../../motion/motion';
import { BREATH_SECONDS, createBreathingHold, mergePoses } from '../authoring';
import { SUPINE_CONTACTS, SUPINE_POSE } from './basePoses';

const hamstringStretch: Motion = {
  id: 'hamstring-stretch',
  loopSeconds: BREATH_SECONDS,
  peakTime: 0,
  camera: { azimuth: 164, elevation: 16 },
  pose: mergePoses(SUPINE_POSE, {
    pelvis: { pitch: -102 },
    lumbar: { flex: 10 },
    scapula: { protract: 10 },
    shoulder: { flex: 20, abduct: 25, rotate: -55 },
    elbow: { flex: 60, pronate: -30 },
    wrist: { flex: 25 },
    fingers: { curl: 22 },
    hipR: { flex: 47 },
    hipL: { flex: 101, abduct: -5 },
    kneeL: { flex: 18 },
    ankleL: { point: 0 },
  }),
  contacts: {
    ...SUPINE_CONTACTS,
    footL: 'free',
    handL: { on: 'thighL', along: 0.58, around: 140, gap: 0.2 },
    handR: { on: 'thighL', along: 0.74, around: 115, gap: 0.2 },
  },
  keyframes: createBreathingHold({ hipL: { flex: 98 }, kneeL: { flex: 21 } }),
};

const figureFourStretch: Motion = {
  id: 'figure-four-stretch',
  loopSeconds: BREATH_SECONDS,
  peakTime: 0,
  camera: { azimuth: 152, elevation: 22 },
  pose: mergePoses(SUPINE_POSE, {
    pelvis: { pitch: -102 },
    lumbar: { flex: 9 },
    scapula: { protract: 14 },
    shoulderL: { flex: 22, abduct: 6, rotate: -68 },
    elbowL: { flex: 56, pronate: -40 },
    shoulderR: { flex: 10, abduct: 20, rotate: -50 },
    elbowR: { flex: 55, pronate: -30 },
    wrist: { flex: 25 },
    fingers: { curl: 16 },
    hipR: { flex: 92, abduct: -6 },
    kneeR: { flex: 108 },
    ankleR: { point: 24 },
    hipL: { flex: 108, abduct: 40, rotate: 88 },
    kneeL: { flex: 118 },
    ankleL: { point: -4 },
  }),
  contacts: {
    ...SUPINE_CONTACTS,
    footR: 'free',
    footL: { on: 'thighR', along: 0.82, around: -10, gap: 0.5 },
    handL: { on: 'thighR', along: 0.64, around: 110, gap: 0.5 },
    handR: { on: 'thighR', along: 0.55, around: 125, gap: 0.5 },
  },
  keyframes: createBreathingHold({ breath: { inhale: 0.6 }, hipR: { flex: 89 } }),
};

export const STRETCHES: Motion[] = [hamstringStretch, figureFourStretch];
