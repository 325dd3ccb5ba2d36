import { z } from 'zod/v3';

import { calendarDateSchema, idSchema } from './primitives';
import { trainingSchema } from './training';

/** The latest rating, kept until the next workout starts so that it can be changed. */
export const lastRatingSchema = z.object({
  workoutId: idSchema,
  workoutDate: calendarDateSchema,
  ratedOn: calendarDateSchema,
  /** The values that a rating changes, as they were before it. */
  previous: trainingSchema.pick({ amounts: true, points: true, justRightStreak: true }),
});
