import { z } from 'zod/v3';

import type { CalendarDate, Timestamp } from './calendar';
import { AREAS } from './catalog';
import { classSelectionSchema } from './classes';
import {
  amountSchema,
  calendarDateSchema,
  countSchema,
  dayNumberSchema,
  idSchema,
  setCountSchema,
  timestampSchema,
} from './primitives';
import { workoutNameSchema } from './workoutName';

export const RATINGS = ['tooEasy', 'justRight', 'tooHard'] as const;
export type Rating = (typeof RATINGS)[number];

/** Sets the rest between two sets of an exercise. */
export const PACES = ['normal', 'relaxed'] as const;
export type Pace = (typeof PACES)[number];

export const workoutExerciseSchema = z.object({
  exerciseId: idSchema,
  /** Repetitions or seconds, per side and set. */
  amount: amountSchema,
  sets: setCountSchema,
});
export type WorkoutExercise = z.infer<typeof workoutExerciseSchema>;

const workoutSourceSchema = z.discriminatedUnion('kind', [
  z.object({
    kind: z.literal('plan'),
    planId: idSchema,
    areas: z.array(z.enum(AREAS)).min(1),
    /** Absent for a workout from format version 1. */
    name: workoutNameSchema.optional(),
    newExerciseId: idSchema.optional(),
  }),
  z.object({
    kind: z.literal('challenge'),
    enrollmentId: idSchema,
    challengeId: idSchema,
    dayNumber: dayNumberSchema,
  }),
  z.object({ kind: z.literal('class'), selection: classSelectionSchema }),
]);
export type WorkoutSource = z.infer<typeof workoutSourceSchema>;

/** A started workout. It keeps the amounts that it started with. */
export const workoutSchema = z.object({
  id: idSchema,
  source: workoutSourceSchema,
  /** The local date on which it started. */
  date: calendarDateSchema,
  /** Set when `date` was corrected after a wrong clock. It is not that day's plan workout. */
  isRedated: z.boolean().optional(),
  status: z.enum(['inProgress', 'completed', 'skipped']),
  /** Empty only when the catalog has none of them. */
  exercises: z.array(workoutExerciseSchema),
  pace: z.enum(PACES),
  finishedExerciseIds: z.array(idSchema),
  /** Its position is the first exercise that is neither finished nor skipped. */
  skippedExerciseIds: z.array(idSchema),
  /** The number of finished sets, by the id of an exercise that has sets left. */
  partialSets: z.record(idSchema, setCountSchema),
  /** The time for which its track played, without pauses and the parts that were skipped. */
  playedSeconds: countSchema,
  startedAt: timestampSchema,
  /** When it was last played. */
  updatedAt: timestampSchema,
  completedAt: timestampSchema.optional(),
  /** True from the moment the rating is offered until it is given or declined. */
  isRatingPending: z.boolean(),
  rating: z.enum(RATINGS).optional(),
});
export type Workout = z.infer<typeof workoutSchema>;

/** A workout as it is offered, before it starts. An exercise appears at most once. */
export type WorkoutDraft = Pick<Workout, 'source' | 'exercises'>;

/** An exercise of a workout with at least one finished set. */
export interface ExerciseLog {
  workoutId: string;
  exerciseId: string;
  amountDone: number;
  setsDone: number;
  date: CalendarDate;
  startedAt: Timestamp;
}
