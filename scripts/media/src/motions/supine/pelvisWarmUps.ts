import type { Motion, Offset } from '../../motion/motion';
import { OUTWARD_PHASE, RETURN_PHASE, createOutAndBack, mergePoses } from '../authoring';
import {
  HEAD_IN_HANDS_CONTACTS,
  HEAD_IN_HANDS_POSE,
  SUPINE_CONTACTS,
  SUPINE_POSE,
} from './basePoses';

/** An arc over the pelvis, toward the ribs. */
const TILT_PATH: Offset[] = [
  [-1, 24, 0],
  [-14, 26, 0],
  [-25, 18, 0],
];

const pelvicTilts: Motion = {
  id: 'pelvic-tilts',
  camera: { azimuth: 5, elevation: 6 },
  // Arms on the mat would occlude the gap under the lower back.
  pose: mergePoses(HEAD_IN_HANDS_POSE, {
    breath: { inhale: 0.5 },
    pelvis: { pitch: -80 },
    lumbar: { flex: -18 },
    thoracic: { flex: 3 },
    shoulder: { flex: 172, abduct: 50, rotate: -72 },
    hip: { flex: 69 },
  }),
  contacts: { ...HEAD_IN_HANDS_CONTACTS, head: 'fixed', pelvis: 'rest' },
  keyframes: createOutAndBack({
    pose: {
      breath: { inhale: -0.3 },
      pelvis: { pitch: -118 },
      lumbar: { flex: 26 },
      hip: { flex: 31 },
    },
    contacts: { waist: 'rest', pelvis: 'free' },
  }),
  arrows: [
    { at: 'pelvis', path: TILT_PATH, during: OUTWARD_PHASE },
    { at: 'pelvis', path: TILT_PATH.toReversed(), during: RETURN_PHASE },
  ],
  markers: [{ at: 'waist', offset: [-3, -5, 10], radius: 9, during: OUTWARD_PHASE }],
};

const gluteSqueeze: Motion = {
  id: 'glute-squeeze',
  camera: { azimuth: 158, elevation: 14 },
  pose: mergePoses(SUPINE_POSE, {
    breath: { inhale: 0.7 },
    shoulder: { flex: -12, abduct: 30, rotate: -45 },
    elbow: { flex: 50, pronate: -20 },
  }),
  // The hands indicate the working muscles.
  contacts: {
    ...SUPINE_CONTACTS,
    head: 'pin',
    pelvis: 'rest',
    hand: { on: 'trunk', along: -0.04, around: 110 },
  },
  keyframes: [
    { time: 0, hold: 0.2 },
    {
      time: 0.42,
      hold: 0.36,
      // The mesh has no muscles, so the small rise and tuck of the pelvis are exaggerated.
      pose: {
        breath: { inhale: -0.2 },
        pelvis: { pitch: -111 },
        lumbar: { flex: 12 },
        hip: { flex: 33, abduct: 7, rotate: 3 },
      },
      contacts: { pelvis: 'free' },
    },
  ],
  markers: [{ at: 'pelvis', offset: [6, -2, -14], radius: 13, during: [0.18, 0.92] }],
};

const bentKneeFallOut: Motion = {
  id: 'bent-knee-fall-out',
  camera: { azimuth: 114, elevation: 20 },
  pose: mergePoses(SUPINE_POSE, {
    shoulder: { flex: -14, abduct: 40, rotate: -55 },
    elbow: { flex: 105, pronate: -5 },
  }),
  contacts: {
    ...SUPINE_CONTACTS,
    elbow: 'rest',
    hand: { on: 'trunk', along: 0.2, around: 50, fingers: -130 },
    foot: 'pivot',
  },
  keyframes: createOutAndBack({
    pose: { hipL: { flex: 42, abduct: 39, rotate: 29 }, ankleL: { invert: -8 } },
  }),
};

const kneeSways: Motion = {
  id: 'knee-sways',
  camera: { azimuth: 76, elevation: 24 },
  pose: mergePoses(SUPINE_POSE, {
    shoulder: { flex: -12, abduct: 72, rotate: 90 },
    elbow: { flex: 4, pronate: -10 },
    hip: { abduct: -3, rotate: 4 },
  }),
  contacts: { ...SUPINE_CONTACTS, head: 'pin', pelvis: 'rest', hand: 'pivot', foot: 'pivot' },
  keyframes: createOutAndBack({
    pose: {
      pelvis: { roll: 22 },
      lumbar: { twist: -10 },
      thoracic: { twist: -12 },
      hipL: { abduct: 13, rotate: 16 },
      hipR: { flex: 42, abduct: -22, rotate: -12 },
      kneeR: { flex: 116 },
    },
  }),
};

export const PELVIS_WARM_UPS: Motion[] = [pelvicTilts, gluteSqueeze, bentKneeFallOut, kneeSways];
