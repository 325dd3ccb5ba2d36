import type { Contacts, Motion } from '../../motion/motion';
import { type Phase, mergePoses } from '../authoring';
import { CURLED_TRUNK, SUPINE_POSE } from './basePoses';

/** The feet are further from the hips than in `SUPINE_POSE`, so that the trunk can rise to sitting. */
const FEET_FORWARD_POSE = mergePoses(SUPINE_POSE, {
  hip: { flex: 38, abduct: 0 },
  knee: { flex: 92 },
  ankle: { point: 40 },
});

function createHandsOnThighs(along: number, around: number): Contacts {
  return {
    handL: { on: 'thighL', along, around, gap: 0.8 },
    handR: { on: 'thighR', along, around, gap: 0.8 },
  };
}

const SHOULDERS_LIFTED: Phase = {
  passThrough: true,
  pose: mergePoses(CURLED_TRUNK, { shoulder: { flex: 36 }, hip: { flex: 31 } }),
  contacts: { waist: 'rest', ...createHandsOnThighs(0.48, 80) },
};
const WAIST_LIFTED: Phase = {
  passThrough: true,
  pose: {
    pelvis: { pitch: -108 },
    lumbar: { flex: 44 },
    thoracic: { flex: 36 },
    upperThoracic: { flex: 8 },
    neck: { flex: 20 },
    head: { flex: 5 },
    shoulder: { flex: 36, abduct: 26, rotate: -35 },
    elbow: { flex: 62 },
    hip: { flex: 27 },
  },
  contacts: createHandsOnThighs(0.68, 95),
};

const assistedRollUp: Motion = {
  id: 'assisted-roll-up',
  loopSeconds: 12,
  peakTime: 0.26,
  camera: { azimuth: 12, elevation: 12 },
  pose: mergePoses(FEET_FORWARD_POSE, {
    shoulder: { flex: 2, abduct: 16, rotate: -25 },
    elbow: { flex: 25, pronate: -10 },
    fingers: { curl: 14 },
  }),
  contacts: { pelvis: 'rest', foot: 'pin' },
  keyframes: [
    {
      time: 0,
      hold: 1 / 16,
      contacts: { head: 'rest', chest: 'rest', ...createHandsOnThighs(0.18, 75) },
    },
    { time: 3 / 16, ...SHOULDERS_LIFTED },
    { time: 5 / 16, ...WAIST_LIFTED },
    {
      time: 8 / 16,
      hold: 1 / 16,
      pose: {
        pelvis: { pitch: -28 },
        lumbar: { flex: 26 },
        thoracic: { flex: 6 },
        neck: { flex: 2 },
        shoulder: { flex: 14, abduct: 28, rotate: -35 },
        elbow: { flex: 75 },
        hip: { flex: 106 },
      },
      contacts: createHandsOnThighs(0.88, 80),
    },
    { time: 12 / 16, ...WAIST_LIFTED },
    { time: 14 / 16, ...SHOULDERS_LIFTED },
  ],
};

const TEASER_CURL: Phase = {
  passThrough: true,
  pose: mergePoses(CURLED_TRUNK, {
    lumbar: { flex: 26 },
    shoulder: { flex: 92, abduct: 5 },
    hip: { flex: 31 },
  }),
};

const singleLegTeaser: Motion = {
  id: 'single-leg-teaser',
  camera: { azimuth: 168, elevation: 11 },
  pose: mergePoses(FEET_FORWARD_POSE, {
    shoulder: { flex: 62, abduct: 4 },
    elbow: { flex: 3, pronate: 80 },
    fingers: { curl: 4 },
    hip: { abduct: -3 },
    kneeL: { flex: 0 },
    ankleL: { point: 52 },
  }),
  contacts: { pelvis: 'rest', footR: 'pin' },
  keyframes: [
    { time: 0, hold: 1 / 12, contacts: { head: 'rest', chest: 'rest' } },
    { time: 3 / 12, ...TEASER_CURL },
    {
      time: 6 / 12,
      hold: 1 / 12,
      pose: {
        pelvis: { pitch: -54 },
        lumbar: { flex: 22 },
        thoracic: { flex: 6 },
        neck: { flex: 12 },
        scapula: { elevate: -4 },
        shoulder: { flex: 92, abduct: 3 },
        hip: { flex: 81 },
      },
    },
    { time: 10 / 12, ...TEASER_CURL },
  ],
};

export const BENT_KNEE_ROLL_UPS: Motion[] = [assistedRollUp, singleLegTeaser];
