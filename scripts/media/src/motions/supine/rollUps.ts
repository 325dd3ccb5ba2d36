import type { Motion } from '../../motion/motion';

export const ROLL_UPS: Motion[] = [];
