import type { Contacts, Pose } from '../../motion/motion';
import { mergePoses } from '../authoring';

/** On the right side, head on the folded right arm, knees bent and stacked. */
export const SIDE_LYING_POSE: Pose = {
  pelvis: { pitch: -90, roll: -90, side: 4 },
  lumbar: { side: 4 },
  thoracic: { side: -5 },
  neck: { side: -25, flex: 3 },
  scapulaR: { elevate: 15, protract: 7 },
  shoulderR: { flex: 157, abduct: 10 },
  elbowR: { flex: 120 },
  wristR: { flex: -17 },
  hip: { flex: 45 },
  hipR: { abduct: 1, rotate: 4 },
  hipL: { abduct: -13, rotate: -2 },
  knee: { flex: 90 },
  ankle: { point: 30 },
};
export const SIDE_LYING_CONTACTS: Contacts = {
  pelvis: 'pin',
  chest: 'rest',
  elbowR: 'rest',
  handR: 'rest',
  kneeR: 'pin',
  footR: 'rest',
};

/** Keeps the top ankle on the lower one. */
export const STACKED_FEET: Contacts = { footL: { on: 'shinR', along: 1, around: 90, gap: 0.5 } };

/** On the right side, propped on the right forearm, knees bent and stacked. */
export const PROPPED_POSE: Pose = {
  pelvis: { pitch: -90, roll: -90, side: 23, yaw: -3 },
  lumbar: { side: 10 },
  thoracic: { side: 6 },
  neck: { side: 18, flex: 2, twist: 4 },
  shoulderR: { abduct: 55, flex: 5 },
  elbowR: { flex: 88, pronate: 85 },
  fingersR: { curl: 0 },
  shoulderL: { abduct: 36, flex: -30, rotate: -50 },
  elbowL: { flex: 104, pronate: -8 },
  wristL: { flex: -40 },
  fingersL: { curl: 12 },
  hipR: { flex: 41, abduct: -13, rotate: 13 },
  kneeR: { flex: 79 },
  hipL: { flex: 43, abduct: 5, rotate: -8 },
  kneeL: { flex: 87 },
  ankle: { point: 35 },
};
export const PROPPED_CONTACTS: Contacts = {
  pelvis: 'pin',
  elbowR: 'pin',
  handR: 'pin',
  kneeR: 'pin',
  footR: 'rest',
};

/** The top hand is flat on the mat in front of the chest. */
export const HAND_SUPPORT_POSE = mergePoses(SIDE_LYING_POSE, {
  scapulaL: { elevate: -14, protract: 10 },
  shoulderL: { flex: 46, abduct: -20, rotate: -66 },
  elbowL: { flex: 69, pronate: 18 },
  wristL: { flex: -60, deviate: 11 },
  fingersL: { curl: 0 },
});
export const HAND_SUPPORT_CONTACTS: Contacts = { ...SIDE_LYING_CONTACTS, handL: 'pin' };
