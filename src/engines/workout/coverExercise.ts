import type { Catalog } from '@/types/catalogInterface';
import type { WorkoutExercise } from '@/types/workout';

/** Returns the exercise whose picture stands for a workout: its first main exercise, if any. */
export function getCoverExerciseId(
  exercises: readonly WorkoutExercise[],
  catalog: Catalog,
): string {
  const cover =
    exercises.find((item) => catalog.getExercise(item.exerciseId).role === 'main') ?? exercises[0];
  if (!cover) throw new Error('exercises must not be empty');
  return cover.exerciseId;
}
