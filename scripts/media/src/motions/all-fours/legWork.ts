import type { Motion } from '../../motion/motion';
import { createOutAndBack } from '../authoring';
import { ALL_FOURS_CONTACTS, ALL_FOURS_POSE } from './basePoses';

const birdDog: Motion = {
  id: 'bird-dog',
  camera: { azimuth: 157, elevation: 11 },
  pose: ALL_FOURS_POSE,
  contacts: ALL_FOURS_CONTACTS,
  keyframes: createOutAndBack({
    contacts: { handR: 'free', kneeL: 'free', toesL: 'free' },
    pose: {
      shoulderR: { flex: 168, abduct: 6, rotate: -35 },
      elbowR: { pronate: 20 },
      wristR: { flex: 0 },
      fingersR: { curl: 5 },
      hipL: { flex: -30 },
      kneeL: { flex: 0 },
      ankleL: { point: 68 },
      toesL: { curl: 12 },
    },
  }),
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
  camera: { azimuth: 120, elevation: 13 },
  pose: ALL_FOURS_POSE,
  contacts: ALL_FOURS_CONTACTS,
  keyframes: createOutAndBack({
    contacts: { kneeL: 'free', toesL: 'free' },
    pose: { hipL: { flex: 64, abduct: 66 }, kneeL: { flex: 92 }, ankleL: { point: 55 } },
  }),
};

export const LEG_WORK: Motion[] = [birdDog, donkeyKick, fireHydrant];
