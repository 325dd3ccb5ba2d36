import type { Contacts, Pose } from '../../motion/motion';

/** Sitting tall with the legs straight and the feet flexed. */
export const LONG_SITTING_POSE: Pose = {
  pelvis: { pitch: -10 },
  lumbar: { flex: 10 },
  thoracic: { flex: -2 },
  hip: { flex: 78, abduct: -4 },
  ankle: { point: -4 },
};
export const LONG_SITTING_CONTACTS: Contacts = { pelvis: 'pin', foot: 'pivot' };
