import type { Motion } from '../../motion/motion';
import { createOutAndBack } from '../authoring';
import { ALL_FOURS_CONTACTS, ALL_FOURS_POSE, BIRD_DOG_CONTACTS, BIRD_DOG_REACH } from './basePoses';

const birdDog: Motion = {
  id: 'bird-dog',
  camera: { azimuth: 157, elevation: 11 },
  pose: ALL_FOURS_POSE,
  contacts: ALL_FOURS_CONTACTS,
  keyframes: createOutAndBack({ contacts: BIRD_DOG_CONTACTS, pose: BIRD_DOG_REACH }),
};

const donkeyKick: Motion = {
  id: 'donkey-kick',
  camera: { azimuth: 172, elevation: 10 },
  pose: ALL_FOURS_POSE,
  contacts: ALL_FOURS_CONTACTS,
  keyframes: createOutAndBack({
    contacts: { kneeL: 'free', toesL: 'free' },
    pose: { hipL: { flex: -25 }, kneeL: { flex: 88 }, ankleL: { point: 2 } },
  }),
};

const fireHydrant: Motion = {
  id: 'fire-hydrant',
  camera: { azimuth: 116, elevation: 12 },
  pose: ALL_FOURS_POSE,
  contacts: ALL_FOURS_CONTACTS,
  keyframes: createOutAndBack({
    contacts: { kneeL: 'free', toesL: 'free' },
    pose: { hipL: { flex: 64, abduct: 66 }, kneeL: { flex: 92 }, ankleL: { point: 55 } },
  }),
};

export const LEG_WORK: Motion[] = [birdDog, donkeyKick, fireHydrant];
