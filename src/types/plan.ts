import { z } from 'zod/v3';

import { CAUTIONS } from './catalog';
import type { ClassSelection } from './classes';
import { calendarDateSchema, idSchema } from './primitives';
import { plannedWorkoutSchema, programmeSchema } from './programme';

export const planSchema = programmeSchema.extend({ nextWorkout: plannedWorkoutSchema });
export type Plan = z.infer<typeof planSchema>;

const replacementsSchema = z.record(idSchema, idSchema);

/** The user's choices about which exercises appear. */
export const exercisePreferencesSchema = z.object({
  cautions: z.array(z.enum(CAUTIONS)),
  /** Set when the stored preferences were unreadable, until she confirms her cautions. */
  areCautionsLost: z.boolean().optional(),
  hiddenExerciseIds: z.array(idSchema),
  /** From a hidden exercise's id to that of the exercise that she swapped it for. */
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
  | { kind: 'plan' }
  | { kind: 'challenge'; challengeId: string; dayNumber: number }
  | { kind: 'class'; selection: ClassSelection };
