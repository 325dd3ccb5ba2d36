import type { Motion } from '../../motion/motion';
import { createOutAndBack, mergePoses } from '../authoring';
import { BRIDGE_CONTACTS, HIPS_LIFTED, SUPINE_POSE } from './basePoses';

export const SHOULDER_BRIDGE: Motion = {
  id: 'shoulder-bridge',
  peakTime: 0,
  camera: { azimuth: 170, elevation: 11 },
  pose: mergePoses(SUPINE_POSE, HIPS_LIFTED, {
    hipL: { flex: 50, abduct: -1 },
    kneeL: { flex: 0 },
    ankleL: { point: 52 },
  }),
  contacts: { ...BRIDGE_CONTACTS, pelvis: 'fixed', footL: 'free' },
  keyframes: createOutAndBack({ pose: { hipL: { flex: -10 }, ankleL: { point: 0 } } }),
};
