import type { Motion } from '../../motion/motion';
import type { Phase } from '../authoring';
import { HANDS_BEHIND_THIGHS } from './basePoses';

const ON_SACRUM: Phase = {
  passThrough: true,
  pose: { pelvis: { pitch: -105 } },
  contacts: { pelvis: 'rest' },
};
const ON_WAIST: Phase = {
  passThrough: true,
  pose: { pelvis: { pitch: -144 } },
  contacts: { waist: 'rest' },
};

/** Only the pelvis angle changes, so the tuck keeps its shape. */
export const ROLLING_LIKE_A_BALL: Motion = {
  id: 'rolling-like-a-ball',
  peakTime: 0,
  camera: { azimuth: 10, elevation: 9 },
  pose: {
    pelvis: { pitch: -92 },
    lumbar: { flex: 40 },
    thoracic: { flex: 36 },
    upperThoracic: { flex: 8 },
    neck: { flex: 26 },
    head: { flex: 6 },
    shoulder: { flex: 26, abduct: 40, rotate: -35 },
    elbow: { flex: 95, pronate: -20 },
    wrist: { flex: 20 },
    fingers: { curl: 18 },
    hip: { flex: 80, abduct: 3 },
    knee: { flex: 120 },
    ankle: { point: 48 },
  },
  contacts: HANDS_BEHIND_THIGHS,
  keyframes: [
    { time: 0, hold: 8 / 48, contacts: { pelvis: 'rest' } },
    { time: 13 / 48, ...ON_SACRUM },
    { time: 19 / 48, ...ON_WAIST },
    { time: 24 / 48, pose: { pelvis: { pitch: -165 } }, contacts: { chest: 'rest' } },
    { time: 29 / 48, ...ON_WAIST },
    { time: 35 / 48, ...ON_SACRUM },
    { time: 40 / 48, contacts: { pelvis: 'rest' } },
  ],
};
