import type { Motion } from '../../motion/motion';
import { BREATH_SECONDS, createBreathingHold } from '../authoring';
import { ALL_FOURS_CONTACTS, ALL_FOURS_POSE } from './basePoses';

const catCow: Motion = {
  id: 'cat-cow',
  loopSeconds: 9,
  peakTime: 0.25,
  camera: { azimuth: 174, elevation: 9 },
  pose: ALL_FOURS_POSE,
  contacts: ALL_FOURS_CONTACTS,
  keyframes: [
    { time: 0, passThrough: true },
    {
      time: 0.21,
      hold: 0.08,
      pose: {
        pelvis: { pitch: 17 },
        lumbar: { flex: 32 },
        thoracic: { flex: 70 },
        upperThoracic: { flex: -12 },
        neck: { flex: 18 },
        scapula: { protract: 16 },
        shoulder: { flex: 112 },
        hip: { flex: 16 },
      },
    },
    { time: 0.5, passThrough: true },
    {
      time: 0.71,
      hold: 0.08,
      pose: {
        pelvis: { pitch: 88 },
        lumbar: { flex: 2 },
        thoracic: { flex: -16 },
        upperThoracic: { flex: -12 },
        neck: { flex: -14 },
        scapula: { protract: 0 },
        shoulder: { flex: 64 },
        hip: { flex: 86 },
      },
    },
  ],
};

const childsPose: Motion = {
  id: 'childs-pose',
  loopSeconds: BREATH_SECONDS,
  peakTime: 0,
  camera: { azimuth: 9, elevation: 14 },
  pose: {
    pelvis: { pitch: 41 },
    lumbar: { flex: 21 },
    thoracic: { flex: 68 },
    upperThoracic: { flex: -22 },
    neck: { flex: -6 },
    shoulder: { flex: 175, abduct: 13, rotate: -25 },
    elbow: { flex: 21, pronate: 62 },
    wrist: { flex: -2 },
    fingers: { curl: 2 },
    hip: { flex: 106, abduct: 17, rotate: 15 },
    knee: { flex: 156 },
    ankle: { point: 68, invert: 10 },
  },
  contacts: { head: 'rest', hand: 'pin', knee: 'pin', toes: 'rest' },
  keyframes: createBreathingHold({
    pelvis: { pitch: 39 },
    thoracic: { flex: 72 },
    hip: { flex: 104 },
  }),
};

export const STRETCHES: Motion[] = [catCow, childsPose];
