import type { Motion } from '../../motion/motion';

export const STRETCHES: Motion[] = [];
