import type { Keyframe, Motion } from '../../motion/motion';
import {
  BREATH_SECONDS,
  OUTWARD_PHASE,
  createBreathingHold,
  createDownArrow,
  createOutAndBack,
  createUpArrow,
  mergePoses,
} from '../authoring';
import { ARMS_VERTICAL, SUPINE_CONTACTS, SUPINE_POSE } from './basePoses';

const lateralRibBreathing: Motion = {
  id: 'lateral-rib-breathing',
  peakTime: 0.4,
  loopSeconds: BREATH_SECONDS,
  camera: { azimuth: 4, elevation: 32, closeUp: { at: 'chest', width: 98 } },
  pose: mergePoses(SUPINE_POSE, {
    breath: { inhale: -0.6 },
    shoulder: { flex: -14, abduct: 55, rotate: -55 },
    elbow: { flex: 134, pronate: 0 },
  }),
  contacts: {
    ...SUPINE_CONTACTS,
    elbow: 'rest',
    hand: { on: 'trunk', along: 0.41, around: 52, fingers: -105 },
  },
  // The range exceeds a full breath so that it is visible on a phone.
  keyframes: createBreathingHold({ breath: { inhale: 1.2 } }),
  arrows: [
    {
      at: 'waist',
      path: [
        [-10, 10, 12],
        [-10, 8, 32],
      ],
      during: [0, 0.5],
    },
    {
      at: 'waist',
      path: [
        [-10, 10, -12],
        [-10, 10, -32],
      ],
      during: [0, 0.5],
    },
    {
      at: 'waist',
      path: [
        [-10, 8, 32],
        [-10, 10, 12],
      ],
      during: [0.5, 1],
    },
    {
      at: 'waist',
      path: [
        [-10, 10, -32],
        [-10, 10, -12],
      ],
      during: [0.5, 1],
    },
  ],
};

const overheadArmReach: Motion = {
  id: 'overhead-arm-reach',
  camera: { azimuth: 12, elevation: 26 },
  pose: mergePoses(SUPINE_POSE, ARMS_VERTICAL),
  contacts: { ...SUPINE_CONTACTS, hand: 'free' },
  keyframes: createOutAndBack({ pose: { shoulder: { flex: 164, abduct: 7 } } }),
};

const shoulderBladeReach: Motion = {
  id: 'shoulder-blade-reach',
  camera: { azimuth: 16, elevation: 12 },
  pose: mergePoses(SUPINE_POSE, ARMS_VERTICAL, { scapula: { protract: -12 } }),
  contacts: { ...SUPINE_CONTACTS, head: 'pin', hand: 'free' },
  keyframes: createOutAndBack({ pose: { scapula: { protract: 28 }, shoulder: { abduct: 4 } } }),
  arrows: [createUpArrow('handR', [20, -2, 0]), createDownArrow('handR', [20, -2, 0])],
  markers: [{ at: 'shoulderR', offset: [2, -3, 0], radius: 10, during: OUTWARD_PHASE }],
};

function createArmKeyframe(time: number, flex: number, abduct: number, pronate: number): Keyframe {
  return { time, passThrough: true, pose: { shoulder: { flex, abduct }, elbow: { pronate } } };
}

const lyingArmCircles: Motion = {
  id: 'lying-arm-circles',
  peakTime: 0.6,
  camera: { azimuth: 18, elevation: 34 },
  pose: SUPINE_POSE,
  contacts: { ...SUPINE_CONTACTS, hand: 'free' },
  keyframes: [
    createArmKeyframe(0, 2, 14, 80),
    createArmKeyframe(0.13, 36, 6, 70),
    createArmKeyframe(0.26, 92, 4, 40),
    createArmKeyframe(0.39, 146, 8, 5),
    createArmKeyframe(0.49, 165, 24, 0),
    createArmKeyframe(0.6, 158, 56, 0),
    createArmKeyframe(0.71, 88, 81, 10),
    createArmKeyframe(0.83, 12, 54, 50),
  ],
};

const tricepsFloorPress: Motion = {
  id: 'triceps-floor-press',
  camera: { azimuth: 12, elevation: 20 },
  pose: mergePoses(SUPINE_POSE, { shoulder: { flex: -12 }, elbow: { flex: 98, pronate: 0 } }),
  contacts: { ...SUPINE_CONTACTS, elbow: 'rest', hand: 'free' },
  keyframes: [
    { time: 0, hold: 0.08 },
    {
      time: 0.42,
      hold: 0.24,
      pose: { breath: { inhale: 0.4 }, scapula: { protract: -8 }, elbow: { flex: 6, pronate: 85 } },
      contacts: { hand: 'pin' },
    },
  ],
  arrows: [createDownArrow('elbowR', [28, 6, 6], [0.1, 0.72])],
  markers: [{ at: 'elbowR', offset: [-15, 0, 0], radius: 9, during: [0.34, 0.76] }],
};

export const ARM_WARM_UPS: Motion[] = [
  lateralRibBreathing,
  overheadArmReach,
  shoulderBladeReach,
  lyingArmCircles,
  tricepsFloorPress,
];
