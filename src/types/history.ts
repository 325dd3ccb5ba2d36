import { z } from 'zod/v3';

import type { CalendarDate } from './calendar';
import { challengeTickSchema, type ChallengeEnrollment } from './challenge';
import { calendarDateSchema, countSchema, idSchema } from './primitives';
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
  listWeekStarts(): CalendarDate[];
  /** Returns the completed and left enrollments, in the order in which they ended. */
  listPastEnrollments(): ChallengeEnrollment[];
}

/** Totals over all weeks, updated with every save so that launch and Home load one week only. */
export const historySummarySchema = z.object({
  activeDayCount: countSchema,
  completedWorkoutCount: countSchema,
  /** The duration of every finished exercise, rests included. */
  exerciseSeconds: countSchema,
  lastCompletedWorkoutDate: calendarDateSchema.optional(),
  /** The weeks that hold a workout in progress or one whose rating is pending. */
  openWeekStarts: z.array(calendarDateSchema),
});
export type HistorySummary = z.infer<typeof historySummarySchema>;
