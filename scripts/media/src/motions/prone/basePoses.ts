import type { Contacts, Pose } from '../../motion/motion';

/** On the front with the legs long and the forehead on the mat; each move adds its arms. */
export const PRONE_POSE: Pose = {
  pelvis: { pitch: 78 },
  lumbar: { flex: 6 },
  thoracic: { flex: 10 },
  neck: { flex: 4 },
  head: { flex: 12 },
  fingers: { curl: 0 },
  hip: { flex: -10 },
  ankle: { point: 60 },
};
export const PRONE_CONTACTS: Contacts = {
  pelvis: 'pin',
  chest: 'rest',
  head: 'rest',
  knee: 'rest',
  toes: 'rest',
};

/** Overrides `PRONE_CONTACTS` once the head and chest leave the mat. */
export const CHEST_LIFTED_CONTACTS: Contacts = { head: 'free', chest: 'free' };
