import { catalog } from '@/catalog/catalog';
import { listAmountChanges } from '@/engines/training/amounts';
import { applyRating } from '@/engines/training/rating';
import { reduceWorkout } from '@/engines/workout/lifeCycle';
import type { Runtime } from '@/stores/runtime';
import type { Rating } from '@/types/workout';

import { getWeekWith } from './workoutChanges';
import { findOpenWorkout } from './workoutSelectors';

/** Answers a pending rating, at most once. An undefined `rating` declines it. */
export function rateWorkout(runtime: Runtime, workoutId: string, rating: Rating | undefined): void {
  const records = runtime.records.getState();
  const pendingWorkout = findOpenWorkout(records, workoutId);
  if (!pendingWorkout?.isRatingPending) return;
  const now = runtime.services.clock.getNow().toISOString();
  const workout = reduceWorkout(pendingWorkout, { type: 'rated', rating }, now);
  if (!workout) return;

  const exerciseIds = workout.exercises.map((item) => item.exerciseId);
  const training = rating
    ? applyRating(records.training, workout, rating, catalog)
    : records.training;
  runtime.records.save({ weeks: [getWeekWith(records, workout)], training });

  const changes = listAmountChanges(records.training, training, exerciseIds, catalog);
  runtime.workoutSession.setState({ ratingResult: { workout, changes } });
}
