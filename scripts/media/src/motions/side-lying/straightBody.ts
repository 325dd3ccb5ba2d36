import type { Motion } from '../../motion/motion';
import {
  BREATH_SECONDS,
  ON_HIP,
  createBreathingHold,
  createOutAndBack,
  mergePoses,
} from '../authoring';
import { HAND_SUPPORT_CONTACTS, HAND_SUPPORT_POSE, PROPPED_POSE } from './basePoses';

const sidePlank: Motion = {
  id: 'side-plank',
  loopSeconds: BREATH_SECONDS,
  // From the front, the forearm is foreshortened and looks like a straight arm.
  camera: { azimuth: 36, elevation: 11 },
  pose: mergePoses(PROPPED_POSE, {
    pelvis: { side: 16, yaw: 0 },
    lumbar: { side: 0 },
    thoracic: { side: 0 },
    neck: { side: 6, flex: 4 },
    scapulaR: { elevate: -4 },
    shoulderR: { abduct: 74, flex: 0, rotate: -12 },
    hipR: { flex: -4, abduct: -2, rotate: 0 },
    kneeR: { flex: 0 },
    ankleR: { point: 10, invert: 8 },
    hipL: { flex: 10, abduct: -11, rotate: 8 },
    kneeL: { flex: 0 },
    ankleL: { point: 16, invert: 10 },
  }),
  contacts: { elbowR: 'pin', handR: 'pin', foot: 'pivot', handL: ON_HIP },
  keyframes: createBreathingHold({ scapulaR: { elevate: -6 } }),
};

const doubleLegLift: Motion = {
  id: 'double-leg-lift',
  camera: { azimuth: 4, elevation: 11 },
  pose: mergePoses(HAND_SUPPORT_POSE, {
    hipR: { flex: 8, abduct: -2, rotate: 0 },
    hipL: { flex: 8, abduct: -6.5, rotate: 0 },
    knee: { flex: 0 },
    ankle: { point: 48 },
  }),
  contacts: { ...HAND_SUPPORT_CONTACTS, kneeR: 'free' },
  keyframes: createOutAndBack({
    contacts: { footR: 'free' },
    pose: {
      pelvis: { side: -2 },
      lumbar: { side: 10 },
      hipR: { abduct: -10 },
      hipL: { abduct: 2.5 },
    },
  }),
};

export const STRAIGHT_BODY: Motion[] = [sidePlank, doubleLegLift];
