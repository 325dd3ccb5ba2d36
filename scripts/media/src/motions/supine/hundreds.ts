import type { Keyframe, Motion } from '../../motion/motion';
import { BREATH_SECONDS, mergePoses } from '../authoring';
import { CURLED_CONTACTS, CURLED_TRUNK, LEGS_IN_TABLETOP, SUPINE_POSE } from './basePoses';

const BEATS_PER_BREATH = 10;

const HUNDRED_POSE = mergePoses(SUPINE_POSE, CURLED_TRUNK, {
  scapula: { elevate: -4 },
  shoulder: { abduct: 11 },
  elbow: { flex: 2 },
  fingers: { curl: 2 },
  hip: { flex: 44 },
});

/** Five arm beats on the inhalation and five on the exhalation. */
function createArmBeats(): Keyframe[] {
  const keyframeCount = 2 * BEATS_PER_BREATH;
  return Array.from({ length: keyframeCount }, (_, index) => ({
    time: index / keyframeCount,
    pose: {
      breath: { inhale: (0.6 * Math.min(index, keyframeCount - index)) / BEATS_PER_BREATH },
      shoulder: { flex: index % 2 === 0 ? 47 : 36 },
    },
  }));
}

const hundredPrep: Motion = {
  id: 'hundred-prep',
  loopSeconds: BREATH_SECONDS,
  camera: { azimuth: 10, elevation: 12 },
  pose: HUNDRED_POSE,
  contacts: { ...CURLED_CONTACTS, foot: 'pin' },
  keyframes: createArmBeats(),
};

const hundred: Motion = {
  id: 'hundred',
  loopSeconds: BREATH_SECONDS,
  camera: { azimuth: 10, elevation: 12 },
  pose: mergePoses(HUNDRED_POSE, LEGS_IN_TABLETOP, { hip: { flex: 72 } }),
  contacts: CURLED_CONTACTS,
  keyframes: createArmBeats(),
};

export const HUNDREDS: Motion[] = [hundredPrep, hundred];
