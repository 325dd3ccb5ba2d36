import { z } from 'zod/v3';

import { CAUTIONS } from '@/types/catalog';
import type { ExercisePreferences, Plan, Progression } from '@/types/plan';
import { SESSIONS_PER_WEEK_OPTIONS } from '@/types/profile';

import {
  amountSchema,
  calendarDateSchema,
  countSchema,
  exerciseIdSchema,
  idSchema,
  setCountSchema,
  weekDaySchema,
} from './primitives';

const planWorkoutSchema = z
  .array(z.object({ exerciseId: exerciseIdSchema, sets: setCountSchema }))
  .min(1);

export const planSchema: z.ZodType<Plan> = z.object({
  id: idSchema,
  profileId: idSchema,
  startDate: calendarDateSchema,
  estimatedGoalDate: calendarDateSchema,
  weekDays: z
    .array(weekDaySchema)
    .min(Math.min(...SESSIONS_PER_WEEK_OPTIONS))
    .max(Math.max(...SESSIONS_PER_WEEK_OPTIONS)),
  rotation: z.array(planWorkoutSchema).min(1),
  completedWorkoutCount: countSchema,
  pinnedWorkout: z.object({ workoutNumber: countSchema, exercises: planWorkoutSchema }).optional(),
});

export const progressionSchema: z.ZodType<Progression> = z.object({
  amounts: z.record(exerciseIdSchema, amountSchema),
  justRightStreak: countSchema,
  limitStreaks: z.record(exerciseIdSchema, z.number().int()),
  welcomeBackAnsweredDate: calendarDateSchema.optional(),
});

const replacementsSchema = z.record(exerciseIdSchema, exerciseIdSchema);

export const exercisePreferencesSchema: z.ZodType<ExercisePreferences> = z.object({
  cautions: z.array(z.enum(CAUTIONS)),
  hiddenExerciseIds: z.array(exerciseIdSchema),
  replacements: replacementsSchema,
  daySwaps: z.object({ date: calendarDateSchema, replacements: replacementsSchema }).optional(),
});
