import type { Contacts, Pose } from '../../motion/motion';

/** On the front, legs long, hands flat beside the shoulders, face just above the mat. */
export const PRONE_POSE: Pose = {
  pelvis: { pitch: 87 },
  thoracic: { flex: -6 },
  neck: { flex: -14 },
  shoulder: { flex: 2, abduct: 26, rotate: 14 },
  elbow: { flex: 142, pronate: 72 },
  wrist: { flex: -18 },
  fingers: { curl: 0 },
  hip: { flex: -1, abduct: 2 },
  ankle: { point: 62 },
};
export const PRONE_CONTACTS: Contacts = {
  pelvis: 'pin',
  chest: 'rest',
  hand: 'pin',
  knee: 'rest',
  toes: 'rest',
};
