import { KNEELING } from './kneeling';
import { LEG_WORK } from './legWork';
import { PUSH_UPS } from './pushUps';
import { STRETCHES } from './stretches';
import { TRUNK_STABILITY } from './trunkStability';
import type { Motion } from '../../motion/motion';

export const ALL_FOURS_MOTIONS: Motion[] = [
  ...LEG_WORK,
  ...PUSH_UPS,
  ...STRETCHES,
  ...KNEELING,
  ...TRUNK_STABILITY,
];
