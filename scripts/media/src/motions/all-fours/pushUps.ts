import type { Motion } from '../../motion/motion';

export const PUSH_UPS: Motion[] = [];
