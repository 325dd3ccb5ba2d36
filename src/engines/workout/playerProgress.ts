import type { Workout, WorkoutExercise } from '@/types/workout';

import { listPassedExerciseIds } from './playbackState';
import type { Segment } from './segments';
import type { Timeline } from './timeline';
import { countFinishedSets, countMissingExercises, listRemainingExercises } from './workout';

function isRemaining(workout: Workout, exerciseId: string): boolean {
  return listRemainingExercises(workout).some((item) => item.exerciseId === exerciseId);
}

export function omitFinishedSets(workout: Workout, item: WorkoutExercise): WorkoutExercise {
  return { ...item, sets: item.sets - countFinishedSets(workout, item) };
}

/** Returns what a track has to play: the unfinished sets of the exercises that are not skipped. */
export function listRemainingSets(workout: Workout): WorkoutExercise[] {
  return listRemainingExercises(workout).map((item) => omitFinishedSets(workout, item));
}

/** Returns how many exercises the workout lacks to count, once all the remaining ones are played. */
export function countMissingAtEnd(workout: Workout): number {
  return Math.max(0, countMissingExercises(workout) - listRemainingExercises(workout).length);
}

function finishPassedExercises(workout: Workout, timeline: Timeline, segment: Segment): Workout {
  const newIds = listPassedExerciseIds(timeline, segment.startSeconds).filter((id) =>
    isRemaining(workout, id),
  );
  if (newIds.length === 0) return workout;
  return {
    ...workout,
    finishedExerciseIds: [...workout.finishedExerciseIds, ...newIds],
    partialSets: Object.fromEntries(
      Object.entries(workout.partialSets).filter(([id]) => !newIds.includes(id)),
    ),
  };
}

function finishPassedSets(workout: Workout, segment: Segment): Workout {
  if (segment.kind === 'closing') return workout;
  const { id } = segment.item.exercise;
  const totalSetCount = workout.exercises.find(({ exerciseId }) => exerciseId === id)?.sets ?? 0;
  // A resumed exercise has fewer sets in the timeline than in the workout.
  const finishedSetCount = totalSetCount - segment.item.sets + segment.setNumber - 1;
  if (!isRemaining(workout, id) || finishedSetCount <= (workout.partialSets[id] ?? 0))
    return workout;
  return { ...workout, partialSets: { ...workout.partialSets, [id]: finishedSetCount } };
}

/** Finishes the exercises and sets before `segment`. Returns `workout` itself when there are none. */
export function applySegment(workout: Workout, timeline: Timeline, segment: Segment): Workout {
  return finishPassedSets(finishPassedExercises(workout, timeline, segment), segment);
}

/** An exercise that is already finished stays finished. */
export function skipExercise(workout: Workout, exerciseId: string): Workout {
  if (!isRemaining(workout, exerciseId)) return workout;
  return { ...workout, skippedExerciseIds: [...workout.skippedExerciseIds, exerciseId] };
}

export function reopenExercise(workout: Workout, exerciseId: string): Workout {
  const skippedExerciseIds = workout.skippedExerciseIds.filter((id) => id !== exerciseId);
  return { ...workout, skippedExerciseIds };
}
