import { z } from 'zod/v3';

import { CAUTIONS } from './catalog';
import {
  amountSchema,
  calendarDateSchema,
  countSchema,
  idSchema,
  setCountSchema,
  weekDaySchema,
} from './primitives';
import { SESSIONS_PER_WEEK_OPTIONS } from './profile';

/** An exercise's slot in a plan workout. Its amount is in `Progression`; its order is its index. */
const planExerciseSchema = z.object({ exerciseId: idSchema, sets: setCountSchema });
export type PlanExercise = z.infer<typeof planExerciseSchema>;

const planWorkoutSchema = z.array(planExerciseSchema).min(1);

export const planSchema = z.object({
  id: idSchema,
  profileId: idSchema,
  startDate: calendarDateSchema,
  estimatedGoalDate: calendarDateSchema,
  weekDays: z
    .array(weekDaySchema)
    .min(Math.min(...SESSIONS_PER_WEEK_OPTIONS))
    .max(Math.max(...SESSIONS_PER_WEEK_OPTIONS)),
  /** The workouts that the plan cycles through. */
  rotation: z.array(planWorkoutSchema).min(1),
  /** Selects the next workout of `rotation`, so a missed day leaves no backlog. */
  completedWorkoutCount: countSchema,
  /**
   * The next workout as the user saw it at a permanent swap. It stands in for the rotation's while
   * `workoutNumber` equals `completedWorkoutCount`, so that the swap changes no other exercise.
   */
  pinnedWorkout: z.object({ workoutNumber: countSchema, exercises: planWorkoutSchema }).optional(),
});
export type Plan = z.infer<typeof planSchema>;

/** What the ratings have earned. It outlives a plan and is shared with challenge workouts. */
export const progressionSchema = z.object({
  /** The current amount per side by exercise id. An absent exercise is at its `baseAmount`. */
  amounts: z.record(idSchema, amountSchema),
  justRightStreak: countSchema,
  /** By exercise id: consecutive ratings that asked for an amount past the exercise's limit. */
  limitStreaks: z.record(idSchema, z.number().int()),
  /** The date on which the user last accepted or declined the easier restart. */
  welcomeBackAnsweredDate: calendarDateSchema.optional(),
});
export type Progression = z.infer<typeof progressionSchema>;

export const DEFAULT_PROGRESSION: Progression = {
  amounts: {},
  justRightStreak: 0,
  limitStreaks: {},
};

const replacementsSchema = z.record(idSchema, idSchema);

/** The user's choices about which exercises appear. */
export const exercisePreferencesSchema = z.object({
  cautions: z.array(z.enum(CAUTIONS)),
  hiddenExerciseIds: z.array(idSchema),
  /** Permanent replacements, from exercise id to exercise id. */
  replacements: replacementsSchema,
  /** Replacements that apply on one date only. */
  daySwaps: z.object({ date: calendarDateSchema, replacements: replacementsSchema }).optional(),
});
export type ExercisePreferences = z.infer<typeof exercisePreferencesSchema>;

export const DEFAULT_PREFERENCES: ExercisePreferences = {
  cautions: [],
  hiddenExerciseIds: [],
  replacements: {},
};

/** Names a workout that need not be started or joined. A `WorkoutSource` is assignable to it. */
export type WorkoutTarget =
  { kind: 'plan' } | { kind: 'challenge'; challengeId: string; dayNumber: number };
