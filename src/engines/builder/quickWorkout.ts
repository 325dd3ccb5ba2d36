import type { User } from '@/engines/training/user';
import { getWorkoutSeconds, roundToMinutes } from '@/engines/workout/durations';
import type { WorkoutExercise } from '@/types/workout';

import { buildWorkout } from './buildWorkout';

const QUICK_MINUTES = 5;

export function hasQuickVersion(workout: readonly WorkoutExercise[], user: User): boolean {
  return roundToMinutes(getWorkoutSeconds(workout, user.catalog, user.pace)) > QUICK_MINUTES;
}

/**
 * Returns the 5-minute version of `workout`, with one set of each exercise. It has only that
 * workout's exercises, whose media are downloaded already, and keeps those of `requiredIds` that
 * fit, in that order.
 */
export function buildQuickWorkout(
  workout: readonly WorkoutExercise[],
  requiredIds: readonly (string | undefined)[],
  user: User,
): WorkoutExercise[] {
  const candidates = workout.map((item) => user.catalog.getExercise(item.exerciseId));
  const oneSet = { min: 1, max: 1 };
  return buildWorkout(
    {
      areas: [...new Set(candidates.flatMap((exercise) => exercise.areas))],
      minutes: QUICK_MINUTES,
      effort: 'normal',
      pace: user.pace,
      candidates,
      requiredChoices: requiredIds.map((requiredId) =>
        candidates.filter((exercise) => exercise.id === requiredId),
      ),
      repeatCount: 1,
      setRanges: Object.fromEntries(candidates.map((exercise) => [exercise.id, oneSet])),
    },
    user,
  ).exercises;
}
