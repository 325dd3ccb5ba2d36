import type { CalendarDate, WeekDay } from './calendar';
import { AREAS } from './catalog';
import type { WorkoutExercise } from './workout';

export const EFFORTS = ['stretch', 'light', 'normal', 'strong'] as const;
export type Effort = (typeof EFFORTS)[number];

export const PLAN_EFFORTS = ['light', 'normal', 'strong'] as const;
export type PlanEffort = (typeof PLAN_EFFORTS)[number];

export const PHASES = ['foundations', 'build', 'flow'] as const;
export type Phase = (typeof PHASES)[number];

export const WORKOUT_FOCUSES = [...AREAS, 'wholeBody'] as const;
export type WorkoutFocus = (typeof WORKOUT_FOCUSES)[number];

/** The number of names for each focus and effort. */
export const NAME_VARIANT_COUNT = 3;

/** The key from which a plan workout's name is derived. */
export interface WorkoutName {
  focus: WorkoutFocus;
  effort: PlanEffort;
  variantIndex: number;
}

/** An exercise that the user put into the next workout, which a rebuild has to keep. */
export interface SwappedInExercise {
  exerciseId: string;
  /** Present when the swap holds for that date only. */
  date?: CalendarDate;
}

export interface PlannedWorkout {
  exercises: WorkoutExercise[];
  name: WorkoutName;
  coverExerciseId: string;
  /** The exercise that is announced as new. The user's very first workout has none. */
  newExerciseId?: string;
  swappedIn: SwappedInExercise[];
}

/** A plan without its next workout. */
export interface Programme {
  id: string;
  profileId: string;
  startDate: CalendarDate;
  estimatedGoalDate: CalendarDate;
  weekDays: WeekDay[];
  /** The highest difficulty that the first phase introduces. */
  startDifficulty: number;
  /** Absent when cautions and hidden exercises leave the chosen areas no main exercise. */
  targetExerciseId?: string;
  /** Decides the week and the phase, so a missed day leaves no backlog. */
  completedWorkoutCount: number;
  /** The total of the completed workouts. */
  playedSeconds: number;
  /** The exercises that she first finished in this programme's workouts, oldest first. */
  learnedExerciseIds: string[];
  previousWorkout?: Pick<PlannedWorkout, 'name' | 'coverExerciseId'> & { date: CalendarDate };
  isRecapDismissed: boolean;
}
