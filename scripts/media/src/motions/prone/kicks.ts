import type { Keyframe, Motion, Pose } from '../../motion/motion';
import { mergePoses } from '../authoring';
import {
  CHEST_LIFTED_CONTACTS,
  PRONE_CONTACTS,
  PRONE_POSE,
  SPHINX_CONTACTS,
  SPHINX_POSE,
} from './basePoses';

const KICK_DEGREES = 124;
const REBOUND_DEGREES = 96;

function createLeftKick(time: number, flex: number): Keyframe {
  return { time, pose: { kneeL: { flex } }, contacts: { toesL: 'free' } };
}

const singleLegKick: Motion = {
  id: 'single-leg-kick',
  peakTime: 24 / 72,
  camera: { azimuth: 160, elevation: 12 },
  pose: SPHINX_POSE,
  contacts: SPHINX_CONTACTS,
  keyframes: [
    { time: 0 },
    createLeftKick(24 / 72, KICK_DEGREES),
    createLeftKick(31 / 72, REBOUND_DEGREES),
    createLeftKick(38 / 72, KICK_DEGREES),
    { time: 62 / 72 },
  ],
};

function createDoubleKick(time: number, flex: number): Keyframe {
  return { time, pose: { knee: { flex } }, contacts: { toes: 'free' } };
}

const HANDS_ON_LOWER_BACK: Pose = {
  shoulder: { flex: -24, abduct: 27, rotate: -78 },
  elbow: { flex: 78, pronate: 0 },
  fingers: { curl: 20 },
};

const doubleLegKick: Motion = {
  id: 'double-leg-kick',
  peakTime: 7 / 48,
  camera: { azimuth: 22, elevation: 18 },
  pose: mergePoses(PRONE_POSE, HANDS_ON_LOWER_BACK, { hip: { abduct: -3 } }),
  contacts: PRONE_CONTACTS,
  keyframes: [
    { time: 0 },
    createDoubleKick(7 / 48, KICK_DEGREES),
    createDoubleKick(10 / 48, REBOUND_DEGREES),
    createDoubleKick(13 / 48, KICK_DEGREES),
    createDoubleKick(16 / 48, REBOUND_DEGREES),
    createDoubleKick(19 / 48, KICK_DEGREES),
    {
      time: 32 / 48,
      hold: 6 / 48,
      contacts: CHEST_LIFTED_CONTACTS,
      pose: {
        pelvis: { pitch: 74 },
        lumbar: { flex: -1 },
        thoracic: { flex: -14 },
        upperThoracic: { flex: -6 },
        neck: { flex: 2 },
        head: { flex: 4 },
        scapula: { protract: -18, elevate: -4 },
        shoulder: { flex: -44, abduct: -12, rotate: -30 },
        elbow: { flex: 4 },
        hip: { flex: -14 },
      },
    },
  ],
};

export const KICKS: Motion[] = [singleLegKick, doubleLegKick];
