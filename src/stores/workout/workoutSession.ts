import type { Workout } from '@/types/workout';

export interface WorkoutSessionState {
  /** The workout in the player. It does not expire at midnight. */
  playingWorkoutId?: string;
  /** The workout whose rating was just given or declined, which Home celebrates. */
  justRatedWorkout?: Workout;
}
