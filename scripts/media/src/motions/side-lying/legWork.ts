import { type Motion, REPETITION_SECONDS } from '../../motion/motion';
import { ON_HIP, createOutAndBack } from '../authoring';
import { PROPPED_CONTACTS, PROPPED_POSE } from './basePoses';

const clam: Motion = {
  id: 'clam',
  loopSeconds: REPETITION_SECONDS,
  camera: { azimuth: 4, elevation: 20 },
  pose: PROPPED_POSE,
  contacts: {
    ...PROPPED_CONTACTS,
    footL: { on: 'shinR', along: 1, around: 90, gap: 0.5 },
    handL: ON_HIP,
  },
  keyframes: createOutAndBack({
    pose: { hipL: { flex: 35, abduct: 48, rotate: 26 }, ankleL: { point: 20, invert: -12 } },
  }),
};

export const LEG_WORK: Motion[] = [clam];
