import { z } from 'zod/v3';

import type { CalendarDate } from './calendar';
import {
  amountSchema,
  calendarDateSchema,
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
]);
export type WorkoutSource = z.infer<typeof workoutSourceSchema>;

/** A started workout. It keeps the amounts that it started with. */
export const workoutSchema = z.object({
  id: idSchema,
  source: workoutSourceSchema,
  title: z.string().max(100),
  /** The local date on which it started. */
  date: calendarDateSchema,
  status: z.enum(['inProgress', 'completed', 'skipped']),
  exercises: z.array(workoutExerciseSchema).min(1),
  finishedExerciseIds: z.array(idSchema),
  startedAt: timestampSchema,
  completedAt: timestampSchema.optional(),
  /** True from the moment the rating is offered until it is given or declined. */
  isRatingPending: z.boolean(),
  rating: z.enum(RATINGS).optional(),
});
export type Workout = z.infer<typeof workoutSchema>;

/** A workout as it is offered, before it starts. An exercise appears at most once. */
export type WorkoutDraft = Pick<Workout, 'source' | 'title' | 'exercises'>;

/** A finished exercise of a workout. */
export interface ExerciseLog {
  workoutId: string;
  exerciseId: string;
  amountDone: number;
  setsDone: number;
  date: CalendarDate;
}
