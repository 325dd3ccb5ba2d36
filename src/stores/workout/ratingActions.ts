import { catalog } from '@/catalog/catalog';
import { applyRating } from '@/engines/training/rating';
import { findRatingResult } from '@/engines/training/ratingResult';
import { declineRating } from '@/engines/training/recordWorkout';
import { reduceWorkout } from '@/engines/workout/lifeCycle';
import { findOpenWorkout } from '@/engines/workout/openWorkouts';
import { getWeekWith } from '@/engines/workout/workoutChanges';
import type { Runtime } from '@/stores/runtime';
import type { TrainingState } from '@/types/training';
import type { Rating, Workout } from '@/types/workout';

/** Saves `workout` with `rating`, and `training` with its effect. */
function saveRating(
  runtime: Runtime,
  workout: Workout,
  rating: Rating | undefined,
  training: TrainingState,
): void {
  const { records, services } = runtime;
  const rated = reduceWorkout(
    workout,
    { type: 'rated', rating },
    services.clock.getNow().toISOString(),
  );
  if (!rated) return;
  const { amounts, points, justRightStreak } = training;
  records.save({
    weeks: [getWeekWith(records.getState(), rated)],
    training: rating
      ? applyRating(training, rated, rating, catalog)
      : declineRating(training, rated),
    ...(rating && {
      lastRating: {
        workoutId: rated.id,
        workoutDate: rated.date,
        ratedOn: services.clock.getToday(),
        previous: { amounts, points, justRightStreak },
      },
    }),
  });
}

/** Answers a pending rating, at most once. An undefined `rating` declines it. */
export function rateWorkout(runtime: Runtime, workoutId: string, rating: Rating | undefined): void {
  const records = runtime.records.getState();
  const workout = findOpenWorkout(records, workoutId);
  if (!workout?.isRatingPending) return;
  saveRating(runtime, workout, rating, records.training);
  runtime.workoutSession.setState({ justRatedWorkout: workout });
}

/** Replaces the latest rating, with the same result as if `rating` had been the first answer. */
export function changeRating(runtime: Runtime, rating: Rating): void {
  const result = findRatingResult(runtime.records.getState(), catalog);
  if (result) saveRating(runtime, result.workout, rating, result.previousTraining);
}
