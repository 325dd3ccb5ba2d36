import type { Motion } from '../../motion/motion';

export const TABLETOP: Motion[] = [];
