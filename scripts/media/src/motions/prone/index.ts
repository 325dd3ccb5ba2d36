import { ARM_LIFTS } from './armLifts';
import { BACK_EXTENSIONS } from './backExtensions';
import { LEG_WORK } from './legWork';
import { PLANKS } from './planks';
import type { Motion } from '../../motion/motion';

export const PRONE_MOTIONS: Motion[] = [...LEG_WORK, ...BACK_EXTENSIONS, ...ARM_LIFTS, ...PLANKS];
