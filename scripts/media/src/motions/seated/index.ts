import type { Motion } from '../../motion/motion';
import { ARM_WORK } from './armWork';
import { SPINE_WORK } from './spineWork';

export const SEATED_MOTIONS: Motion[] = [...SPINE_WORK, ...ARM_WORK];
