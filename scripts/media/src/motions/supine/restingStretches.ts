import type { Motion } from '../../motion/motion';
import { BREATH_SECONDS, createBreathingHold, mergePoses } from '../authoring';
import { SUPINE_CONTACTS, SUPINE_POSE } from './basePoses';

const butterflyStretch: Motion = {
  id: 'butterfly-stretch',
  loopSeconds: BREATH_SECONDS,
  camera: { azimuth: 22, elevation: 42 },
  pose: mergePoses(SUPINE_POSE, {
    shoulder: { abduct: 17 },
    hip: { flex: 18, abduct: 48, rotate: 58 },
    knee: { flex: 112 },
    ankle: { point: 12, invert: 38 },
  }),
  contacts: { ...SUPINE_CONTACTS, foot: 'pivot' },
  keyframes: createBreathingHold({ hip: { flex: 23, abduct: 47, rotate: 54 } }),
};

const kneesToChest: Motion = {
  id: 'knees-to-chest',
  loopSeconds: BREATH_SECONDS,
  peakTime: 0,
  camera: { azimuth: 20, elevation: 16 },
  pose: mergePoses(SUPINE_POSE, {
    pelvis: { pitch: -114 },
    lumbar: { flex: 22 },
    scapula: { protract: 6 },
    shoulder: { flex: 0, abduct: 30, rotate: -40 },
    elbow: { flex: 75, pronate: -20 },
    wrist: { flex: 25 },
    fingers: { curl: 20 },
    hip: { flex: 104, abduct: 1 },
    knee: { flex: 120 },
    ankle: { point: 32 },
  }),
  contacts: {
    ...SUPINE_CONTACTS,
    foot: 'free',
    handL: { on: 'thighL', along: 0.52, around: 135, fingers: 55, gap: 0.2 },
    handR: { on: 'thighR', along: 0.52, around: 135, fingers: 55, gap: 0.2 },
  },
  keyframes: createBreathingHold({ hip: { flex: 99 } }),
};

const chestOpener: Motion = {
  id: 'chest-opener',
  loopSeconds: BREATH_SECONDS,
  camera: { azimuth: 12, elevation: 42 },
  pose: mergePoses(SUPINE_POSE, {
    breath: { inhale: -0.3 },
    scapula: { protract: -6 },
    shoulder: { flex: -14, abduct: 70, rotate: 80 },
    elbow: { flex: 4, pronate: -10 },
    fingers: { curl: 12 },
  }),
  contacts: { ...SUPINE_CONTACTS, hand: 'pivot' },
  keyframes: createBreathingHold({ breath: { inhale: 1.2 } }),
  arrows: [
    {
      at: 'shoulderL',
      path: [
        [-8, 10, 4],
        [-8, 8, -26],
      ],
      during: [0.05, 0.75],
    },
    {
      at: 'shoulderR',
      path: [
        [-10, 6, 0],
        [-10, 4, 32],
      ],
      during: [0.05, 0.75],
    },
  ],
};

const fullBodyStretch: Motion = {
  id: 'full-body-stretch',
  loopSeconds: BREATH_SECONDS,
  camera: { azimuth: 20, elevation: 26 },
  pose: mergePoses(SUPINE_POSE, {
    shoulder: { flex: 176, abduct: 10, rotate: -30 },
    elbow: { flex: 10, pronate: 50 },
    fingers: { curl: 10 },
    hip: { flex: -8, abduct: -2 },
    knee: { flex: 2 },
    ankle: { point: 4 },
  }),
  contacts: { ...SUPINE_CONTACTS, hand: 'rest', foot: 'rest' },
  keyframes: createBreathingHold({
    scapula: { elevate: 10 },
    elbow: { flex: 2 },
    fingers: { curl: 0 },
    knee: { flex: 0 },
    ankle: { point: -14 },
  }),
  arrows: [
    {
      at: 'handL',
      path: [
        [22, 14, 0],
        [-14, 14, 0],
      ],
      during: [0.05, 0.75],
    },
    {
      at: 'footL',
      path: [
        [-30, 26, 0],
        [6, 26, 0],
      ],
      during: [0.05, 0.75],
    },
  ],
};

export const RESTING_STRETCHES: Motion[] = [
  butterflyStretch,
  kneesToChest,
  chestOpener,
  fullBodyStretch,
];
