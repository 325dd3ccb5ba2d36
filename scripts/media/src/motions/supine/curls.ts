import type { Motion, Pose } from '../../motion/motion';
import { BEHIND_HEAD, createOutAndBack, mergePoses } from '../authoring';
import {
  CURLED_CONTACTS,
  CURLED_TRUNK,
  HEAD_IN_HANDS_CONTACTS,
  HEAD_IN_HANDS_POSE,
  LEGS_IN_TABLETOP,
} from './basePoses';

/** The left shoulder turns toward the right knee. */
const TRUNK_TURNED: Pose = {
  lumbar: { flex: 0, twist: -5 },
  thoracic: { flex: 40, twist: -28 },
  neck: { twist: -4 },
};

const chestLift: Motion = {
  id: 'chest-lift',
  camera: { azimuth: 18, elevation: 20 },
  pose: HEAD_IN_HANDS_POSE,
  contacts: HEAD_IN_HANDS_CONTACTS,
  keyframes: createOutAndBack({
    contacts: { chest: 'free', waist: 'rest' },
    pose: mergePoses(CURLED_TRUNK, { hip: { flex: 44 } }),
  }),
};

const obliqueCurl: Motion = {
  id: 'oblique-curl',
  camera: { azimuth: 18, elevation: 20 },
  pose: HEAD_IN_HANDS_POSE,
  contacts: HEAD_IN_HANDS_CONTACTS,
  keyframes: createOutAndBack({
    contacts: { chest: 'free', waist: 'rest' },
    pose: mergePoses(CURLED_TRUNK, TRUNK_TURNED, { hip: { flex: 44 } }),
  }),
};

const crissCross: Motion = {
  id: 'criss-cross',
  camera: { azimuth: 14, elevation: 18 },
  pose: mergePoses(HEAD_IN_HANDS_POSE, CURLED_TRUNK, LEGS_IN_TABLETOP, { hip: { flex: 73 } }),
  contacts: { ...CURLED_CONTACTS, hand: BEHIND_HEAD },
  keyframes: createOutAndBack({
    pose: mergePoses(TRUNK_TURNED, {
      hipL: { flex: 22 },
      kneeL: { flex: 0 },
      hipR: { flex: 88 },
      kneeR: { flex: 100 },
    }),
  }),
};

export const CURLS: Motion[] = [chestLift, obliqueCurl, crissCross];
