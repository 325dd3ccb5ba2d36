import { z } from 'zod/v3';

import { calendarDateSchema, dayNumberSchema, idSchema } from './primitives';

export const challengeTickSchema = z.object({
  dayNumber: dayNumberSchema,
  /** The credited date: that of the day's workout, or the day's own when none was played. */
  date: calendarDateSchema,
});
export type ChallengeTick = z.infer<typeof challengeTickSchema>;

const enrollmentSchema = z.object({
  id: idSchema,
  challengeId: idSchema,
  startDate: calendarDateSchema,
  status: z.enum(['active', 'completed', 'left']),
  /** The date on which a completed enrollment got its last tick. */
  finishDate: calendarDateSchema.optional(),
  /** One entry for each undone tick, so that an import does not bring the tick back. */
  undoneDayNumbers: z.array(dayNumberSchema).optional(),
});
export type StoredEnrollment = z.infer<typeof enrollmentSchema>;

/** An enrollment with its ticks, which are stored in the weeks of history only. */
export interface ChallengeEnrollment extends StoredEnrollment {
  ticks: ChallengeTick[];
}

export const enrollmentsSchema = z.array(enrollmentSchema);
