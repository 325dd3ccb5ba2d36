import { ARM_WORK } from './armWork';
import { CHEST_OPENING } from './chestOpening';
import { ROLLING_LIKE_A_BALL } from './rolling';
import { SAW } from './saw';
import { SPINE_WORK } from './spineWork';
import type { Motion } from '../../motion/motion';

export const SEATED_MOTIONS: Motion[] = [
  ...SPINE_WORK,
  ...ARM_WORK,
  ...CHEST_OPENING,
  ROLLING_LIKE_A_BALL,
  SAW,
];
