import type { Exercise } from '@/types/catalog';
import type { Catalog } from '@/types/catalogInterface';
import type { Pace, WorkoutExercise } from '@/types/workout';

/** The rest before each exercise, the first included, in which the coach introduces it. */
export const INTRODUCTION_SECONDS = 20;
export const SET_REST_SECONDS: Record<Pace, number> = { normal: 10, relaxed: 20 };
export const SIDE_SWITCH_SECONDS = 8;
export const CLOSING_SECONDS = 6;

/** Returns whether a set plays one whole side, pauses, and then plays the other. */
export function hasSideSwitch(exercise: Exercise): boolean {
  return exercise.sides === 2 && !exercise.isAlternating;
}

/** Returns the moving time of one side of one set. A hold's amount is in seconds already. */
export function getSideSeconds(exercise: Exercise, amount: number): number {
  return amount * (exercise.secondsPerRep ?? 1);
}

/** Returns the moving time of one set, on all its sides. */
export function getSetSeconds(exercise: Exercise, amount: number): number {
  return exercise.sides * getSideSeconds(exercise, amount);
}

/** Returns the time from the start of an exercise's introduction to the end of its last set. */
export function getExerciseSeconds(
  { exerciseId, amount, sets }: WorkoutExercise,
  catalog: Catalog,
  pace: Pace,
): number {
  const exercise = catalog.getExercise(exerciseId);
  const switchSeconds = hasSideSwitch(exercise) ? SIDE_SWITCH_SECONDS : 0;
  const restSeconds = INTRODUCTION_SECONDS + (sets - 1) * SET_REST_SECONDS[pace];
  return restSeconds + sets * (getSetSeconds(exercise, amount) + switchSeconds);
}

/** Returns the duration of the whole track, equal to that of the timeline of `exercises`. */
export function getWorkoutSeconds(
  exercises: readonly WorkoutExercise[],
  catalog: Catalog,
  pace: Pace,
): number {
  return exercises.reduce(
    (sum, item) => sum + getExerciseSeconds(item, catalog, pace),
    CLOSING_SECONDS,
  );
}

/** The one rounding of every length that is shown or spoken, so that they all agree. */
export function roundToMinutes(seconds: number): number {
  return Math.round(seconds / 60);
}
