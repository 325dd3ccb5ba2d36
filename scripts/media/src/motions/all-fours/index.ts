import { LEG_WORK } from './legWork';
import { PUSH_UPS } from './pushUps';
import { STRETCHES } from './stretches';
import type { Motion } from '../../motion/motion';

export const ALL_FOURS_MOTIONS: Motion[] = [...LEG_WORK, ...PUSH_UPS, ...STRETCHES];
