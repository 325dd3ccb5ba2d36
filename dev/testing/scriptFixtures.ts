import { catalog } from '@/catalog/catalog';
import type { CueKind } from '@/engines/script/cue';
import type { TimelineRequest } from '@/engines/script/request';
import type { Interval } from '@/engines/workout/segments';
import { buildTimeline, type Timeline } from '@/engines/workout/timeline';
import type { WorkoutExercise } from '@/types/workout';

/** By default, full coaching for a user who has done none of `exercises`. */
export function buildTestTimeline(
  exercises: readonly WorkoutExercise[],
  overrides: Partial<TimelineRequest> = {},
) {
  return buildTimeline(
    {
      exercises,
      pace: 'normal',
      mode: 'full',
      voice: 'female',
      history: {},
      opening: { kind: 'plan', areas: ['glutes'] },
      missingExerciseCount: 0,
      ...overrides,
    },
    catalog,
  );
}

export function createExercise(
  exerciseId: string,
  amount = catalog.getExercise(exerciseId).baseAmount,
  sets = 1,
) {
  return { exerciseId, amount, sets };
}

/** Returns a history in which each of `exercises` was finished `finishedCount` times at its amount. */
export function createHistory(exercises: readonly WorkoutExercise[], finishedCount: number) {
  return Object.fromEntries(
    exercises.map(({ exerciseId, amount }) => [
      exerciseId,
      { finishedCount, firstAmount: amount, bestAmount: amount },
    ]),
  );
}

export function listCuesIn({ cues }: Timeline, { startSeconds, endSeconds }: Interval) {
  return cues.filter((cue) => startSeconds <= cue.startSeconds && cue.startSeconds < endSeconds);
}

export function listSegmentTexts(timeline: Timeline, segmentIndex: number) {
  return listCuesIn(timeline, timeline.segments[segmentIndex]).map(({ kind, text }) =>
    kind === 'tone' ? 'tone' : text,
  );
}

export function listTexts({ cues }: Pick<Timeline, 'cues'>, kind: CueKind) {
  return cues.filter((cue) => cue.kind === kind).map(({ text }) => text);
}

export function listWorkSegments({ segments }: Timeline) {
  return segments.filter(({ kind }) => kind === 'work');
}
