import { z } from 'zod/v3';

import {
  amountSchema,
  calendarDateSchema,
  countSchema,
  idSchema,
  setCountSchema,
} from './primitives';
import { RATINGS } from './workout';

const recentWorkoutSchema = z.object({
  id: idSchema,
  /** False for a class or a challenge day. */
  isPlanWorkout: z.boolean(),
  /** The number of sets by exercise id. */
  setCounts: z.record(idSchema, setCountSchema),
  /** Whether she finished an exercise in it for the first time. */
  hasNewExercise: z.boolean(),
  rating: z.enum(RATINGS).optional(),
});
export type RecentWorkout = z.infer<typeof recentWorkoutSchema>;

/** What her workouts and ratings have earned. It outlives a plan, and every workout shares it. */
export const trainingSchema = z.object({
  /** The current amount per side by exercise id. An absent exercise is at its `baseAmount`. */
  amounts: z.record(idSchema, amountSchema),
  justRightStreak: countSchema,
  /** Points by exercise id. An exercise is known when it has an entry. */
  points: z.record(idSchema, countSchema),
  /** Steps that stay locked, although known, until the previous step has earned its points again. */
  steppedBackIds: z.array(idSchema),
  /** Exercises that the lower-back caution admits only as a workout's announced new exercise. */
  pendingIntroductionIds: z.array(idSchema),
  /** The latest workouts that are completed, rated or awaiting a rating, newest first. */
  recentWorkouts: z.array(recentWorkoutSchema),
  /** The number of plan workouts that an easier restart still makes light. */
  lightWorkoutCount: countSchema,
  /** The date on which the user last accepted or declined the easier restart. */
  welcomeBackAnsweredDate: calendarDateSchema.optional(),
});
export type TrainingState = z.infer<typeof trainingSchema>;

export const DEFAULT_TRAINING: TrainingState = {
  amounts: {},
  justRightStreak: 0,
  points: {},
  steppedBackIds: [],
  pendingIntroductionIds: [],
  recentWorkouts: [],
  lightWorkoutCount: 0,
};
