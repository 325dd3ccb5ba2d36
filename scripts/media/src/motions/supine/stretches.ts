import type { Motion } from '../../motion/motion';
import { BREATH_SECONDS, createBreathingHold, mergePoses } from '../authoring';
import { SUPINE_CONTACTS, SUPINE_POSE } from './basePoses';

const hamstringStretch: Motion = {
  id: 'hamstring-stretch',
  loopSeconds: BREATH_SECONDS,
  peakTime: 0,
  camera: { azimuth: 170, elevation: 12 },
  pose: mergePoses(SUPINE_POSE, {
    scapula: { protract: 16 },
    shoulder: { flex: 20, abduct: 25, rotate: -55 },
    elbow: { flex: 60, pronate: -30 },
    wrist: { flex: 25 },
    fingers: { curl: 14 },
    hipL: { flex: 108, abduct: -5 },
    kneeL: { flex: 20 },
    ankleL: { point: 0 },
  }),
  contacts: {
    ...SUPINE_CONTACTS,
    footL: 'free',
    handL: { on: 'thighL', along: 0.64, around: 135, gap: 0.5 },
    handR: { on: 'thighL', along: 0.82, around: 110, gap: 0.5 },
  },
  keyframes: createBreathingHold({ hipL: { flex: 105 }, kneeL: { flex: 23 } }),
};

export const STRETCHES: Motion[] = [hamstringStretch];
