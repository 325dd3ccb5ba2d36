import { REP_SECONDS } from './durations';
import type { ExerciseSegment, Segment, TimelineExercise } from './segments';
import type { Timeline } from './timeline';

export interface PlaybackState {
  segment: Segment;
  /** The current repetition, from 1, when repetitions are counted; otherwise the seconds left. */
  count: number;
  /** The bundled clip whose text is the current caption. */
  captionClipId?: string;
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

  const count = isCountingRepetitions(segment)
    ? Math.floor((positionSeconds - segment.startSeconds) / REP_SECONDS) + 1
    : Math.max(0, Math.ceil(segment.endSeconds - positionSeconds));
  const cue = timeline.cues.find(
    ({ startSeconds, endSeconds }) =>
      startSeconds <= positionSeconds && positionSeconds < endSeconds,
  );
  return { segment, count, captionClipId: cue?.captionClipId };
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
