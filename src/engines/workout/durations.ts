import type { Catalog, Exercise } from '@/types/catalog';
import type { WorkoutExercise } from '@/types/workout';

export const REP_SECONDS = 3;
/** The length of the get-ready segment and of each rest between sets and exercises. */
export const REST_SECONDS = 20;
export const SIDE_SWITCH_SECONDS = 8;
export const CLOSING_SECONDS = 6;

/** Returns the duration of one side of one set. */
export function getWorkSeconds(exercise: Exercise, amount: number): number {
  return exercise.mode === 'reps' ? amount * REP_SECONDS : amount;
}

/** Returns the duration of all sets of an exercise, each with the rest that precedes it. */
export function getExerciseSeconds(item: WorkoutExercise, catalog: Catalog): number {
  const exercise = catalog.getExercise(item.exerciseId);
  const workSeconds = exercise.sides * getWorkSeconds(exercise, item.amount);
  const switchSeconds = (exercise.sides - 1) * SIDE_SWITCH_SECONDS;
  return item.sets * (REST_SECONDS + workSeconds + switchSeconds);
}

/** Returns the duration of the whole track, equal to that of the timeline of `exercises`. */
export function getWorkoutSeconds(exercises: readonly WorkoutExercise[], catalog: Catalog): number {
  return exercises.reduce((sum, item) => sum + getExerciseSeconds(item, catalog), CLOSING_SECONDS);
}
