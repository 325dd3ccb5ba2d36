import type { Catalog } from '@/types/catalogInterface';
import type { TrainingState } from '@/types/training';
import type { Rating } from '@/types/workout';

import { getCurrentAmount, scaleAmount, UNCHANGED_PERCENT } from './amounts';
import { FINISHED_POINTS, type PlayedWorkout } from './recordWorkout';

const RATING_PERCENTS: Record<Rating, number> = { tooEasy: 115, justRight: 105, tooHard: 85 };
/** What a finished exercise earns in all, `FINISHED_POINTS` included. */
const RATING_POINTS: Record<Rating, number> = { tooEasy: 2, justRight: 1, tooHard: -1 };

/** "Just right" changes the amounts on every second one in a row. */
function getRatingPercent(rating: Rating, justRightStreak: number): number {
  return justRightStreak % 2 === 1 ? UNCHANGED_PERCENT : RATING_PERCENTS[rating];
}

/** Returns `points` with `rating` applied. They must include the `FINISHED_POINTS` of `workout`. */
export function addRatingPoints(
  points: TrainingState['points'],
  workout: PlayedWorkout,
  rating: Rating,
): TrainingState['points'] {
  const result = { ...points };
  for (const exerciseId of workout.finishedExerciseIds) {
    const earnedPoints = points[exerciseId];
    if (earnedPoints === undefined) continue;
    result[exerciseId] = Math.max(0, earnedPoints - FINISHED_POINTS + RATING_POINTS[rating]);
  }
  return result;
}

/**
 * Changes the amount of every exercise of `workout`, and the points of the finished ones. A workout
 * in progress gets its points when it ends.
 */
export function applyRating(
  training: TrainingState,
  workout: PlayedWorkout,
  rating: Rating,
  catalog: Catalog,
): TrainingState {
  const justRightStreak = rating === 'justRight' ? training.justRightStreak + 1 : 0;
  const percent = getRatingPercent(rating, justRightStreak);

  const amounts = { ...training.amounts };
  for (const { exerciseId } of workout.exercises) {
    const exercise = catalog.findExercise(exerciseId);
    if (exercise === undefined) continue;
    amounts[exerciseId] = scaleAmount(exercise, getCurrentAmount(training, exercise), percent);
  }

  const points =
    workout.status === 'inProgress'
      ? training.points
      : addRatingPoints(training.points, workout, rating);
  const recentWorkouts = training.recentWorkouts.map((recent) =>
    recent.id === workout.id ? { ...recent, rating } : recent,
  );
  return { ...training, amounts, justRightStreak, points, recentWorkouts };
}
