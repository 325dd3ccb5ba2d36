import type { Motion, Pose } from '../../motion/motion';
import { BREATH_SECONDS, createBreathingHold, createOutAndBack, mergePoses } from '../authoring';
import { BRIDGE_CONTACTS, HIPS_LIFTED, SUPINE_POSE } from './basePoses';

const bridge: Motion = {
  id: 'bridge',
  camera: { azimuth: 10, elevation: 14 },
  pose: SUPINE_POSE,
  contacts: BRIDGE_CONTACTS,
  keyframes: createOutAndBack({ contacts: { pelvis: 'free' }, pose: HIPS_LIFTED }),
};

const bridgeHold: Motion = {
  id: 'bridge-hold',
  loopSeconds: BREATH_SECONDS,
  peakTime: 0,
  camera: { azimuth: 160, elevation: 14 },
  pose: mergePoses(SUPINE_POSE, HIPS_LIFTED),
  contacts: { ...BRIDGE_CONTACTS, pelvis: 'free' },
  keyframes: createBreathingHold(),
};

const TAILBONE_TUCKED: Pose = { pelvis: { pitch: -116 }, lumbar: { flex: 24 }, hip: { flex: 32 } };
const LOWER_BACK_LIFTED: Pose = {
  pelvis: { pitch: -134 },
  lumbar: { flex: 24 },
  thoracic: { flex: 15 },
  neck: { flex: 14 },
  shoulder: { flex: -12 },
  hip: { flex: 2 },
  knee: { flex: 117 },
};

const pelvicCurl: Motion = {
  id: 'pelvic-curl',
  loopSeconds: 9,
  peakTime: 0.37,
  camera: { azimuth: 2, elevation: 12 },
  pose: mergePoses(SUPINE_POSE, { shoulder: { abduct: 18 } }),
  contacts: { ...BRIDGE_CONTACTS, pelvis: 'free' },
  keyframes: [
    { time: 0, hold: 1 / 12, contacts: { pelvis: 'rest' } },
    { time: 5 / 24, passThrough: true, pose: TAILBONE_TUCKED, contacts: { pelvis: 'rest' } },
    { time: 8 / 24, passThrough: true, pose: LOWER_BACK_LIFTED },
    { time: 12 / 24, hold: 1 / 12, pose: HIPS_LIFTED },
    { time: 18 / 24, passThrough: true, pose: LOWER_BACK_LIFTED },
    { time: 21 / 24, passThrough: true, pose: TAILBONE_TUCKED, contacts: { pelvis: 'rest' } },
  ],
};

const frogBridge: Motion = {
  id: 'frog-bridge',
  camera: { azimuth: 24, elevation: 26 },
  pose: mergePoses(SUPINE_POSE, {
    shoulder: { abduct: 18 },
    hip: { flex: 34, abduct: 38, rotate: 42 },
    ankle: { point: 24, invert: 24 },
  }),
  contacts: { ...BRIDGE_CONTACTS, foot: 'pivot' },
  keyframes: createOutAndBack({
    contacts: { pelvis: 'free' },
    pose: mergePoses(HIPS_LIFTED, {
      pelvis: { pitch: -124 },
      neck: { flex: 30 },
      hip: { flex: -12, abduct: 32, rotate: 40 },
      knee: { flex: 112 },
    }),
  }),
};

const marchingBridge: Motion = {
  id: 'marching-bridge',
  camera: { azimuth: 170, elevation: 12 },
  pose: mergePoses(SUPINE_POSE, HIPS_LIFTED),
  contacts: { ...BRIDGE_CONTACTS, pelvis: 'fixed' },
  keyframes: createOutAndBack({
    contacts: { footL: 'free' },
    pose: { hipL: { flex: 54 }, kneeL: { flex: 94 }, ankleL: { point: 38 } },
  }),
};

const singleLegBridge: Motion = {
  id: 'single-leg-bridge',
  camera: { azimuth: 170, elevation: 12 },
  // The left leg works by supporting the body; the right leg is lifted.
  pose: mergePoses(SUPINE_POSE, { kneeR: { flex: 0 }, ankleR: { point: 42 } }),
  contacts: { ...BRIDGE_CONTACTS, footR: 'free' },
  keyframes: createOutAndBack({
    contacts: { pelvis: 'free' },
    pose: mergePoses(HIPS_LIFTED, { hipR: { flex: -3 }, kneeR: { flex: 0 } }),
  }),
};

export const BRIDGES: Motion[] = [
  bridge,
  bridgeHold,
  pelvicCurl,
  frogBridge,
  marchingBridge,
  singleLegBridge,
];
