import { z } from 'zod/v3';

import { calendarDateSchema, countSchema, idSchema, weekDaySchema } from './primitives';
import { SESSIONS_PER_WEEK_OPTIONS } from './profile';
import { workoutExerciseSchema } from './workout';
import { workoutNameSchema, type PlanEffort } from './workoutName';

export type Effort = 'stretch' | PlanEffort;

export const PHASES = ['foundations', 'build', 'flow'] as const;
export type Phase = (typeof PHASES)[number];

/** An exercise that the user put into the next workout, which a rebuild has to keep. */
const swappedInSchema = z.object({
  exerciseId: idSchema,
  /** The swap holds for as long as this exercise is excluded. */
  replacedId: idSchema,
});
export type SwappedInExercise = z.infer<typeof swappedInSchema>;

export const plannedWorkoutSchema = z.object({
  exercises: z.array(workoutExerciseSchema).min(1),
  name: workoutNameSchema,
  coverExerciseId: idSchema,
  /** The exercise that is announced as new. The user's very first workout has none. */
  newExerciseId: idSchema.optional(),
  swappedIn: z.array(swappedInSchema),
});
export type PlannedWorkout = z.infer<typeof plannedWorkoutSchema>;

/** A plan without its next workout. */
export const programmeSchema = z.object({
  id: idSchema,
  profileId: idSchema,
  startDate: calendarDateSchema,
  estimatedGoalDate: calendarDateSchema,
  weekDays: z
    .array(weekDaySchema)
    .min(Math.min(...SESSIONS_PER_WEEK_OPTIONS))
    .max(Math.max(...SESSIONS_PER_WEEK_OPTIONS)),
  /** The highest difficulty that the first phase introduces. */
  startDifficulty: countSchema,
  /** Absent when cautions and hidden exercises leave the goal's area no main exercise. */
  targetExerciseId: idSchema.optional(),
  /** Decides the week and the phase, so a missed day leaves no backlog. */
  completedWorkoutCount: countSchema,
  /** The total of the completed workouts. */
  playedSeconds: z.number().nonnegative(),
  /** The exercises that she first finished in this programme's workouts, oldest first. */
  learnedExerciseIds: z.array(idSchema),
  previousWorkout: z
    .object({ name: workoutNameSchema, coverExerciseId: idSchema, date: calendarDateSchema })
    .optional(),
  isRecapDismissed: z.boolean(),
});
export type Programme = z.infer<typeof programmeSchema>;
