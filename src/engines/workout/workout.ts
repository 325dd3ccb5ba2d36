import type { CalendarDate, Timestamp } from '@/types/calendar';
import type { Catalog } from '@/types/catalog';
import type {
  ExerciseLog,
  Workout,
  WorkoutDraft,
  WorkoutExercise,
  WorkoutSource,
} from '@/types/workout';

import { getExerciseSeconds } from './durations';

export function createWorkout(
  draft: WorkoutDraft,
  start: { id: string; date: CalendarDate; startedAt: Timestamp },
): Workout {
  return {
    ...draft,
    ...start,
    status: 'inProgress',
    finishedExerciseIds: [],
    isRatingPending: false,
  };
}

/** Returns whether both sources name the same slot: the plan, or one day of one enrollment. */
export function isSameSource(first: WorkoutSource, second: WorkoutSource): boolean {
  if (first.kind === 'plan' || second.kind === 'plan') return first.kind === second.kind;
  return first.enrollmentId === second.enrollmentId && first.dayNumber === second.dayNumber;
}

export function addFinishedExercises(workout: Workout, exerciseIds: readonly string[]): Workout {
  const finishedExerciseIds = [...new Set([...workout.finishedExerciseIds, ...exerciseIds])];
  return { ...workout, finishedExerciseIds };
}

export function listFinishedExercises(workout: Workout): WorkoutExercise[] {
  return workout.exercises.filter((item) => workout.finishedExerciseIds.includes(item.exerciseId));
}

export function listUnfinishedExercises(workout: Workout): WorkoutExercise[] {
  return workout.exercises.filter((item) => !workout.finishedExerciseIds.includes(item.exerciseId));
}

/** Returns whether at least 80% of the exercises are finished. */
export function hasReachedCompletion(workout: Workout): boolean {
  return workout.finishedExerciseIds.length * 5 >= workout.exercises.length * 4;
}

/** A workout is rated once, also when it is resumed after its rating. */
function offerRating(workout: Workout): Workout {
  return { ...workout, isRatingPending: workout.rating === undefined };
}

export type WorkoutEndReason = 'trackEnded' | 'left' | 'dayEnded';

/** Returns `workout` with the status and rating offer that it has after ending for `reason`. */
export function applyWorkoutEnd(
  workout: Workout,
  reason: WorkoutEndReason,
  endedAt: Timestamp,
): Workout {
  if (workout.status !== 'inProgress') return workout;
  if (hasReachedCompletion(workout)) {
    return offerRating({ ...workout, status: 'completed', completedAt: endedAt });
  }
  switch (reason) {
    case 'trackEnded':
      return offerRating(workout);
    case 'left':
      return workout;
    case 'dayEnded':
      return { ...workout, status: 'skipped' };
  }
}

/** Returns whether the workout still needs something: to be resumed, expired or rated. */
export function isWorkoutOpen(workout: Workout): boolean {
  return workout.status === 'inProgress' || workout.isRatingPending;
}

export function listExerciseLogs(workout: Workout): ExerciseLog[] {
  return listFinishedExercises(workout).map((item) => ({
    workoutId: workout.id,
    exerciseId: item.exerciseId,
    amountDone: item.amount,
    setsDone: item.sets,
    date: workout.date,
  }));
}

/** Returns the duration of the finished exercises, rests included. */
export function getFinishedSeconds(workout: Workout, catalog: Catalog): number {
  return listFinishedExercises(workout).reduce(
    (sum, item) => sum + getExerciseSeconds(item, catalog, 'normal'),
    0,
  );
}
