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
