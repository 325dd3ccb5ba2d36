import type { Motion } from '../../motion/motion';
import { createOutAndBack, mergePoses } from '../authoring';
import { PRONE_CONTACTS, PRONE_POSE } from './basePoses';

export const PRONE_ARM_LIFT: Motion = {
  id: 'prone-arm-lift',
  camera: { azimuth: 164, elevation: 13, closeUp: { at: 'waist', width: 150 } },
  pose: mergePoses(PRONE_POSE, {
    scapula: { protract: 6 },
    shoulder: { flex: 8, abduct: 14 },
    elbow: { flex: 4 },
    fingers: { curl: 4 },
  }),
  contacts: { ...PRONE_CONTACTS, hand: 'rest' },
  keyframes: createOutAndBack({
    contacts: { hand: 'free' },
    pose: {
      scapula: { protract: -18, elevate: -4 },
      shoulder: { flex: -7, abduct: 13 },
      elbow: { flex: 0 },
    },
  }),
  arrows: [
    {
      at: 'handL',
      path: [
        [-22, 4, 0],
        [-24, 18, 0],
        [-20, 32, 0],
      ],
      during: [0.05, 0.62],
    },
  ],
};
