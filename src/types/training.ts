import type { CalendarDate } from './calendar';
import type { Rating } from './workout';

export interface RecentWorkout {
  id: string;
  /** False for a class or a challenge day. */
  isPlanWorkout: boolean;
  /** The number of sets by exercise id. */
  setCounts: Record<string, number>;
  /** Whether she finished an exercise in it for the first time. */
  hasNewExercise: boolean;
  rating?: Rating;
}

/** What her workouts and ratings have earned. It outlives a plan, and every workout shares it. */
export interface TrainingState {
  /** The current amount per side by exercise id. An absent exercise is at its `baseAmount`. */
  amounts: Record<string, number>;
  justRightStreak: number;
  /** Points by exercise id. An exercise is known when it has an entry. */
  points: Record<string, number>;
  /** Steps that stay locked, although known, until the previous step has earned its points again. */
  steppedBackIds: string[];
  /** Exercises that the lower-back caution admits only as a workout's announced new exercise. */
  pendingIntroductionIds: string[];
  /** The latest completed workouts, newest first. */
  recentWorkouts: RecentWorkout[];
  /** The number of plan workouts that an easier restart still makes light. */
  lightWorkoutCount: number;
  /** The date on which the user last accepted or declined the easier restart. */
  welcomeBackAnsweredDate?: CalendarDate;
}
