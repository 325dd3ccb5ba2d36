import { type Motion, REPETITION_SECONDS } from '../../motion/motion';
import { createOutAndBack } from '../authoring';
import { SUPINE_CONTACTS, SUPINE_POSE } from './basePoses';

const bridge: Motion = {
  id: 'bridge',
  loopSeconds: REPETITION_SECONDS,
  camera: { azimuth: 10, elevation: 14 },
  pose: SUPINE_POSE,
  contacts: { ...SUPINE_CONTACTS, head: 'pin', pelvis: 'rest' },
  keyframes: createOutAndBack({
    contacts: { pelvis: 'free' },
    pose: {
      pelvis: { pitch: -130 },
      thoracic: { flex: 2 },
      upperThoracic: { flex: 8 },
      neck: { flex: 36 },
      shoulder: { flex: -26 },
      hip: { flex: -10 },
      knee: { flex: 105 },
    },
  }),
};

export const BRIDGES: Motion[] = [bridge];
