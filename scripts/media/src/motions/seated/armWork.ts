import type { Motion, Pose } from '../../motion/motion';
import { BREATH_SECONDS, createBreathingHold, mergePoses } from '../authoring';
import { BENT_KNEE_SITTING_CONTACTS, BENT_KNEE_SITTING_POSE } from './basePoses';

/** With less abduction, the fingertips would touch the floor. */
const ARMS_BESIDE_HIPS: Pose = {
  breath: { inhale: 0.25 },
  thoracic: { flex: -1.5 },
  neck: { flex: 1.5 },
  scapula: { protract: -6 },
  shoulder: { flex: 4, abduct: 44 },
};

const seatedChestExpansion: Motion = {
  id: 'seated-chest-expansion',
  camera: { azimuth: 8, elevation: 10 },
  pose: mergePoses(BENT_KNEE_SITTING_POSE, {
    shoulder: { flex: 50, abduct: 24 },
    elbow: { flex: 4, pronate: 85 },
    fingers: { curl: 14 },
  }),
  contacts: BENT_KNEE_SITTING_CONTACTS,
  keyframes: [
    { time: 0, hold: 1 / 12 },
    { time: 7 / 24, passThrough: true, pose: ARMS_BESIDE_HIPS },
    {
      time: 12 / 24,
      hold: 1 / 12,
      pose: {
        breath: { inhale: 0.5 },
        thoracic: { flex: -3 },
        neck: { flex: 3 },
        scapula: { protract: -12 },
        shoulder: { flex: -40, abduct: 34 },
      },
    },
    { time: 19 / 24, passThrough: true, pose: ARMS_BESIDE_HIPS },
  ],
};

const seatedTricepsStretch: Motion = {
  id: 'seated-triceps-stretch',
  loopSeconds: BREATH_SECONDS,
  peakTime: 0,
  // Both hands are visible only from behind.
  camera: { azimuth: 166, elevation: 8 },
  pose: {
    pelvis: { pitch: -10, yaw: -90 },
    lumbar: { flex: 10 },
    thoracic: { flex: -2 },
    scapula: { elevate: 10 },
    neck: { flex: -3 },
    shoulderL: { flex: 176, abduct: -9, rotate: -25 },
    elbowL: { flex: 151, pronate: -50 },
    wristL: { flex: 14 },
    shoulderR: { flex: 172, abduct: 8, rotate: -78 },
    elbowR: { flex: 98, pronate: -30 },
    fingersR: { curl: 26 },
    hipL: { flex: 100, abduct: 42, rotate: 68 },
    kneeL: { flex: 112 },
    hipR: { flex: 98, abduct: 44, rotate: 70 },
    kneeR: { flex: 134 },
    ankle: { point: 40, invert: 22 },
  },
  contacts: {
    pelvis: 'pin',
    foot: 'pivot',
    handR: { on: 'forearmL', along: 0.02, around: 180, gap: 1.5 },
  },
  keyframes: createBreathingHold({ shoulderL: { flex: 175, abduct: -8 } }),
};

export const ARM_WORK: Motion[] = [seatedChestExpansion, seatedTricepsStretch];
