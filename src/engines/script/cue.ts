import type { Interval } from '@/engines/workout/segments';

export type CueKind =
  | 'opening'
  | 'name'
  | 'setUp'
  | 'side'
  | 'amount'
  | 'easierOption'
  | 'refinement'
  | 'history'
  | 'tone'
  | 'count'
  | 'breath'
  | 'tip'
  | 'encouragement'
  | 'progress'
  | 'entry'
  | 'exit'
  | 'lesson'
  | 'closing';

/** Clips that play back to back from `startSeconds`. `endSeconds` is the end of the last one. */
export interface Cue extends Interval {
  kind: CueKind;
  clipIds: string[];
  /** The spoken words. Empty for a tone. */
  text: string;
  exerciseId?: string;
}

/** The last seconds before a set, each marked by a tone. */
export const COUNTDOWN_SECONDS = 3;
