import type { Motion } from '../../motion/motion';
import { createCircle, createCircleArrow, createOutAndBack, mergePoses } from '../authoring';
import { SUPINE_CONTACTS, SUPINE_POSE } from './basePoses';

const CIRCLE_RADIUS_DEGREES = 12;

const heelSlides: Motion = {
  id: 'heel-slides',
  peakTime: 0.4,
  camera: { azimuth: 168, elevation: 16 },
  pose: SUPINE_POSE,
  contacts: SUPINE_CONTACTS,
  keyframes: createOutAndBack({
    contacts: { footL: 'rest' },
    pose: { hipL: { flex: 2 }, kneeL: { flex: 18 }, ankleL: { point: 4 } },
  }),
};

const kneeFolds: Motion = {
  id: 'knee-folds',
  camera: { azimuth: 170, elevation: 14 },
  pose: SUPINE_POSE,
  contacts: SUPINE_CONTACTS,
  keyframes: createOutAndBack({
    pose: { hipL: { flex: 84 }, kneeL: { flex: 90 }, ankleL: { point: 38 } },
    contacts: { footL: 'free' },
  }),
};

const straightLegRaise: Motion = {
  id: 'straight-leg-raise',
  camera: { azimuth: 168, elevation: 14 },
  pose: mergePoses(SUPINE_POSE, {
    hipL: { flex: -8, abduct: 0 },
    kneeL: { flex: 0 },
    ankleL: { point: -8 },
  }),
  contacts: { ...SUPINE_CONTACTS, footL: 'rest' },
  keyframes: createOutAndBack({ pose: { hipL: { flex: 50 } }, contacts: { footL: 'free' } }),
};

const singleLegCircles: Motion = {
  id: 'single-leg-circles',
  peakTime: 0.8,
  camera: { azimuth: 170, elevation: 22 },
  pose: mergePoses(SUPINE_POSE, { kneeL: { flex: 0 }, ankleL: { point: 48 } }),
  contacts: { ...SUPINE_CONTACTS, footL: 'free' },
  // The left leg moves across the body, down, out and up.
  keyframes: createCircle((angle) => ({
    hipL: {
      flex: 72 + CIRCLE_RADIUS_DEGREES * Math.cos(angle),
      abduct: 2 - CIRCLE_RADIUS_DEGREES * Math.sin(angle),
    },
  })),
  arrows: [
    createCircleArrow('toesL', (angle) => [20 - 20 * Math.cos(angle), 6, 20 * Math.sin(angle)]),
  ],
};

export const LEG_WORK: Motion[] = [heelSlides, kneeFolds, straightLegRaise, singleLegCircles];
