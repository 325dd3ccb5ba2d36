import type { AmountChange } from '@/engines/training/amounts';
import type { Workout } from '@/types/workout';

export interface RatingResult {
  workout: Workout;
  changes: AmountChange[];
}

export interface WorkoutSessionState {
  /** The workout in the player. It does not expire at midnight. */
  playingWorkoutId?: string;
  /** The outcome of the latest rating, which Home presents. */
  ratingResult?: RatingResult;
}
