import type { Motion } from '../../motion/motion';
import { createOutAndBack, mergePoses } from '../authoring';
import {
  BENT_KNEE_SITTING_CONTACTS,
  BENT_KNEE_SITTING_POSE,
  HANDS_BEHIND_THIGHS,
} from './basePoses';

const seatedHinge: Motion = {
  id: 'seated-hinge',
  camera: { azimuth: 10, elevation: 9 },
  pose: mergePoses(BENT_KNEE_SITTING_POSE, {
    lumbar: { flex: 20 },
    shoulder: { flex: -10, abduct: 30, rotate: -23 },
    elbow: { flex: 96, pronate: -45 },
    wrist: { flex: 20 },
    fingers: { curl: 18 },
  }),
  contacts: { ...BENT_KNEE_SITTING_CONTACTS, ...HANDS_BEHIND_THIGHS, pelvis: 'rest' },
  keyframes: createOutAndBack({
    pose: {
      breath: { inhale: 0.5 },
      pelvis: { pitch: -46 },
      thoracic: { flex: -2 },
      neck: { flex: 9 },
      shoulder: { flex: 2, abduct: 14, rotate: -16 },
      elbow: { flex: 59 },
      hip: { flex: 88 },
    },
  }),
};

const reverseTabletop: Motion = {
  id: 'reverse-tabletop',
  camera: { azimuth: 12, elevation: 10 },
  pose: mergePoses(BENT_KNEE_SITTING_POSE, {
    pelvis: { pitch: -44 },
    lumbar: { flex: 16 },
    neck: { flex: 16 },
    scapula: { protract: -10 },
    shoulder: { flex: -52, abduct: 8, rotate: -2 },
    elbow: { flex: 22, pronate: 98 },
    wrist: { flex: -85 },
    fingers: { curl: 0 },
    hip: { flex: 100 },
    knee: { flex: 108 },
    ankle: { point: 36 },
  }),
  contacts: { pelvis: 'rest', hand: 'pin', foot: 'pin' },
  keyframes: createOutAndBack({
    contacts: { pelvis: 'free' },
    pose: {
      pelvis: { pitch: -94 },
      lumbar: { flex: 14 },
      thoracic: { flex: 4 },
      neck: { flex: 36 },
      head: { flex: 8 },
      scapula: { protract: -16, elevate: -4 },
      shoulder: { flex: -78 },
      elbow: { flex: 6 },
      hip: { flex: 3 },
      knee: { flex: 100 },
      ankle: { point: -6 },
    },
  }),
};

export const CHEST_OPENING: Motion[] = [seatedHinge, reverseTabletop];
