import type { Motion } from '../../motion/motion';

export const HUNDREDS: Motion[] = [];
