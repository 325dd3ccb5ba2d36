import { z } from 'zod/v3';

import type { CalendarDate } from './calendar';
import { challengeTickSchema } from './challenge';
import {
  amountSchema,
  calendarDateSchema,
  countSchema,
  idSchema,
  timestampSchema,
} from './primitives';
import { workoutSchema } from './workout';

const historyTickSchema = challengeTickSchema.extend({
  enrollmentId: idSchema,
  challengeId: idSchema,
});
export type HistoryTick = z.infer<typeof historyTickSchema>;

/** The workouts and ticks of one Monday-to-Sunday week: the unit in which history is stored. */
export const historyWeekSchema = z.object({
  weekStart: calendarDateSchema,
  workouts: z.array(workoutSchema),
  ticks: z.array(historyTickSchema),
  /** The weekly target under the plan of that time, so that a later plan does not change it. */
  targetDayCount: z.number().int().min(1).max(7).optional(),
});
export type HistoryWeek = z.infer<typeof historyWeekSchema>;

/** Read access to history. Each part is loaded when it is first requested. */
export interface History {
  /** Returns the week that contains `date`; it is empty when nothing is stored for it. */
  getWeek(date: CalendarDate): HistoryWeek;
  /** Returns the Monday of every stored week, oldest first, without loading the weeks. */
  listWeekStarts(): readonly CalendarDate[];
}

/** Counts the workouts in which at least one set of the exercise was finished. */
const exerciseSummarySchema = z.object({
  finishedCount: countSchema,
  firstAmount: amountSchema,
  firstDate: calendarDateSchema,
  latestAmount: amountSchema,
  latestDate: calendarDateSchema,
  /** Orders the workouts of `latestDate`. */
  latestStartedAt: timestampSchema,
  bestAmount: amountSchema,
  /** The first date with `bestAmount`. */
  bestDate: calendarDateSchema,
  /** The amounts of the last few workouts, oldest first. */
  recentAmounts: z.array(amountSchema),
});
export type ExerciseSummary = z.infer<typeof exerciseSummarySchema>;

/** A function of the weeks, updated with every save, so that no screen has to load them all. */
export const historySummarySchema = z.object({
  /** Includes days after today; `countActiveDays` leaves them out. */
  activeDayCount: countSchema,
  completedWorkoutCount: countSchema,
  playedSeconds: countSchema,
  /** The weeks that hold a workout in progress or one whose rating is pending. */
  openWeekStarts: z.array(calendarDateSchema),
  /** The weeks that met their target, as `getWeekIndex` numbers them. */
  metWeekIndexes: z.array(z.number().int()),
  /** By enrollment id: the weeks that hold its ticks and workouts. */
  challengeWeekStarts: z.record(idSchema, z.array(calendarDateSchema)),
  /** By exercise id. An exercise with no finished set is absent. */
  exercises: z.record(idSchema, exerciseSummarySchema),
});
export type HistorySummary = z.infer<typeof historySummarySchema>;

export interface HistoryRecords {
  history: History;
  summary: HistorySummary;
}
