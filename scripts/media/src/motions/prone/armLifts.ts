import type { Motion, Pose } from '../../motion/motion';
import { createOutAndBack, createUpArrow, mergePoses } from '../authoring';
import { CHEST_LIFTED_CONTACTS, PRONE_CONTACTS, PRONE_POSE } from './basePoses';

const CHEST_HOVER: Pose = {
  lumbar: { flex: 4 },
  thoracic: { flex: 0 },
  upperThoracic: { flex: -3 },
  neck: { flex: 2 },
  head: { flex: 8 },
};

const proneWLift: Motion = {
  id: 'prone-w-lift',
  camera: { azimuth: 77, elevation: 21 },
  pose: mergePoses(PRONE_POSE, {
    shoulder: { flex: 29, abduct: 51, rotate: 60 },
    elbow: { flex: 104, pronate: 18 },
  }),
  contacts: { ...PRONE_CONTACTS, elbow: 'rest', hand: 'rest' },
  keyframes: createOutAndBack({
    contacts: { ...CHEST_LIFTED_CONTACTS, elbow: 'free', hand: 'free' },
    pose: mergePoses(CHEST_HOVER, {
      scapula: { protract: -14 },
      shoulder: { flex: -8, abduct: 53, rotate: 98 },
      elbow: { flex: 104, pronate: 0 },
      wrist: { flex: 6 },
    }),
  }),
  arrows: [createUpArrow('elbowR', [0, 8, 22]), createUpArrow('elbowL', [0, 24, -22])],
};

const proneTLift: Motion = {
  id: 'prone-t-lift',
  camera: { azimuth: 77, elevation: 21 },
  pose: mergePoses(PRONE_POSE, {
    shoulder: { flex: 90, abduct: 78 },
    elbow: { flex: 3 },
  }),
  contacts: { ...PRONE_CONTACTS, hand: 'rest' },
  keyframes: createOutAndBack({
    contacts: { ...CHEST_LIFTED_CONTACTS, hand: 'free' },
    pose: mergePoses(CHEST_HOVER, { scapula: { protract: -14 }, shoulder: { abduct: 98 } }),
  }),
  arrows: [createUpArrow('handR', [0, 30, 6]), createUpArrow('handL', [0, 30, -6])],
};

const slowSwimming: Motion = {
  id: 'slow-swimming',
  camera: { azimuth: 154, elevation: 15 },
  pose: mergePoses(PRONE_POSE, {
    shoulder: { flex: 166, abduct: 8, rotate: -40 },
    elbow: { flex: 4, pronate: 50 },
  }),
  contacts: { ...PRONE_CONTACTS, hand: 'rest' },
  keyframes: createOutAndBack({
    contacts: { ...CHEST_LIFTED_CONTACTS, handR: 'free', kneeL: 'free', toesL: 'free' },
    pose: mergePoses(CHEST_HOVER, {
      shoulderL: { flex: 150 },
      shoulderR: { flex: 180 },
      hipL: { flex: -26 },
    }),
  }),
  arrows: [createUpArrow('handR', [8, 32, 0]), createUpArrow('footL', [0, 30, 0])],
};

export const ARM_LIFTS: Motion[] = [proneWLift, proneTLift, slowSwimming];
