import type { Motion } from '../../motion/motion';
import { createOutAndBack, mergePoses } from '../authoring';
import { SUPINE_CONTACTS, SUPINE_POSE } from './basePoses';

const chinNod: Motion = {
  id: 'chin-nod',
  camera: { azimuth: 6, elevation: 10, closeUp: { at: 'shoulderR', width: 82 } },
  pose: mergePoses(SUPINE_POSE, { head: { flex: 0 } }),
  contacts: SUPINE_CONTACTS,
  keyframes: createOutAndBack({ pose: { neck: { flex: 2 }, head: { flex: 20 } } }),
  arrows: [
    {
      at: 'head',
      path: [
        [0, 19, 0],
        [8, 17.5, 0],
        [15, 13, 0],
      ],
      during: [0.05, 0.62],
    },
  ],
};

const floorAngel: Motion = {
  id: 'floor-angel',
  peakTime: 0,
  camera: { azimuth: 8, elevation: 52 },
  pose: mergePoses(SUPINE_POSE, {
    scapula: { protract: -6 },
    shoulder: { flex: -14, abduct: 54, rotate: 106 },
    elbow: { flex: 112, pronate: 0 },
    fingers: { curl: 4 },
  }),
  contacts: { ...SUPINE_CONTACTS, hand: 'rest' },
  keyframes: createOutAndBack({
    pose: { shoulder: { flex: 6, abduct: 138, rotate: 92 }, elbow: { flex: 16 } },
  }),
};

export const NECK_AND_SHOULDERS: Motion[] = [chinNod, floorAngel];
