import type { CalendarDate, Timestamp } from './calendar';

export const RATINGS = ['tooEasy', 'justRight', 'tooHard'] as const;
export type Rating = (typeof RATINGS)[number];

export const WORKOUT_STATUSES = ['inProgress', 'completed', 'skipped'] as const;
export type WorkoutStatus = (typeof WORKOUT_STATUSES)[number];

/** Sets the rest between two sets of an exercise. */
export const PACES = ['normal', 'relaxed'] as const;
export type Pace = (typeof PACES)[number];

export interface WorkoutExercise {
  exerciseId: string;
  /** Repetitions or seconds, per side and set. */
  amount: number;
  sets: number;
}

export type WorkoutSource =
  | { kind: 'plan'; planId: string }
  | { kind: 'challenge'; enrollmentId: string; challengeId: string; dayNumber: number };

/** A workout as it is offered, before it starts. An exercise appears at most once. */
export interface WorkoutDraft {
  source: WorkoutSource;
  title: string;
  exercises: WorkoutExercise[];
}

/** A started workout. It keeps the amounts that it started with. */
export interface Workout extends WorkoutDraft {
  id: string;
  /** The local date on which it started. */
  date: CalendarDate;
  status: WorkoutStatus;
  finishedExerciseIds: string[];
  startedAt: Timestamp;
  completedAt?: Timestamp;
  /** True from the moment the rating is offered until it is given or declined. */
  isRatingPending: boolean;
  rating?: Rating;
}

/** A finished exercise of a workout. */
export interface ExerciseLog {
  workoutId: string;
  exerciseId: string;
  amountDone: number;
  setsDone: number;
  date: CalendarDate;
}
