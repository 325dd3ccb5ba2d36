import { catalog } from '@/catalog/catalog';
import type { Runtime } from '@/stores/runtime';
import { startWorkout } from '@/stores/workout/workoutActions';
import type { WorkoutExercise } from '@/types/workout';

/** 20 s of introduction and 24 s of work. */
export const BRIDGE = { exerciseId: 'bridge', amount: 8, sets: 1 };
export const HOLD = { exerciseId: 'forearm-plank', amount: 30, sets: 1 };
export const TWO_SIDED_HOLD = { exerciseId: 'hamstring-stretch', amount: 15, sets: 1 };

/** Each lasts `EXERCISE_SECONDS`, its introduction included. */
export const TEN_EXERCISES = catalog.exercises
  .filter(({ secondsPerRep, sides }) => secondsPerRep === 3 && sides === 1)
  .slice(0, 10)
  .map(({ id }) => ({ exerciseId: id, amount: 8, sets: 1 }));
export const EXERCISE_SECONDS = 44;

/** Starts today's plan workout with `exercises` in place of the generated ones. */
export function startTestWorkout(
  runtime: Runtime,
  exercises: WorkoutExercise[],
  newExerciseId?: string,
) {
  const { plan, profile } = runtime.records.getState();
  return startWorkout(runtime, {
    source: { kind: 'plan', planId: plan.id, areas: profile.areas, newExerciseId },
    exercises,
  });
}
