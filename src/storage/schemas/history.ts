import { z } from 'zod/v3';

import { ENROLLMENT_STATUSES, type ChallengeEnrollment } from '@/types/challenge';
import type { HistorySummary, HistoryWeek } from '@/types/history';
import { RATINGS, WORKOUT_STATUSES, type Workout } from '@/types/workout';

import {
  amountSchema,
  calendarDateSchema,
  challengeIdSchema,
  countSchema,
  dayNumberSchema,
  exerciseIdSchema,
  idSchema,
  setCountSchema,
  timestampSchema,
} from './primitives';

const challengeDaySchema = z.object({
  enrollmentId: idSchema,
  challengeId: challengeIdSchema,
  dayNumber: dayNumberSchema,
});

const workoutSchema: z.ZodType<Workout> = z.object({
  id: idSchema,
  source: z.discriminatedUnion('kind', [
    z.object({ kind: z.literal('plan'), planId: idSchema }),
    challengeDaySchema.extend({ kind: z.literal('challenge') }),
  ]),
  title: z.string().max(100),
  date: calendarDateSchema,
  status: z.enum(WORKOUT_STATUSES),
  exercises: z
    .array(z.object({ exerciseId: exerciseIdSchema, amount: amountSchema, sets: setCountSchema }))
    .min(1),
  finishedExerciseIds: z.array(exerciseIdSchema),
  startedAt: timestampSchema,
  completedAt: timestampSchema.optional(),
  isRatingPending: z.boolean(),
  rating: z.enum(RATINGS).optional(),
});

export const historyWeekSchema: z.ZodType<HistoryWeek> = z.object({
  weekStart: calendarDateSchema,
  workouts: z.array(workoutSchema),
  ticks: z.array(challengeDaySchema.extend({ date: calendarDateSchema })),
  targetDayCount: z.number().int().min(1).max(7).optional(),
});

export const historySummarySchema: z.ZodType<HistorySummary> = z.object({
  activeDayCount: countSchema,
  completedWorkoutCount: countSchema,
  exerciseSeconds: countSchema,
  lastCompletedWorkoutDate: calendarDateSchema.optional(),
  openWeekStarts: z.array(calendarDateSchema),
});

export const enrollmentsSchema: z.ZodType<ChallengeEnrollment[]> = z.array(
  z.object({
    id: idSchema,
    challengeId: challengeIdSchema,
    startDate: calendarDateSchema,
    ticks: z.array(z.object({ dayNumber: dayNumberSchema, date: calendarDateSchema })),
    status: z.enum(ENROLLMENT_STATUSES),
  }),
);
