import { getCurrentAmount } from '@/engines/training/amounts';
import type { User } from '@/engines/training/user';
import { CLOSING_SECONDS, getExerciseSeconds } from '@/engines/workout/durations';
import type { Exercise } from '@/types/catalog';
import type { WorkoutExercise } from '@/types/workout';

/** An exercise of a workout that is being assembled. */
export interface Item {
  exercise: Exercise;
  amount: number;
  sets: number;
  /** The duration of the introduction and all sets. */
  seconds: number;
}

export type ExerciseFilter = (exercise: Exercise) => boolean;

/** Returns `sets` of `exercise` at the user's amount and pace. */
export function createItem(exercise: Exercise, sets: number, user: User): Item {
  const amount = getCurrentAmount(user.training, exercise);
  const workoutExercise = { exerciseId: exercise.id, amount, sets };
  const seconds = getExerciseSeconds(workoutExercise, user.catalog, user.pace);
  return { exercise, amount, sets, seconds };
}

export function toItems(exercises: readonly WorkoutExercise[], user: User): Item[] {
  return exercises.map(({ exerciseId, sets }) =>
    createItem(user.catalog.getExercise(exerciseId), sets, user),
  );
}

export function toWorkoutExercise({ exercise, amount, sets }: Item): WorkoutExercise {
  return { exerciseId: exercise.id, amount, sets };
}

export function listExercises(items: readonly Item[]): Exercise[] {
  return items.map((item) => item.exercise);
}

export function countItems(items: readonly Item[], isCounted: ExerciseFilter): number {
  return items.reduce((count, item) => (isCounted(item.exercise) ? count + 1 : count), 0);
}

export function sumSeconds(items: readonly Item[], isCounted: ExerciseFilter): number {
  return items.reduce((sum, item) => (isCounted(item.exercise) ? sum + item.seconds : sum), 0);
}

export function getTotalSeconds(items: readonly Item[]): number {
  return items.reduce((sum, item) => sum + item.seconds, CLOSING_SECONDS);
}
