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

/** Sitting tall with the knees bent and the feet flat. */
export const BENT_KNEE_SITTING_POSE: Pose = {
  pelvis: { pitch: -22 },
  lumbar: { flex: 24 },
  hip: { flex: 112, abduct: 2 },
  knee: { flex: 100 },
  ankle: { point: 36 },
};
export const BENT_KNEE_SITTING_CONTACTS: Contacts = { pelvis: 'pin', foot: 'pin' };

/** Straight arms at shoulder height, palms down. */
export const ARMS_FORWARD: Pose = {
  scapula: { elevate: -3 },
  shoulder: { flex: 86, abduct: 2 },
  elbow: { flex: 3, pronate: 85 },
  fingers: { curl: 4 },
};

export const HANDS_BEHIND_THIGHS: Contacts = {
  handL: { on: 'thighL', along: 0.6, around: 130, fingers: 55, gap: 0.2 },
  handR: { on: 'thighR', along: 0.6, around: 130, fingers: 55, gap: 0.2 },
};
