import { shallow } from 'zustand/vanilla/shallow';

import type { CalendarDate } from '@/types/calendar';
import type { Catalog } from '@/types/catalogInterface';
import type { LoadedRecords } from '@/types/records';
import type { TrainingState } from '@/types/training';
import type { Rating, Workout } from '@/types/workout';

import { listAmountChanges, type AmountChange } from './amounts';
import { applyRating } from './rating';

export interface RatingResult {
  workout: Workout;
  rating: Rating;
  ratedOn: CalendarDate;
  /** `training` without the rating. */
  previousTraining: TrainingState;
  changes: AmountChange[];
}

/** Returns the latest rating for as long as its effect can be replaced exactly. */
export function findRatingResult(
  { lastRating, history, training }: Pick<LoadedRecords, 'lastRating' | 'history' | 'training'>,
  catalog: Catalog,
): RatingResult | undefined {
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
