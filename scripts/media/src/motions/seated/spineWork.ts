import { type Motion, REPETITION_SECONDS } from '../../motion/motion';
import { createOutAndBack, mergePoses } from '../authoring';
import { LONG_SITTING_CONTACTS, LONG_SITTING_POSE } from './basePoses';

const spineTwist: Motion = {
  id: 'spine-twist',
  loopSeconds: REPETITION_SECONDS,
  camera: { azimuth: 142, elevation: 10 },
  pose: mergePoses(LONG_SITTING_POSE, {
    shoulder: { abduct: 86, rotate: 10 },
    elbow: { flex: 4, pronate: 10 },
    fingers: { curl: 5 },
  }),
  contacts: LONG_SITTING_CONTACTS,
  keyframes: createOutAndBack({
    pose: { lumbar: { twist: 12 }, thoracic: { twist: 40 }, neck: { twist: 22 } },
  }),
};

export const SPINE_WORK: Motion[] = [spineTwist];
