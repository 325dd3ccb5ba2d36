import type { Motion } from '../../motion/motion';
import { type Phase, mergePoses } from '../authoring';
import { ARMS_VERTICAL, CURLED_TRUNK, SUPINE_POSE } from './basePoses';

const STRAIGHT_BODY_POSE = mergePoses(SUPINE_POSE, ARMS_VERTICAL, {
  elbow: { pronate: 80 },
  hip: { flex: -8, abduct: -4 },
  knee: { flex: 0 },
});

const SHOULDERS_LIFTED: Phase = {
  passThrough: true,
  pose: mergePoses(CURLED_TRUNK, { shoulder: { flex: 62 }, hip: { flex: -18 } }),
  contacts: { waist: 'rest' },
};
const WAIST_LIFTED: Phase = {
  passThrough: true,
  pose: {
    pelvis: { pitch: -88 },
    lumbar: { flex: 44 },
    thoracic: { flex: 38 },
    upperThoracic: { flex: 10 },
    neck: { flex: 16 },
    head: { flex: 5 },
    shoulder: { flex: 88 },
    hip: { flex: -1 },
  },
};

const rollUp: Motion = {
  id: 'roll-up',
  loopSeconds: 8,
  peakTime: 0.27,
  camera: { azimuth: 10, elevation: 12 },
  pose: mergePoses(STRAIGHT_BODY_POSE, { ankle: { point: 4 } }),
  contacts: { pelvis: 'rest', foot: 'pivot' },
  keyframes: [
    { time: 0, hold: 1 / 16, contacts: { head: 'rest', chest: 'rest' } },
    { time: 3 / 16, ...SHOULDERS_LIFTED },
    { time: 5 / 16, ...WAIST_LIFTED },
    {
      time: 8 / 16,
      hold: 1 / 16,
      pose: {
        pelvis: { pitch: -28 },
        lumbar: { flex: 48 },
        thoracic: { flex: 38 },
        upperThoracic: { flex: 6 },
        neck: { flex: 12 },
        scapula: { elevate: -6 },
        shoulder: { flex: 152, abduct: 5 },
        hip: { flex: 59 },
      },
    },
    { time: 12 / 16, ...WAIST_LIFTED },
    { time: 14 / 16, ...SHOULDERS_LIFTED },
  ],
};

const TEASER_CURL: Phase = {
  passThrough: true,
  pose: mergePoses(CURLED_TRUNK, {
    pelvis: { pitch: -104 },
    lumbar: { flex: 26 },
    thoracic: { flex: 32 },
    upperThoracic: { flex: 12 },
    shoulder: { flex: 96, abduct: 5 },
    hip: { flex: 31 },
  }),
};

const teaser: Motion = {
  id: 'teaser',
  camera: { azimuth: 10, elevation: 10 },
  pose: mergePoses(STRAIGHT_BODY_POSE, { hip: { flex: 38 }, ankle: { point: 52 } }),
  contacts: { pelvis: 'pin' },
  keyframes: [
    { time: 0, contacts: { head: 'rest', chest: 'rest' } },
    { time: 5 / 24, ...TEASER_CURL },
    {
      time: 11 / 24,
      hold: 1 / 12,
      pose: {
        pelvis: { pitch: -56 },
        lumbar: { flex: 22 },
        thoracic: { flex: 6 },
        neck: { flex: 12 },
        scapula: { elevate: -4 },
        shoulder: { flex: 102, abduct: 3 },
        hip: { flex: 79 },
      },
    },
    { time: 19 / 24, ...TEASER_CURL },
  ],
};

export const ROLL_UPS: Motion[] = [rollUp, teaser];
