import type { Contacts, Motion } from '../../motion/motion';
import { OUTWARD_PHASE, createOutAndBack, createUpArrow, mergePoses } from '../authoring';
import { PRONE_CONTACTS, PRONE_POSE } from './basePoses';

const FOREHEAD_ON_HANDS_POSE = mergePoses(PRONE_POSE, {
  thoracic: { flex: 7 },
  neck: { flex: -8 },
  head: { flex: 22 },
  shoulderL: { flex: 157, abduct: 32, rotate: -90 },
  elbowL: { flex: 118, pronate: 22 },
  wristL: { deviate: -11 },
  shoulderR: { flex: 159, abduct: 34, rotate: -86 },
  elbowR: { flex: 122, pronate: 18 },
  wristR: { flex: 5, deviate: -13 },
});
/** The right hand and the head are `fixed` because they rest on the left hand, not on the mat. */
const FOREHEAD_ON_HANDS_CONTACTS: Contacts = {
  ...PRONE_CONTACTS,
  head: 'fixed',
  elbow: 'rest',
  handL: 'pin',
  handR: 'fixed',
};

const proneHeelSqueeze: Motion = {
  id: 'prone-heel-squeeze',
  camera: { azimuth: 60, elevation: 15 },
  pose: mergePoses(FOREHEAD_ON_HANDS_POSE, {
    hip: { abduct: 11, rotate: 6 },
    knee: { flex: 88 },
    ankle: { point: 25 },
  }),
  contacts: { ...FOREHEAD_ON_HANDS_CONTACTS, toes: 'free' },
  keyframes: createOutAndBack({
    pose: {
      pelvis: { pitch: 72 },
      lumbar: { flex: 11 },
      hip: { flex: -16, rotate: 20 },
      knee: { flex: 90 },
      ankle: { point: -5 },
    },
  }),
  arrows: [
    {
      at: 'footL',
      path: [
        [0, 0, -30],
        [0, 0, -8],
      ],
      during: OUTWARD_PHASE,
    },
    {
      at: 'footR',
      path: [
        [0, 0, 30],
        [0, 0, 8],
      ],
      during: OUTWARD_PHASE,
    },
  ],
  markers: [{ at: 'pelvis', offset: [-4, 6, 0], radius: 14, during: [0.25, 0.7] }],
};

const proneLegLift: Motion = {
  id: 'prone-leg-lift',
  camera: { azimuth: 156, elevation: 14 },
  pose: FOREHEAD_ON_HANDS_POSE,
  contacts: FOREHEAD_ON_HANDS_CONTACTS,
  keyframes: createOutAndBack({
    contacts: { kneeL: 'free', toesL: 'free' },
    pose: { hipL: { flex: -24 } },
  }),
  arrows: [createUpArrow('footL', [4, 24, 0])],
};

export const LEG_WORK: Motion[] = [proneHeelSqueeze, proneLegLift];
