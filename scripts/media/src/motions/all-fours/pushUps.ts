import type { Motion, Pose } from '../../motion/motion';
import {
  OUTWARD_PHASE,
  RETURN_PHASE,
  createDownArrow,
  createOutAndBack,
  createUpArrow,
  mergePoses,
} from '../authoring';
import { ALL_FOURS_CONTACTS, ALL_FOURS_POSE } from './basePoses';

const WIDE_HANDS: Pose = {
  shoulder: { abduct: 16, rotate: -45 },
  elbow: { flex: 8, pronate: 34 },
  wrist: { flex: -76, deviate: 10 },
};

const shoulderBladePushUp: Motion = {
  id: 'shoulder-blade-push-up',
  peakTime: 0.85,
  camera: { azimuth: 162, elevation: 14 },
  pose: mergePoses(ALL_FOURS_POSE, {
    pelvis: { pitch: 56 },
    upperThoracic: { flex: -10 },
    scapula: { protract: 24 },
    shoulder: { flex: 78, abduct: 5 },
    elbow: { pronate: 73 },
    hip: { flex: 54 },
  }),
  contacts: ALL_FOURS_CONTACTS,
  keyframes: createOutAndBack({
    pose: {
      pelvis: { pitch: 66 },
      upperThoracic: { flex: -17 },
      neck: { flex: -8 },
      scapula: { protract: -20 },
      shoulder: { flex: 82 },
      hip: { flex: 63 },
    },
  }),
  arrows: [
    createDownArrow('chest', [-4, 13, 0], OUTWARD_PHASE),
    createUpArrow('chest', [-4, 13, 0], RETURN_PHASE),
  ],
};

const boxPushUp: Motion = {
  id: 'box-push-up',
  camera: { azimuth: 152, elevation: 12 },
  pose: mergePoses(ALL_FOURS_POSE, WIDE_HANDS, { shoulder: { flex: 76 } }),
  contacts: ALL_FOURS_CONTACTS,
  keyframes: createOutAndBack({
    pose: {
      pelvis: { pitch: 88 },
      neck: { flex: -12 },
      scapula: { protract: -2 },
      shoulder: { flex: 65, abduct: 42, rotate: -26 },
      elbow: { flex: 97, pronate: 62 },
      wrist: { flex: -46, deviate: -26 },
      hip: { flex: 81 },
      knee: { flex: 81 },
    },
  }),
};

const kneePushUp: Motion = {
  id: 'knee-push-up',
  peakTime: 0.32,
  camera: { azimuth: 160, elevation: 11 },
  pose: mergePoses(ALL_FOURS_POSE, WIDE_HANDS, {
    pelvis: { pitch: 43 },
    shoulder: { flex: 61 },
    hip: { flex: -9 },
    knee: { flex: 38 },
    ankle: { point: 64 },
  }),
  contacts: ALL_FOURS_CONTACTS,
  keyframes: createOutAndBack({
    pose: {
      pelvis: { pitch: 61 },
      neck: { flex: -5 },
      scapula: { protract: -2 },
      shoulder: { flex: 14, abduct: 42, rotate: -6 },
      elbow: { flex: 106, pronate: 68 },
      wrist: { flex: -50, deviate: -24 },
      knee: { flex: 19 },
    },
  }),
};

export const PUSH_UPS: Motion[] = [shoulderBladePushUp, boxPushUp, kneePushUp];
