import { z } from 'zod/v3';

import { countSchema, idSchema, timestampSchema, calendarDateSchema } from './primitives';

export const MAX_CHECK_IN_SECONDS = 180;

/** The point of a programme at which a check-in is offered. It identifies the result. */
const milestoneSchema = z.object({
  planId: idSchema,
  /** 0 at the start, otherwise the last week of a phase. */
  weekNumber: countSchema,
});
export type Milestone = z.infer<typeof milestoneSchema>;

const checkInSchema = milestoneSchema.extend({
  exerciseId: idSchema,
  seconds: z.number().int().min(1).max(MAX_CHECK_IN_SECONDS),
  date: calendarDateSchema,
  recordedAt: timestampSchema,
});
export type CheckIn = z.infer<typeof checkInSchema>;

export const checkInLogSchema = z.object({
  /** Oldest first, with at most one for a milestone. */
  results: z.array(checkInSchema),
  /** The latest milestone whose offer on Home she declined. */
  declinedMilestone: milestoneSchema.optional(),
});
export type CheckInLog = z.infer<typeof checkInLogSchema>;

export const DEFAULT_CHECK_IN_LOG: CheckInLog = { results: [] };
