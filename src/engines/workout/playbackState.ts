import type { Side } from '@/types/coach';

import type { Breath } from './breaths';
import { getRepetitionAt, getSegmentSide } from './repetitions';
import type { ExerciseSegment, Segment, TimelineExercise } from './segments';
import type { Timeline } from './timeline';

export interface PlaybackState {
  segment: Segment;
  /** The current repetition of this side, from 1, when they are counted; else the seconds left. */
  count: number;
  /** The side that works, or that works next. Absent for a one-sided exercise. */
  side?: Side;
  /** The video shows the left side, so it is mirrored for the right unless the sides alternate. */
  isMirrored: boolean;
  /** Present during work only. */
  breath?: Breath;
}

export function isCountingRepetitions(segment: Segment): boolean {
  return segment.kind === 'work' && segment.item.exercise.mode === 'reps';
}

/** Returns whether the user is waiting for the next work segment. */
export function isResting(segment: Segment): boolean {
  return segment.kind !== 'work' && segment.kind !== 'closing';
}

export function getPlaybackState(timeline: Timeline, positionSeconds: number): PlaybackState {
  const segment = timeline.segments.findLast(({ startSeconds }) => startSeconds <= positionSeconds);
  if (!segment) throw new Error(`positionSeconds must be at least 0, received ${positionSeconds}`);

  const repetition =
    segment.item && isCountingRepetitions(segment)
      ? getRepetitionAt(segment, positionSeconds)
      : undefined;
  return {
    segment,
    count: repetition?.count ?? Math.max(0, Math.ceil(segment.endSeconds - positionSeconds)),
    side: repetition?.side ?? (segment.item && getSegmentSide(segment)),
    isMirrored: segment.kind !== 'closing' && segment.sideNumber === 2,
    breath: timeline.breaths.find(
      ({ startSeconds, endSeconds }) =>
        startSeconds <= positionSeconds && positionSeconds < endSeconds,
    ),
  };
}

/** Returns the ids of the exercises that end at or before `positionSeconds`. */
export function listPassedExerciseIds(timeline: Timeline, positionSeconds: number): string[] {
  return timeline.items
    .filter(({ endSeconds }) => endSeconds <= positionSeconds)
    .map(({ exercise }) => exercise.id);
}

/** Returns the exercise that Previous restarts: the current one, or from its introduction the one before. */
export function getPreviousItem(timeline: Timeline, segment: ExerciseSegment): TimelineExercise {
  if (segment.kind !== 'introduction') return segment.item;
  return timeline.items[timeline.items.indexOf(segment.item) - 1] ?? segment.item;
}
