import { addCalendarDays, DAYS_PER_WEEK, listDates } from '@/engines/calendar/dates';
import { isWorkoutDay } from '@/engines/plan/schedule';
import type { CalendarDate } from '@/types/calendar';
import type { History, HistoryWeek } from '@/types/history';
import type { Plan } from '@/types/plan';

import { getActiveDates } from './historyWeek';

/**
 * Returns how many active days `week` needs: as many as `plan` schedules in it, which is fewer in
 * the plan's first week. A week before the plan keeps the target that was stored with it.
 */
export function getWeeklyTarget(week: HistoryWeek, plan: Plan): number {
  if (week.weekStart >= plan.startDate) return plan.weekDays.length;
  const workoutDates = listDates(week.weekStart, DAYS_PER_WEEK).filter((date) =>
    isWorkoutDay(plan, date),
  );
  if (workoutDates.length > 0) return workoutDates.length;
  return week.targetDayCount ?? plan.weekDays.length;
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
