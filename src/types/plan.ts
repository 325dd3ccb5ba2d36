import type { CalendarDate, WeekDay } from './calendar';
import type { Caution } from './catalog';

/** An exercise's slot in a plan workout. Its amount is in `Progression`; its order is its index. */
export interface PlanExercise {
  exerciseId: string;
  sets: number;
}

export interface Plan {
  id: string;
  profileId: string;
  startDate: CalendarDate;
  estimatedGoalDate: CalendarDate;
  weekDays: WeekDay[];
  /** The workouts that the plan cycles through. */
  rotation: PlanExercise[][];
  /** Selects the next workout of `rotation`, so a missed day leaves no backlog. */
  completedWorkoutCount: number;
  /**
   * The next workout as the user saw it at a permanent swap. It stands in for the rotation's while
   * `workoutNumber` equals `completedWorkoutCount`, so that the swap changes no other exercise.
   */
  pinnedWorkout?: { workoutNumber: number; exercises: PlanExercise[] };
}

/** What the ratings have earned. It outlives a plan and is shared with challenge workouts. */
export interface Progression {
  /** The current amount per side by exercise id. An absent exercise is at its `baseAmount`. */
  amounts: Record<string, number>;
  justRightStreak: number;
  /** By exercise id: consecutive ratings that asked for an amount past the exercise's limit. */
  limitStreaks: Record<string, number>;
  /** The date on which the user last accepted or declined the easier restart. */
  welcomeBackAnsweredDate?: CalendarDate;
}

/** The user's choices about which exercises appear. */
export interface ExercisePreferences {
  cautions: Caution[];
  hiddenExerciseIds: string[];
  /** Permanent replacements, from exercise id to exercise id. */
  replacements: Record<string, string>;
  /** Replacements that apply on one date only. */
  daySwaps?: { date: CalendarDate; replacements: Record<string, string> };
}

/** Names a workout that need not be started or joined. A `WorkoutSource` is assignable to it. */
export type WorkoutTarget =
  { kind: 'plan' } | { kind: 'challenge'; challengeId: string; dayNumber: number };
