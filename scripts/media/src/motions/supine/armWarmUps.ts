import type { Motion } from '../../motion/motion';

export const ARM_WARM_UPS: Motion[] = [];
