import { type Motion, REPETITION_SECONDS } from '../../motion/motion';
import { BEHIND_HEAD, createOutAndBack, mergePoses } from '../authoring';
import { ARMS_BEHIND_HEAD, SUPINE_POSE } from './basePoses';

const chestLift: Motion = {
  id: 'chest-lift',
  loopSeconds: REPETITION_SECONDS,
  camera: { azimuth: 18, elevation: 20 },
  pose: mergePoses(SUPINE_POSE, ARMS_BEHIND_HEAD, {
    neck: { flex: 16 },
    scapula: { protract: -8 },
  }),
  contacts: { chest: 'rest', pelvis: 'pin', foot: 'pin', hand: BEHIND_HEAD },
  keyframes: createOutAndBack({
    contacts: { chest: 'free', waist: 'rest' },
    pose: {
      pelvis: { pitch: -102 },
      lumbar: { flex: 8 },
      thoracic: { flex: 30 },
      upperThoracic: { flex: 8 },
      neck: { flex: 18 },
      hip: { flex: 45 },
    },
  }),
};

export const CURLS: Motion[] = [chestLift];
