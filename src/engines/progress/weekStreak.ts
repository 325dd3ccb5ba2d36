import { DAYS_PER_WEEK, getWeekIndex, listDates } from '@/engines/calendar/dates';
import { isWorkoutDay, type Schedule } from '@/engines/programme/schedule';
import type { CalendarDate } from '@/types/calendar';
import type { HistoryRecords, HistoryWeek } from '@/types/history';

import { listActiveDatesUntil } from './historyWeek';

function countWorkoutDays(week: HistoryWeek, plan: Schedule, firstDate = week.weekStart): number {
  return listDates(week.weekStart, DAYS_PER_WEEK).filter(
    (date) => date >= firstDate && isWorkoutDay(plan, date),
  ).length;
}

/**
 * Returns how many active days `week` needs: as many as `plan` schedules in it, which is fewer in
 * the plan's first week. A stored week keeps the target that is stored with it.
 */
export function getWeeklyTarget(week: HistoryWeek, plan: Schedule): number {
  return week.targetDayCount ?? (countWorkoutDays(week, plan) || plan.weekDays.length);
}

/**
 * Returns the week of `changeDate`, with a target that counts each plan's own days. A met target
 * stays, and any other rises to at most `newPlan.weekDays.length`.
 */
export function adjustWeeklyTarget(
  week: HistoryWeek,
  oldPlan: Schedule,
  newPlan: Schedule,
  changeDate: CalendarDate,
): HistoryWeek {
  // An empty week is not stored, so it has only the new plan's days.
  if (week.targetDayCount === undefined) return week;
  if (countDaysToTarget(week, oldPlan, changeDate) === 0) return week;
  const maxDayCount = Math.max(week.targetDayCount, newPlan.weekDays.length);
  const dayCount =
    week.targetDayCount -
    countWorkoutDays(week, oldPlan, changeDate) +
    countWorkoutDays(week, newPlan, changeDate);
  return { ...week, targetDayCount: Math.min(maxDayCount, Math.max(1, dayCount)) };
}

/** Returns `week` with its target, for saving. */
export function putWeeklyTarget(week: HistoryWeek, plan: Schedule | undefined): HistoryWeek {
  return plan ? { ...week, targetDayCount: getWeeklyTarget(week, plan) } : week;
}

/** Any active day counts, scheduled or not. */
export function countDaysToTarget(week: HistoryWeek, plan: Schedule, today: CalendarDate): number {
  return Math.max(0, getWeeklyTarget(week, plan) - listActiveDatesUntil(week, today).length);
}

/** Counts the weeks in a row that met their target. The current week can only add to the count. */
export function countWeekStreak(
  { history, summary }: HistoryRecords,
  plan: Schedule,
  today: CalendarDate,
): number {
  const metWeekIndexes = new Set(summary.metWeekIndexes);
  const previousWeekIndex = getWeekIndex(today) - 1;
  let pastWeekCount = 0;
  while (metWeekIndexes.has(previousWeekIndex - pastWeekCount)) pastWeekCount++;
  return pastWeekCount + (countDaysToTarget(history.getWeek(today), plan, today) === 0 ? 1 : 0);
}
