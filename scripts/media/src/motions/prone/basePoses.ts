import type { Contacts, Pose } from '../../motion/motion';
import { mergePoses } from '../authoring';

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

/** Propped on the forearms, elbows under the shoulders. */
export const SPHINX_POSE = mergePoses(PRONE_POSE, {
  pelvis: { pitch: 74 },
  lumbar: { flex: -1 },
  thoracic: { flex: -14 },
  upperThoracic: { flex: -8 },
  neck: { flex: 0 },
  head: { flex: 4 },
  scapula: { elevate: -4, protract: 2 },
  shoulder: { flex: 49, abduct: 3 },
  elbow: { flex: 84, pronate: 88 },
  hip: { flex: -14, abduct: 1 },
});
export const SPHINX_CONTACTS: Contacts = {
  ...PRONE_CONTACTS,
  ...CHEST_LIFTED_CONTACTS,
  elbow: 'pin',
  hand: 'pin',
};
