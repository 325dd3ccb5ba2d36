import { type Motion, REPETITION_SECONDS } from '../../motion/motion';
import { createOutAndBack } from '../authoring';
import { ALL_FOURS_CONTACTS, ALL_FOURS_POSE } from './basePoses';

const birdDog: Motion = {
  id: 'bird-dog',
  loopSeconds: REPETITION_SECONDS,
  camera: { azimuth: 172, elevation: 11 },
  pose: ALL_FOURS_POSE,
  contacts: ALL_FOURS_CONTACTS,
  keyframes: createOutAndBack({
    contacts: { handR: 'free', kneeL: 'free', toesL: 'free' },
    pose: {
      shoulderR: { flex: 168, abduct: 6, rotate: -35 },
      elbowR: { pronate: 20 },
      wristR: { flex: 0 },
      fingersR: { curl: 5 },
      hipL: { flex: -27 },
      kneeL: { flex: 0 },
      ankleL: { point: 68 },
      toesL: { curl: 12 },
    },
  }),
};

export const LEG_WORK: Motion[] = [birdDog];
