import type { Exercise } from '@/types/catalog';
import type { Catalog } from '@/types/catalogInterface';
import type { Pace, WorkoutExercise } from '@/types/workout';

import {
  CLOSING_SECONDS,
  getSetSeconds,
  getSideSeconds,
  hasSideSwitch,
  INTRODUCTION_SECONDS,
  SET_REST_SECONDS,
  SIDE_SWITCH_SECONDS,
} from './durations';

/** A span of the track. It includes its start and excludes its end. */
export interface Interval {
  startSeconds: number;
  endSeconds: number;
}

/** An exercise from the start of its introduction to the end of its last set. */
export interface TimelineExercise extends Interval {
  exercise: Exercise;
  amount: number;
  sets: number;
}

/** An introduction is the rest before an exercise's first set; `rest` precedes each later set. */
export interface ExerciseSegment extends Interval {
  kind: 'introduction' | 'rest' | 'work' | 'sideSwitch';
  item: TimelineExercise;
  /** The set and side that are being played, or that come next. Both start at 1. */
  setNumber: number;
  sideNumber: number;
}

interface ClosingSegment extends Interval {
  kind: 'closing';
  item?: undefined;
}

export type Segment = ExerciseSegment | ClosingSegment;

interface SegmentRequest {
  exercises: readonly WorkoutExercise[];
  pace: Pace;
  stillnessSeconds?: number;
}

/** Appends the exercise's segments to `segments`, and extends `item` to their end. */
function appendSegments(segments: Segment[], item: TimelineExercise, pace: Pace): void {
  const getWorkSeconds = hasSideSwitch(item.exercise) ? getSideSeconds : getSetSeconds;
  const workSeconds = getWorkSeconds(item.exercise, item.amount);
  for (let setNumber = 1; setNumber <= item.sets; setNumber++) {
    const appendSegment = (
      kind: ExerciseSegment['kind'],
      seconds: number,
      sideNumber: number,
    ): void => {
      const startSeconds = item.endSeconds;
      item.endSeconds += seconds;
      segments.push({
        kind,
        item,
        setNumber,
        sideNumber,
        startSeconds,
        endSeconds: item.endSeconds,
      });
    };
    if (setNumber === 1) appendSegment('introduction', INTRODUCTION_SECONDS, 1);
    else appendSegment('rest', SET_REST_SECONDS[pace], 1);
    appendSegment('work', workSeconds, 1);
    if (hasSideSwitch(item.exercise)) {
      appendSegment('sideSwitch', SIDE_SWITCH_SECONDS, 2);
      appendSegment('work', workSeconds, 2);
    }
  }
}

/** Returns contiguous segments from 0 s. The last one is always the closing segment. */
export function listSegments(
  { exercises, pace, stillnessSeconds = 0 }: SegmentRequest,
  catalog: Catalog,
): Segment[] {
  const segments: Segment[] = [];
  let startSeconds = 0;
  for (const { exerciseId, amount, sets } of exercises) {
    const exercise = catalog.getExercise(exerciseId);
    const item = { exercise, amount, sets, startSeconds, endSeconds: startSeconds };
    appendSegments(segments, item, pace);
    startSeconds = item.endSeconds;
  }
  const endSeconds = startSeconds + CLOSING_SECONDS + stillnessSeconds;
  segments.push({ kind: 'closing', startSeconds, endSeconds });
  return segments;
}

export function listItems(segments: readonly Segment[]): TimelineExercise[] {
  return segments.flatMap((segment) => (segment.kind === 'introduction' ? [segment.item] : []));
}
