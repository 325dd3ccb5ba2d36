import { z } from 'zod/v3';

import { calendarDateSchema, dayNumberSchema, idSchema } from './primitives';

export const challengeTickSchema = z.object({
  dayNumber: dayNumberSchema,
  /** The credited date: the cell's own date when ticked by hand, the workout's date when played. */
  date: calendarDateSchema,
});
export type ChallengeTick = z.infer<typeof challengeTickSchema>;

const enrollmentSchema = z.object({
  id: idSchema,
  challengeId: idSchema,
  startDate: calendarDateSchema,
  ticks: z.array(challengeTickSchema),
  status: z.enum(['active', 'completed', 'left']),
});
export type ChallengeEnrollment = z.infer<typeof enrollmentSchema>;

export const enrollmentsSchema = z.array(enrollmentSchema);
