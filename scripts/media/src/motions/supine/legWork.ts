import type { Motion } from '../../motion/motion';

export const LEG_WORK: Motion[] = [];
