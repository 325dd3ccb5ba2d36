import { shallow } from 'zustand/vanilla/shallow';

import { catalog } from '@/catalog/catalog';
import { listAmountChanges, type AmountChange } from '@/engines/training/amounts';
import { applyRating } from '@/engines/training/rating';
import type { RecordsState } from '@/stores/records/recordsStore';
import type { CalendarDate } from '@/types/calendar';
import type { TrainingState } from '@/types/training';
import type { Rating, Workout } from '@/types/workout';

export interface RatingResult {
  workout: Workout;
  rating: Rating;
  ratedOn: CalendarDate;
  /** `training` without the rating. */
  previousTraining: TrainingState;
  changes: AmountChange[];
}

/** Returns the latest rating for as long as its effect can be replaced exactly. */
export function findRatingResult({
  lastRating,
  history,
  training,
}: Pick<RecordsState, 'lastRating' | 'history' | 'training'>): RatingResult | undefined {
  if (!lastRating) return undefined;
  const { workoutId, workoutDate, ratedOn, previous } = lastRating;
  const workout = history.getWeek(workoutDate).workouts.find(({ id }) => id === workoutId);
  if (!workout?.rating) return undefined;

  const previousTraining = { ...training, ...previous };
  const { amounts, points } = applyRating(previousTraining, workout, workout.rating, catalog);
  // Restoring `previous` would also undo a later step back, easier restart or import.
  if (!shallow(amounts, training.amounts) || !shallow(points, training.points)) return undefined;

  const exerciseIds = workout.exercises.map((item) => item.exerciseId);
  const changes = listAmountChanges(previousTraining, training, exerciseIds, catalog);
  return { workout, rating: workout.rating, ratedOn, previousTraining, changes };
}
