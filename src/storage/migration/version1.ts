import { z } from 'zod/v3';

import { CAUTIONS } from '@/types/catalog';
import {
  amountSchema,
  calendarDateSchema,
  countSchema,
  dayNumberSchema,
  idSchema,
  setCountSchema,
  weekDaySchema,
  timestampSchema,
} from '@/types/primitives';
import { onboardingDraftSchema, profileSchema } from '@/types/profile';
import { RATINGS } from '@/types/workout';

// Format version 1 as it was released. `profile` and `onboarding` of that version still match the
// current schemas; a change that ends this needs a copy of them here.

const planWorkoutSchema = z.array(z.object({ exerciseId: idSchema, sets: setCountSchema })).min(1);

const planSchema = z.object({
  id: idSchema,
  profileId: idSchema,
  startDate: calendarDateSchema,
  estimatedGoalDate: calendarDateSchema,
  weekDays: z.array(weekDaySchema).min(2).max(6),
  rotation: z.array(planWorkoutSchema).min(1),
  completedWorkoutCount: countSchema,
  pinnedWorkout: z.object({ workoutNumber: countSchema, exercises: planWorkoutSchema }).optional(),
});

const progressionSchema = z.object({
  amounts: z.record(idSchema, amountSchema),
  justRightStreak: countSchema,
  limitStreaks: z.record(idSchema, z.number().int()),
  welcomeBackAnsweredDate: calendarDateSchema.optional(),
});

const replacementsSchema = z.record(idSchema, idSchema);

const preferencesSchema = z.object({
  cautions: z.array(z.enum(CAUTIONS)),
  hiddenExerciseIds: z.array(idSchema),
  replacements: replacementsSchema,
  daySwaps: z.object({ date: calendarDateSchema, replacements: replacementsSchema }).optional(),
});

const enrollmentsSchema = z.array(
  z.object({
    id: idSchema,
    challengeId: idSchema,
    startDate: calendarDateSchema,
    ticks: z.array(z.object({ dayNumber: dayNumberSchema, date: calendarDateSchema })),
    status: z.enum(['active', 'completed', 'left']),
  }),
);

const challengeDaySchema = z.object({
  enrollmentId: idSchema,
  challengeId: idSchema,
  dayNumber: dayNumberSchema,
});

const workoutSchema = z.object({
  id: idSchema,
  source: z.discriminatedUnion('kind', [
    z.object({ kind: z.literal('plan'), planId: idSchema }),
    challengeDaySchema.extend({ kind: z.literal('challenge') }),
  ]),
  title: z.string().max(100),
  date: calendarDateSchema,
  status: z.enum(['inProgress', 'completed', 'skipped']),
  exercises: z
    .array(z.object({ exerciseId: idSchema, amount: amountSchema, sets: setCountSchema }))
    .min(1),
  finishedExerciseIds: z.array(idSchema),
  startedAt: timestampSchema,
  completedAt: timestampSchema.optional(),
  isRatingPending: z.boolean(),
  rating: z.enum(RATINGS).optional(),
});

export const version1WeekSchema = z.object({
  weekStart: calendarDateSchema,
  workouts: z.array(workoutSchema),
  ticks: z.array(challengeDaySchema.extend({ date: calendarDateSchema })),
  targetDayCount: z.number().int().min(1).max(7).optional(),
});

/** The records that both a phone and a backup file hold. */
export const VERSION_1_BACKUP_SCHEMAS = {
  profile: profileSchema,
  plan: planSchema,
  progression: progressionSchema,
  preferences: preferencesSchema,
  coach: z.object({ mode: z.enum(['full', 'countsOnly']), keepsMusicPlaying: z.boolean() }),
  activeEnrollments: enrollmentsSchema,
  pastEnrollments: enrollmentsSchema,
};

export const VERSION_1_SCHEMAS = {
  ...VERSION_1_BACKUP_SCHEMAS,
  onboarding: onboardingDraftSchema,
  account: z.object({ email: z.string() }),
};

export type Version1Week = z.infer<typeof version1WeekSchema>;

/** A record is undefined when it was never stored or is unreadable. `weeks` is oldest first. */
export type Version1Records = Partial<z.infer<z.ZodObject<typeof VERSION_1_SCHEMAS>>> & {
  weeks: Version1Week[];
};
