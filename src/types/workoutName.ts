import { z } from 'zod/v3';

import { AREAS } from './catalog';
import { countSchema } from './primitives';

/** The number of names for each focus and effort. */
export const NAME_VARIANT_COUNT = 3;

/** The key from which a plan workout's name is derived. */
export const workoutNameSchema = z.object({
  focus: z.enum([...AREAS, 'wholeBody']),
  effort: z.enum(['light', 'normal', 'strong']),
  variantIndex: countSchema,
});
export type WorkoutName = z.infer<typeof workoutNameSchema>;
export type WorkoutFocus = WorkoutName['focus'];
export type PlanEffort = WorkoutName['effort'];
