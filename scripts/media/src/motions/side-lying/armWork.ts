import type { Motion } from '../../motion/motion';

export const ARM_WORK: Motion[] = [];
