import type { Motion, Pose } from '../../motion/motion';
import { FLAT_BACK } from '../all-fours/basePoses';
import { BREATH_SECONDS, createBreathingHold, mergePoses } from '../authoring';

const FOREARM_SUPPORT: Pose = {
  ...FLAT_BACK,
  neck: { flex: -5 },
  scapula: { protract: 8 },
  elbow: { flex: 88, pronate: 89 },
  fingers: { curl: 0 },
};

const forearmPlankOnKnees: Motion = {
  id: 'forearm-plank-on-knees',
  loopSeconds: BREATH_SECONDS,
  peakTime: 0,
  camera: { azimuth: 10, elevation: 10 },
  pose: mergePoses(FOREARM_SUPPORT, {
    pelvis: { pitch: 62 },
    shoulder: { flex: 77 },
    hip: { flex: -9, abduct: -2 },
    knee: { flex: 20 },
    ankle: { point: 68 },
  }),
  contacts: { elbow: 'pin', hand: 'pin', knee: 'pin', toes: 'rest' },
  keyframes: createBreathingHold({ scapula: { protract: 11 } }),
};

const forearmPlank: Motion = {
  id: 'forearm-plank',
  loopSeconds: BREATH_SECONDS,
  peakTime: 0,
  camera: { azimuth: 10, elevation: 10 },
  pose: mergePoses(FOREARM_SUPPORT, {
    pelvis: { pitch: 59 },
    lumbar: { flex: 22 },
    thoracic: { flex: 28 },
    upperThoracic: { flex: -26 },
    shoulder: { flex: 84 },
    hip: { flex: -23, abduct: -3 },
    ankle: { point: 2 },
    toes: { curl: -60 },
  }),
  contacts: { elbow: 'pin', hand: 'pin', toes: 'pin' },
  keyframes: createBreathingHold({ scapula: { protract: 11 } }),
};

export const PLANKS: Motion[] = [forearmPlankOnKnees, forearmPlank];
