import { ALL_FOURS_MOTIONS } from './all-fours';
import { createLoop } from './loop';
import { PRONE_MOTIONS } from './prone';
import { SEATED_MOTIONS } from './seated';
import { SIDE_LYING_MOTIONS } from './side-lying';
import { SUPINE_MOTIONS } from './supine';
import type { Loop } from '../motion/motion';

export const MOTIONS: Loop[] = [
  ...SUPINE_MOTIONS,
  ...SIDE_LYING_MOTIONS,
  ...PRONE_MOTIONS,
  ...ALL_FOURS_MOTIONS,
  ...SEATED_MOTIONS,
].map(createLoop);
