import type { Motion } from '../../motion/motion';
import {
  BREATH_SECONDS,
  ON_HIP,
  createBreathingHold,
  createOutAndBack,
  mergePoses,
} from '../authoring';
import { PROPPED_POSE, STACKED_FEET } from './basePoses';

const sidePlankOnKnees: Motion = {
  id: 'side-plank-on-knees',
  loopSeconds: BREATH_SECONDS,
  // From the front, the forearm is foreshortened and looks like a straight arm.
  camera: { azimuth: 27, elevation: 10 },
  pose: mergePoses(PROPPED_POSE, {
    pelvis: { side: 18, yaw: -14 },
    lumbar: { side: 0 },
    thoracic: { side: 0 },
    neck: { side: 10, flex: 12 },
    scapulaR: { elevate: -4 },
    shoulderR: { abduct: 72, flex: 0, rotate: -12 },
    hipR: { flex: 5, abduct: 5, rotate: -4 },
    kneeR: { flex: 74 },
    hipL: { flex: 5, abduct: -13, rotate: 5 },
    kneeL: { flex: 74 },
    ankle: { point: 50 },
  }),
  contacts: {
    ...STACKED_FEET,
    elbowR: 'pin',
    handR: 'pin',
    kneeR: 'pin',
    footR: 'rest',
    handL: ON_HIP,
  },
  keyframes: createBreathingHold({ scapulaR: { elevate: -6 } }),
};

const sideBend: Motion = {
  id: 'side-bend',
  camera: { azimuth: 3, elevation: 11 },
  pose: {
    pelvis: { pitch: -90, roll: -90, side: 48 },
    lumbar: { side: 10 },
    thoracic: { side: 4 },
    neck: { side: 10 },
    scapulaR: { elevate: -3 },
    shoulderR: { flex: -4, abduct: 59 },
    elbowR: { flex: 5, pronate: 8 },
    wristR: { flex: -54 },
    fingersR: { curl: 0 },
    shoulderL: { flex: 26, abduct: 37, rotate: 60 },
    elbowL: { flex: 14, pronate: 50 },
    hipR: { flex: 40, abduct: -39, rotate: 27 },
    kneeR: { flex: 66 },
    ankleR: { point: 26 },
    hipL: { flex: 80, abduct: 55, rotate: 2 },
    kneeL: { flex: 96 },
    ankleL: { point: 29, invert: 26 },
  },
  contacts: { pelvis: 'rest', handR: 'pin', footR: 'pivot', footL: 'pivot' },
  keyframes: createOutAndBack({
    contacts: { pelvis: 'free' },
    pose: {
      pelvis: { side: 26 },
      lumbar: { side: -7 },
      thoracic: { side: -13 },
      neck: { side: -2 },
      shoulderR: { abduct: 89 },
      elbowR: { flex: 2 },
      wristR: { flex: -78 },
      shoulderL: { flex: -6, abduct: 168, rotate: 130 },
      elbowL: { flex: 18, pronate: -30 },
      hipR: { flex: -2, abduct: 2, rotate: -8 },
      kneeR: { flex: 2 },
      ankleR: { point: 21, invert: 8 },
      hipL: { flex: 9, abduct: -16, rotate: 34 },
      kneeL: { flex: 2 },
      ankleL: { point: 34, invert: 34 },
    },
  }),
};

export const SIDE_SUPPORTS: Motion[] = [sidePlankOnKnees, sideBend];
