import type { Motion } from '../../motion/motion';

export const PELVIS_WARM_UPS: Motion[] = [];
