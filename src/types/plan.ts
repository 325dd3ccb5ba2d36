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
}

/** What the ratings have earned. It outlives a plan and is shared with challenge workouts. */
export interface Progression {
  /** The current amount per side by exercise id. An absent exercise is at its `baseAmount`. */
  amounts: Record<string, number>;
  justRightStreak: number;
  /** By exercise id: consecutive ratings that asked for an amount past the exercise's limit. */
  limitStreaks: Record<string, number>;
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
