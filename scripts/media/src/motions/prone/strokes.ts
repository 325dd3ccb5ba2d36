import type { Motion, Pose } from '../../motion/motion';
import { mirrorPose } from '../alternation';
import { mergePoses } from '../authoring';
import { CHEST_LIFTED_CONTACTS, PRONE_CONTACTS, PRONE_POSE } from './basePoses';

const CHEST_LIFTED: Pose = {
  lumbar: { flex: 1 },
  thoracic: { flex: -10 },
  upperThoracic: { flex: -4 },
  neck: { flex: 4 },
  head: { flex: 8 },
};

const FLUTTER_COUNT = 6;
const LEFT_LEG_HIGH: Pose = {
  shoulderR: { flex: 174 },
  shoulderL: { flex: 154 },
  hipL: { flex: -28 },
  hipR: { flex: -16 },
};

const swimming: Motion = {
  id: 'swimming',
  loopSeconds: 3,
  peakTime: 1 / FLUTTER_COUNT,
  camera: { azimuth: 18, elevation: 11 },
  pose: mergePoses(PRONE_POSE, CHEST_LIFTED, {
    shoulder: { abduct: 10, rotate: -40 },
    elbow: { flex: 3, pronate: 50 },
    hip: { abduct: 0 },
  }),
  contacts: { pelvis: 'pin' },
  keyframes: Array.from({ length: FLUTTER_COUNT }, (_, index) => ({
    time: index / FLUTTER_COUNT,
    pose: index % 2 === 0 ? LEFT_LEG_HIGH : mirrorPose(LEFT_LEG_HIGH),
  })),
};

const HEAD_HOVER: Pose = { thoracic: { flex: 3 }, neck: { flex: 0 }, head: { flex: 8 } };

const breaststroke: Motion = {
  id: 'breaststroke',
  peakTime: 0.62,
  camera: { azimuth: 32, elevation: 22 },
  pose: mergePoses(PRONE_POSE, {
    shoulder: { flex: 20, abduct: 42, rotate: 60 },
    elbow: { flex: 132, pronate: 20 },
  }),
  contacts: { ...PRONE_CONTACTS, ...CHEST_LIFTED_CONTACTS },
  keyframes: [
    { time: 0, hold: 1 / 24, contacts: { head: 'rest', chest: 'rest', hand: 'rest' } },
    {
      time: 9 / 24,
      hold: 1 / 24,
      pose: mergePoses(HEAD_HOVER, {
        shoulder: { flex: -6, abduct: 166, rotate: 100 },
        elbow: { flex: 4, pronate: 10 },
      }),
    },
    {
      time: 18 / 24,
      hold: 1 / 24,
      pose: mergePoses(CHEST_LIFTED, {
        thoracic: { flex: -16 },
        scapula: { protract: -10, elevate: -4 },
        shoulder: { flex: -22, abduct: 14, rotate: 20 },
        elbow: { flex: 2, pronate: 20 },
      }),
    },
    {
      time: 43 / 48,
      passThrough: true,
      pose: mergePoses(HEAD_HOVER, {
        shoulder: { flex: -12, abduct: 26, rotate: 58 },
        elbow: { flex: 85 },
      }),
    },
  ],
  arrows: [
    {
      at: 'shoulderR',
      path: [
        [62, 0, 42],
        [36, 0, 72],
        [-4, 2, 82],
        [-44, 6, 66],
      ],
      during: [0.42, 0.82],
    },
  ],
};

export const STROKES: Motion[] = [swimming, breaststroke];
