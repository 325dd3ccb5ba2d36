import { ARM_LIFTS } from './armLifts';
import { BACK_EXTENSIONS } from './backExtensions';
import { KICKS } from './kicks';
import { LEG_WORK } from './legWork';
import { PLANKS } from './planks';
import { PRONE_ARM_LIFT } from './straightArmLift';
import { STROKES } from './strokes';
import type { Motion } from '../../motion/motion';

export const PRONE_MOTIONS: Motion[] = [
  ...LEG_WORK,
  ...BACK_EXTENSIONS,
  ...ARM_LIFTS,
  ...PLANKS,
  ...KICKS,
  PRONE_ARM_LIFT,
  ...STROKES,
];
