import type { Contacts, Pose } from '../../motion/motion';

/** Reduces the mesh's lumbar curve, which looks like a sagging back when the trunk is horizontal. */
export const FLAT_BACK: Pose = {
  lumbar: { flex: 14 },
  thoracic: { flex: 20 },
  upperThoracic: { flex: -17 },
  neck: { flex: -3 },
};

/** Hands under the shoulders, knees under the hips. */
export const ALL_FOURS_POSE: Pose = {
  ...FLAT_BACK,
  pelvis: { pitch: 61 },
  scapula: { protract: 6 },
  shoulder: { flex: 77, abduct: 3 },
  elbow: { flex: 3, pronate: 79 },
  wrist: { flex: -81 },
  fingers: { curl: 0 },
  hip: { flex: 60 },
  knee: { flex: 88 },
  ankle: { point: 68 },
};
export const ALL_FOURS_CONTACTS: Contacts = { hand: 'pin', knee: 'pin', toes: 'rest' };

/** The left leg and the right arm are level with the trunk. */
export const BIRD_DOG_REACH: Pose = {
  shoulderR: { flex: 168, abduct: 6, rotate: -35 },
  elbowR: { pronate: 20 },
  wristR: { flex: 0 },
  fingersR: { curl: 5 },
  hipL: { flex: -30 },
  kneeL: { flex: 0 },
  ankleL: { point: 68 },
  toesL: { curl: 12 },
};
/** Overrides `ALL_FOURS_CONTACTS` for the lifted limbs. */
export const BIRD_DOG_CONTACTS: Contacts = { handR: 'free', kneeL: 'free', toesL: 'free' };
