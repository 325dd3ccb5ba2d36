import type { Motion } from '../../motion/motion';
import { BREATH_SECONDS, createBreathingHold } from '../authoring';

const forearmPlank: Motion = {
  id: 'forearm-plank',
  loopSeconds: BREATH_SECONDS,
  peakTime: 0,
  camera: { azimuth: 10, elevation: 10 },
  pose: {
    pelvis: { pitch: 72 },
    lumbar: { flex: 22 },
    thoracic: { flex: -13 },
    neck: { flex: -12 },
    scapula: { protract: 8 },
    shoulder: { flex: 82, abduct: 0 },
    elbow: { flex: 88, pronate: 85 },
    fingers: { curl: 0 },
    hip: { flex: -11, abduct: -3 },
    ankle: { point: 2 },
    toes: { curl: -60 },
  },
  contacts: { elbow: 'pin', hand: 'pin', toes: 'pin' },
  keyframes: createBreathingHold({ scapula: { protract: 11 } }),
};

export const PLANKS: Motion[] = [forearmPlank];
