import { addCalendarDays, DAYS_PER_WEEK, listDates } from '@/engines/calendar/dates';
import { isWorkoutDay } from '@/engines/programme/schedule';
import type { CalendarDate } from '@/types/calendar';
import type { History, HistoryWeek } from '@/types/history';
import type { Plan } from '@/types/plan';

import { getActiveDates } from './historyWeek';

function countWorkoutDays(week: HistoryWeek, plan: Plan, firstDate = week.weekStart): number {
  return listDates(week.weekStart, DAYS_PER_WEEK).filter(
    (date) => date >= firstDate && isWorkoutDay(plan, date),
  ).length;
}

/**
 * Returns how many active days `week` needs: as many as `plan` schedules in it, which is fewer in
 * the plan's first week. A week that began before the plan keeps the target stored with it.
 */
export function getWeeklyTarget(week: HistoryWeek, plan: Plan): number {
  if (week.weekStart >= plan.startDate) return plan.weekDays.length;
  return week.targetDayCount ?? (countWorkoutDays(week, plan) || plan.weekDays.length);
}

/** Returns the week in which `newPlan` starts, with a target that counts each plan's own days. */
export function adjustWeeklyTarget(week: HistoryWeek, oldPlan: Plan, newPlan: Plan): HistoryWeek {
  // An empty week is not stored, so it has only the new plan's days.
  if (week.targetDayCount === undefined) return week;
  const dayCount =
    getWeeklyTarget(week, oldPlan) -
    countWorkoutDays(week, oldPlan, newPlan.startDate) +
    countWorkoutDays(week, newPlan);
  return { ...week, targetDayCount: Math.min(DAYS_PER_WEEK, Math.max(1, dayCount)) };
}

/** Returns `week` with its target, for saving. */
export function putWeeklyTarget(week: HistoryWeek, plan: Plan | undefined): HistoryWeek {
  return plan ? { ...week, targetDayCount: getWeeklyTarget(week, plan) } : week;
}

/** Any active day counts, scheduled or not. */
export function countDaysToTarget(week: HistoryWeek, plan: Plan): number {
  return Math.max(0, getWeeklyTarget(week, plan) - getActiveDates(week).size);
}

/** Counts the weeks in a row that met their target. The current week can only add to the count. */
export function countWeekStreak(history: History, plan: Plan, today: CalendarDate): number {
  const hasMetTarget = (date: CalendarDate): boolean =>
    countDaysToTarget(history.getWeek(date), plan) === 0;

  let pastWeekCount = 0;
  while (hasMetTarget(addCalendarDays(today, -(pastWeekCount + 1) * DAYS_PER_WEEK))) {
    pastWeekCount++;
  }
  return pastWeekCount + (hasMetTarget(today) ? 1 : 0);
}
