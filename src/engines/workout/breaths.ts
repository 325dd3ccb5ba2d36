import type { BreathPhase } from '@/types/coach';

import type { Interval } from './segments';

/** One breath in or out. The breaths of a work segment are contiguous and fill it. */
export interface Breath extends Interval {
  phase: BreathPhase;
}
