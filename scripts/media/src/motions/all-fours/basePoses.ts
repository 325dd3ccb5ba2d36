import type { Contacts, Pose } from '../../motion/motion';

/** Hands under the shoulders, knees under the hips. The lumbar flexion flattens the lower back. */
export const ALL_FOURS_POSE: Pose = {
  pelvis: { pitch: 63 },
  lumbar: { flex: 28 },
  thoracic: { flex: -14 },
  neck: { flex: -8 },
  scapula: { protract: 6 },
  shoulder: { flex: 80, abduct: 3 },
  elbow: { flex: 3, pronate: 84 },
  wrist: { flex: -80 },
  fingers: { curl: 0 },
  hip: { flex: 60 },
  knee: { flex: 87 },
  ankle: { point: 68 },
};
export const ALL_FOURS_CONTACTS: Contacts = { hand: 'pin', knee: 'pin', toes: 'rest' };
