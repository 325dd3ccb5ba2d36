import type { Motion, Pose } from '../../motion/motion';
import { type Phase, createCircle, mergePoses } from '../authoring';
import { SUPINE_CONTACTS, SUPINE_POSE } from './basePoses';

const CIRCLE_RADIUS_DEGREES = 13;

const kneeStirs: Motion = {
  id: 'knee-stirs',
  peakTime: 0.7,
  camera: { azimuth: 164, elevation: 30 },
  pose: mergePoses(SUPINE_POSE, {
    scapulaL: { protract: 14 },
    shoulderL: { flex: 14, abduct: 18, rotate: -30 },
    elbowL: { flex: 60, pronate: 0 },
    fingersL: { curl: 16 },
    kneeL: { flex: 112 },
    ankleL: { point: 32 },
  }),
  contacts: {
    ...SUPINE_CONTACTS,
    footL: 'free',
    handL: { on: 'thighL', along: 0.86, around: 70, fingers: 30, gap: 0.2 },
  },
  // The left knee moves across the body, away, out and back.
  keyframes: createCircle((angle) => ({
    hipL: {
      flex: 92 + CIRCLE_RADIUS_DEGREES * Math.cos(angle),
      abduct: 6 - CIRCLE_RADIUS_DEGREES * Math.sin(angle),
    },
  })),
  arrows: [
    {
      at: 'kneeL',
      path: [
        [-7, 16, 0],
        [-2, 16, 11],
        [9, 16, 16],
        [20, 16, 11],
        [25, 16, 0],
        [20, 16, -11],
        [9, 16, -16],
        [-2, 16, -11],
      ],
      during: [0, 1],
    },
  ],
};

const RIGHT_HAND_TO_LEFT_KNEE: Pose = {
  scapulaR: { protract: 20 },
  shoulderR: { flex: 44, abduct: 8, rotate: -70 },
  elbowR: { flex: 45, pronate: 30 },
  wristR: { flex: -50 },
  fingersR: { curl: 4 },
  hipL: { flex: 84, abduct: -5 },
  kneeL: { flex: 98 },
  ankleL: { point: 38 },
};
/** Takes the right hand over the right thigh instead of through it. */
const HAND_LIFTED: Phase = {
  passThrough: true,
  pose: {
    scapulaR: { protract: 8 },
    shoulderR: { flex: 14, abduct: 20, rotate: -25 },
    elbowR: { flex: 48, pronate: 65 },
    wristR: { flex: -15 },
    hipL: { flex: 68 },
    kneeL: { flex: 108 },
    ankleL: { point: 32 },
  },
  contacts: { footL: 'free', handR: 'free' },
};

const kneePress: Motion = {
  id: 'knee-press',
  camera: { azimuth: -14, elevation: 30 },
  pose: SUPINE_POSE,
  contacts: SUPINE_CONTACTS,
  keyframes: [
    { time: 0, hold: 1 / 24 },
    { time: 5 / 24, ...HAND_LIFTED },
    {
      time: 9 / 24,
      hold: 7 / 24,
      pose: RIGHT_HAND_TO_LEFT_KNEE,
      contacts: { footL: 'free', handR: { on: 'thighL', along: 0.92, around: 15 } },
    },
    { time: 20 / 24, ...HAND_LIFTED },
  ],
  markers: [{ at: 'kneeL', offset: [-5, -7, 0], radius: 9, during: [0.3, 0.72] }],
};

export const HAND_ON_KNEE: Motion[] = [kneeStirs, kneePress];
