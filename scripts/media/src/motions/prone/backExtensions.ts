import type { Motion } from '../../motion/motion';

export const BACK_EXTENSIONS: Motion[] = [];
