import type { Motion } from '../../motion/motion';

export const SIDE_SUPPORTS: Motion[] = [];
