import type { Side } from '@/types/coach';

import { getSideSeconds } from './durations';
import type { ExerciseSegment, Interval } from './segments';

export interface Repetition extends Interval {
  /** From 1 to the amount. Alternating sides share each count: left 1, right 1, left 2. */
  count: number;
  side?: Side;
}

/** Returns the side on which `segment` starts, or which it leads to. */
export function getSegmentSide({ item, sideNumber }: ExerciseSegment): Side | undefined {
  if (item.exercise.sides === 1) return undefined;
  return sideNumber === 1 ? 'left' : 'right';
}

/** Returns the repetition of a counted work segment that includes `positionSeconds`. */
export function getRepetitionAt(segment: ExerciseSegment, positionSeconds: number): Repetition {
  const { exercise } = segment.item;
  const seconds = getSideSeconds(exercise, 1);
  const index = Math.floor((positionSeconds - segment.startSeconds) / seconds);
  const startSeconds = segment.startSeconds + index * seconds;
  const interval = { startSeconds, endSeconds: startSeconds + seconds };
  return exercise.isAlternating
    ? { ...interval, count: Math.floor(index / 2) + 1, side: index % 2 === 0 ? 'left' : 'right' }
    : { ...interval, count: index + 1, side: getSegmentSide(segment) };
}
