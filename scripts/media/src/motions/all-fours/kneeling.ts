import type { Motion, Pose } from '../../motion/motion';
import {
  BEHIND_HEAD,
  BREATH_SECONDS,
  ON_HIP,
  createBreathingHold,
  createOutAndBack,
  mergePoses,
} from '../authoring';
import { ARMS_FORWARD } from '../seated/basePoses';

/** Upright on both knees, with the tailbone tucked. */
const KNEELING_POSE: Pose = {
  pelvis: { pitch: -10 },
  lumbar: { flex: 10 },
  hip: { flex: -10, abduct: 1 },
  knee: { flex: 90 },
  ankle: { point: 68 },
};

const kneelingLeanBack: Motion = {
  id: 'kneeling-lean-back',
  camera: { azimuth: 12, elevation: 8 },
  pose: mergePoses(KNEELING_POSE, ARMS_FORWARD),
  contacts: { knee: 'pin', toes: 'rest' },
  keyframes: createOutAndBack({
    pose: {
      pelvis: { pitch: -38 },
      neck: { flex: 8 },
      shoulder: { flex: 68 },
      knee: { flex: 118 },
    },
  }),
};

const hipFlexorStretch: Motion = {
  id: 'hip-flexor-stretch',
  loopSeconds: BREATH_SECONDS,
  peakTime: 0,
  camera: { azimuth: 164, elevation: 8 },
  pose: mergePoses(KNEELING_POSE, {
    shoulder: { abduct: 36, flex: -30, rotate: -50 },
    elbow: { flex: 104, pronate: -8 },
    wrist: { flex: -40 },
    fingers: { curl: 12 },
    hipL: { flex: -28 },
    kneeL: { flex: 72 },
    hipR: { flex: 78, abduct: 3 },
    kneeR: { flex: 92 },
    ankleR: { point: -4 },
  }),
  contacts: { kneeL: 'pin', toesL: 'rest', footR: 'pin', hand: ON_HIP },
  keyframes: createBreathingHold({
    hipL: { flex: -25 },
    kneeL: { flex: 75 },
    kneeR: { flex: 89 },
  }),
};

/** Keeps the swinging leg at hip height, because the pelvis is tilted sideways. */
const LEG_MID_SWING: Pose = { hipL: { flex: 30, abduct: 33 }, ankleL: { point: 25 } };

const kneelingSideKick: Motion = {
  id: 'kneeling-side-kick',
  peakTime: 0.22,
  camera: { azimuth: 12, elevation: 18 },
  pose: {
    pelvis: { pitch: -90, roll: -90, side: 34 },
    lumbar: { flex: 4, side: -8 },
    thoracic: { side: -6 },
    neck: { side: 9 },
    shoulderR: { abduct: 72 },
    elbowR: { flex: 3, pronate: 8 },
    wristR: { flex: -82 },
    fingersR: { curl: 0 },
    shoulderL: { flex: 165, abduct: 48, rotate: -64 },
    elbowL: { flex: 135 },
    fingersL: { curl: 16 },
    hipR: { abduct: 50 },
    kneeR: { flex: 90 },
    ankleR: { point: 68 },
    hipL: { flex: -16, abduct: 33 },
    ankleL: { point: 56 },
  },
  contacts: { handR: 'pin', kneeR: 'pin', toesR: 'rest', handL: BEHIND_HEAD },
  keyframes: [
    { time: 0, hold: 1 / 12 },
    { time: 7 / 24, passThrough: true, pose: LEG_MID_SWING },
    {
      time: 12 / 24,
      hold: 1 / 12,
      pose: { hipL: { flex: 66, abduct: 16 }, ankleL: { point: -8 } },
    },
    { time: 19 / 24, passThrough: true, pose: LEG_MID_SWING },
  ],
};

export const KNEELING: Motion[] = [kneelingLeanBack, hipFlexorStretch, kneelingSideKick];
