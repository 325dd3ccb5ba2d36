import type { Contacts, Pose } from '../../motion/motion';
import { BEHIND_HEAD, mergePoses } from '../authoring';

/** On the back, knees bent, feet flat, arms by the sides with the palms down. */
export const SUPINE_POSE: Pose = {
  pelvis: { pitch: -97 },
  lumbar: { flex: 4 },
  neck: { flex: 8 },
  shoulder: { flex: -8, abduct: 12 },
  elbow: { flex: 6, pronate: 85 },
  hip: { flex: 52, abduct: 2 },
  knee: { flex: 120 },
  ankle: { point: 24 },
};
export const SUPINE_CONTACTS: Contacts = {
  head: 'rest',
  chest: 'rest',
  pelvis: 'pin',
  hand: 'pin',
  foot: 'pin',
};

/** The head rests in the hands; from these arm angles the solver reaches `BEHIND_HEAD`. */
export const HEAD_IN_HANDS_POSE = mergePoses(SUPINE_POSE, {
  neck: { flex: 16 },
  shoulder: { flex: 150, abduct: 42, rotate: -50 },
  elbow: { flex: 135, pronate: 0 },
  fingers: { curl: 16 },
  scapula: { protract: -8 },
});
export const HEAD_IN_HANDS_CONTACTS: Contacts = {
  chest: 'rest',
  pelvis: 'pin',
  foot: 'pin',
  hand: BEHIND_HEAD,
};

/** Straight arms above the shoulders, palms facing each other. */
export const ARMS_VERTICAL: Pose = {
  shoulder: { flex: 87, abduct: 2 },
  elbow: { flex: 3, pronate: 0 },
  fingers: { curl: 4 },
};

/** Knees above the hips, shins parallel to the mat. */
export const LEGS_IN_TABLETOP: Pose = {
  hip: { flex: 83, abduct: -1 },
  knee: { flex: 88 },
  ankle: { point: 42 },
};

/** Head and shoulder blades lifted, lower back on the mat. Lumbar flexion would lift the waist. */
export const CURLED_TRUNK: Pose = {
  pelvis: { pitch: -107 },
  lumbar: { flex: -2 },
  thoracic: { flex: 40 },
  upperThoracic: { flex: 22 },
  neck: { flex: 20 },
  head: { flex: 7 },
};
/** The pelvis is free: it touches the mat next to the waist, and the solver would oscillate between the two. */
export const CURLED_CONTACTS: Contacts = { waist: 'pin' };

/** Shoulders, hips and knees in one line. */
export const HIPS_LIFTED: Pose = {
  pelvis: { pitch: -130 },
  thoracic: { flex: 2 },
  upperThoracic: { flex: 8 },
  neck: { flex: 36 },
  shoulder: { flex: -26 },
  hip: { flex: -10 },
  knee: { flex: 105 },
};
export const BRIDGE_CONTACTS: Contacts = { ...SUPINE_CONTACTS, head: 'pin', pelvis: 'rest' };
