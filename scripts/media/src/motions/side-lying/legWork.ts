import type { Motion } from '../../motion/motion';
import {
  ON_HIP,
  createCircle,
  createCircleArrow,
  createOutAndBack,
  createUpArrow,
  mergePoses,
} from '../authoring';
import {
  HAND_SUPPORT_CONTACTS,
  HAND_SUPPORT_POSE,
  PROPPED_CONTACTS,
  PROPPED_POSE,
  STACKED_FEET,
} from './basePoses';

/** The top leg is straight and at hip height. */
const TOP_LEG_EXTENDED_POSE = mergePoses(HAND_SUPPORT_POSE, {
  hipL: { flex: 3, abduct: 6, rotate: 0 },
  kneeL: { flex: 0 },
  ankleL: { point: 50 },
});

const CIRCLE_RADIUS_DEGREES = 12;

const clam: Motion = {
  id: 'clam',
  camera: { azimuth: 24, elevation: 14 },
  pose: PROPPED_POSE,
  contacts: { ...PROPPED_CONTACTS, ...STACKED_FEET, handL: ON_HIP },
  keyframes: createOutAndBack({
    pose: { hipL: { flex: 35, abduct: 48, rotate: 26 }, ankleL: { point: 20, invert: -12 } },
  }),
};

const sideLyingLegLift: Motion = {
  id: 'side-lying-leg-lift',
  camera: { azimuth: 3, elevation: 16 },
  pose: mergePoses(TOP_LEG_EXTENDED_POSE, { hipL: { abduct: -4 }, ankleL: { point: 5 } }),
  contacts: HAND_SUPPORT_CONTACTS,
  keyframes: createOutAndBack({ pose: { hipL: { abduct: 23 } } }),
};

const innerThighLift: Motion = {
  id: 'inner-thigh-lift',
  camera: { azimuth: 7, elevation: 17 },
  pose: mergePoses(HAND_SUPPORT_POSE, {
    hipL: { flex: 78, abduct: -27, rotate: -2 },
    ankleL: { point: 42, invert: 22 },
    kneeL: { flex: 86 },
    hipR: { flex: 0, abduct: -2, rotate: 0 },
    kneeR: { flex: 0 },
    ankleR: { point: 8 },
  }),
  contacts: { ...HAND_SUPPORT_CONTACTS, kneeL: 'pin', toesL: 'rest', kneeR: 'free' },
  keyframes: createOutAndBack({ contacts: { footR: 'free' }, pose: { hipR: { abduct: -15 } } }),
  arrows: [createUpArrow('footR', [-4, 26, 0])],
};

const sideLyingLegCircles: Motion = {
  id: 'side-lying-leg-circles',
  peakTime: 0.6,
  camera: { azimuth: 36, elevation: 17 },
  pose: TOP_LEG_EXTENDED_POSE,
  contacts: HAND_SUPPORT_CONTACTS,
  // The top leg starts at the lowest point and moves forward, up and back.
  keyframes: createCircle((angle) => ({
    hipL: {
      flex: 5 + CIRCLE_RADIUS_DEGREES * Math.sin(angle),
      abduct: 11 - CIRCLE_RADIUS_DEGREES * Math.cos(angle),
    },
  })),
  arrows: [
    createCircleArrow('toesL', (angle) => [-4, 19 - 19 * Math.cos(angle), 19 * Math.sin(angle)]),
  ],
};

const sideKickFrontAndBack: Motion = {
  id: 'side-kick-front-and-back',
  camera: { azimuth: 10, elevation: 50 },
  pose: mergePoses(TOP_LEG_EXTENDED_POSE, { hipL: { flex: -14 }, ankleL: { point: 60 } }),
  contacts: HAND_SUPPORT_CONTACTS,
  keyframes: createOutAndBack({ pose: { hipL: { flex: 70, abduct: 4 }, ankleL: { point: -12 } } }),
};

export const LEG_WORK: Motion[] = [
  clam,
  sideLyingLegLift,
  innerThighLift,
  sideLyingLegCircles,
  sideKickFrontAndBack,
];
