import { ARM_WORK } from './armWork';
import { LEG_WORK } from './legWork';
import { SIDE_SUPPORTS } from './sideSupports';
import { STRAIGHT_BODY } from './straightBody';
import type { Motion } from '../../motion/motion';

export const SIDE_LYING_MOTIONS: Motion[] = [
  ...LEG_WORK,
  ...ARM_WORK,
  ...SIDE_SUPPORTS,
  ...STRAIGHT_BODY,
];
