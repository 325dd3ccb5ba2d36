import { ARM_WORK } from './armWork';
import { SPINE_WORK } from './spineWork';
import type { Motion } from '../../motion/motion';

export const SEATED_MOTIONS: Motion[] = [...SPINE_WORK, ...ARM_WORK];
