import type { Motion } from '../../motion/motion';
import { BREATH_SECONDS, createBreathingHold, createOutAndBack, mergePoses } from '../authoring';
import { ALL_FOURS_CONTACTS, ALL_FOURS_POSE, BIRD_DOG_CONTACTS, BIRD_DOG_REACH } from './basePoses';

const rockBack: Motion = {
  id: 'rock-back',
  camera: { azimuth: 10, elevation: 10 },
  pose: ALL_FOURS_POSE,
  contacts: ALL_FOURS_CONTACTS,
  keyframes: createOutAndBack({
    pose: {
      pelvis: { pitch: 62 },
      shoulder: { flex: 116 },
      wrist: { flex: -45 },
      hip: { flex: 100 },
      knee: { flex: 127 },
    },
  }),
};

const allFoursLegSlide: Motion = {
  id: 'all-fours-leg-slide',
  camera: { azimuth: 166, elevation: 12 },
  pose: ALL_FOURS_POSE,
  contacts: { ...ALL_FOURS_CONTACTS, pelvis: 'fixed' },
  keyframes: createOutAndBack({
    contacts: { kneeL: 'free' },
    pose: { hipL: { flex: -5 }, kneeL: { flex: 0 }, ankleL: { point: 62 } },
  }),
};

const birdDogHold: Motion = {
  id: 'bird-dog-hold',
  loopSeconds: BREATH_SECONDS,
  peakTime: 0,
  camera: { azimuth: 12, elevation: 12 },
  pose: mergePoses(ALL_FOURS_POSE, BIRD_DOG_REACH),
  contacts: { ...ALL_FOURS_CONTACTS, ...BIRD_DOG_CONTACTS },
  keyframes: createBreathingHold({ scapulaR: { elevate: 4 } }),
};

const kneeHover: Motion = {
  id: 'knee-hover',
  loopSeconds: BREATH_SECONDS,

  camera: { azimuth: 6, elevation: 5 },
  pose: mergePoses(ALL_FOURS_POSE, {
    pelvis: { pitch: 71 },
    shoulder: { flex: 87 },
    hip: { flex: 70 },
    knee: { flex: 93 },
    ankle: { point: -12 },
    toes: { curl: -65 },
  }),
  contacts: { hand: 'pin', toes: 'pin' },
  keyframes: createBreathingHold({ scapula: { protract: 9 } }),
  arrows: [
    {
      at: 'kneeR',
      path: [
        [15, -12, 0],
        [15, 3, 0],
      ],
      during: [0.05, 0.75],
    },
  ],
};

const legPullFront: Motion = {
  id: 'leg-pull-front',
  camera: { azimuth: 168, elevation: 10 },
  pose: mergePoses(ALL_FOURS_POSE, {
    pelvis: { pitch: 52 },
    shoulder: { flex: 69 },
    hip: { flex: -16, abduct: -2 },
    knee: { flex: 0 },
    ankle: { point: -2 },
    toes: { curl: -62 },
  }),
  contacts: { pelvis: 'fixed', hand: 'pin', toes: 'pin' },
  keyframes: createOutAndBack({
    contacts: { toesL: 'free' },
    pose: { hipL: { flex: -37 }, ankleL: { point: 50 }, toesL: { curl: 5 } },
  }),
};

export const TRUNK_STABILITY: Motion[] = [
  rockBack,
  allFoursLegSlide,
  birdDogHold,
  kneeHover,
  legPullFront,
];
