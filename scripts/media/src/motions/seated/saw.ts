import type { Motion, Pose } from '../../motion/motion';
import { type Phase, mergePoses } from '../authoring';
import { LONG_SITTING_CONTACTS, LONG_SITTING_POSE } from './basePoses';

/** Turned to her right, so that the left hand is in front. */
const TRUNK_TURNED: Pose = { lumbar: { twist: -12 }, thoracic: { twist: -38 } };
const TURNED: Phase = { pose: TRUNK_TURNED };

export const SAW: Motion = {
  id: 'saw',
  camera: { azimuth: 110, elevation: 17 },
  pose: mergePoses(LONG_SITTING_POSE, {
    shoulder: { flex: 90, abduct: 82 },
    elbow: { flex: 4, pronate: 85 },
    fingers: { curl: 5 },
    hip: { abduct: 17 },
  }),
  contacts: LONG_SITTING_CONTACTS,
  keyframes: [
    { time: 0, hold: 1 / 24 },
    { time: 5 / 24, ...TURNED },
    {
      time: 11 / 24,
      hold: 3 / 24,
      pose: mergePoses(TRUNK_TURNED, {
        pelvis: { pitch: -8 },
        lumbar: { flex: 43, side: -8 },
        thoracic: { flex: 30, side: -4 },
        neck: { flex: 12, twist: -14 },
        scapulaL: { protract: 10 },
        shoulderL: { flex: 150, abduct: 12 },
        shoulderR: { flex: -20, abduct: 45 },
        hip: { flex: 80 },
      }),
    },
    { time: 20 / 24, ...TURNED },
  ],
};
