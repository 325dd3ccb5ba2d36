import type { Motion, Pose } from '../../motion/motion';
import { createOutAndBack, mergePoses } from '../authoring';
import {
  ARMS_FORWARD,
  BENT_KNEE_SITTING_CONTACTS,
  BENT_KNEE_SITTING_POSE,
  LONG_SITTING_CONTACTS,
  LONG_SITTING_POSE,
} from './basePoses';

const spineTwist: Motion = {
  id: 'spine-twist',
  camera: { azimuth: 108, elevation: 12 },
  pose: mergePoses(LONG_SITTING_POSE, {
    shoulder: { abduct: 86, rotate: 10 },
    elbow: { flex: 4, pronate: 10 },
    fingers: { curl: 5 },
  }),
  contacts: LONG_SITTING_CONTACTS,
  keyframes: createOutAndBack({
    pose: { lumbar: { twist: 12 }, thoracic: { twist: 40 }, neck: { twist: 6 } },
  }),
};

const UPPER_BACK_CURLED: Pose = {
  lumbar: { flex: 13 },
  thoracic: { flex: 16 },
  upperThoracic: { flex: 6 },
  neck: { flex: 20 },
  head: { flex: 6 },
  shoulder: { flex: 110 },
};

const spineStretchForward: Motion = {
  id: 'spine-stretch-forward',
  loopSeconds: 6,
  camera: { azimuth: 20, elevation: 12 },
  pose: mergePoses(LONG_SITTING_POSE, ARMS_FORWARD, { hip: { abduct: 11 } }),
  contacts: LONG_SITTING_CONTACTS,
  keyframes: [
    { time: 0, hold: 1 / 12 },
    { time: 3 / 12, passThrough: true, pose: UPPER_BACK_CURLED },
    {
      time: 6 / 12,
      hold: 1 / 12,
      pose: {
        breath: { inhale: -0.3 },
        pelvis: { pitch: -16 },
        lumbar: { flex: 30 },
        thoracic: { flex: 42 },
        upperThoracic: { flex: 8 },
        neck: { flex: 22 },
        scapula: { elevate: -7 },
        shoulder: { flex: 150, abduct: 5 },
        hip: { flex: 72 },
      },
    },
    { time: 10 / 12, passThrough: true, pose: UPPER_BACK_CURLED },
  ],
};

const halfRollBack: Motion = {
  id: 'half-roll-back',
  camera: { azimuth: 10, elevation: 10 },
  pose: mergePoses(BENT_KNEE_SITTING_POSE, ARMS_FORWARD, { shoulder: { abduct: 7 } }),
  contacts: { ...BENT_KNEE_SITTING_CONTACTS, pelvis: 'rest' },
  keyframes: createOutAndBack({
    pose: {
      breath: { inhale: -0.3 },
      pelvis: { pitch: -112 },
      lumbar: { flex: 50 },
      thoracic: { flex: 42 },
      upperThoracic: { flex: 8 },
      neck: { flex: 18 },
      head: { flex: 8 },
      shoulder: { flex: 85 },
      hip: { flex: 21 },
      knee: { flex: 98 },
    },
  }),
};

const MERMAID_ARM_LIFTED: Pose = {
  thoracic: { side: -4 },
  shoulderL: { abduct: 140, rotate: 70 },
  elbowL: { flex: 14, pronate: -70 },
};

const mermaid: Motion = {
  id: 'mermaid',
  loopSeconds: 8,
  camera: { azimuth: 4, elevation: 12 },
  pose: {
    pelvis: { pitch: -6, side: -8, yaw: -90 },
    lumbar: { flex: 6, side: 4 },
    thoracic: { side: 3 },
    shoulderL: { flex: 8, abduct: 42, rotate: 20 },
    elbowL: { flex: 10, pronate: 0 },
    shoulderR: { flex: 4, abduct: 27, rotate: 70 },
    elbowR: { flex: 4, pronate: 78 },
    wristR: { flex: -62 },
    hipR: { flex: 87, abduct: 32, rotate: 80 },
    kneeR: { flex: 114 },
    hipL: { flex: 76, abduct: 22, rotate: -72 },
    kneeL: { flex: 135 },
    ankle: { point: 45 },
  },
  contacts: { pelvis: 'pin', knee: 'pin', foot: 'pivot', handR: 'pin' },
  keyframes: [
    { time: 0, hold: 1 / 16 },
    { time: 4 / 16, passThrough: true, pose: MERMAID_ARM_LIFTED },
    {
      time: 7 / 16,
      hold: 3 / 16,
      pose: {
        lumbar: { side: -10 },
        thoracic: { side: -24 },
        neck: { side: -8 },
        shoulderL: { abduct: 164, rotate: 80 },
        elbowL: { flex: 26, pronate: -70 },
        shoulderR: { abduct: 56 },
        elbowR: { flex: 44 },
        wristR: { flex: -28 },
      },
      contacts: { handR: 'rest' },
    },
    { time: 13 / 16, passThrough: true, pose: MERMAID_ARM_LIFTED },
  ],
};

export const SPINE_WORK: Motion[] = [spineTwist, spineStretchForward, halfRollBack, mermaid];
