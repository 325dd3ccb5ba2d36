import { DAYS_PER_WEEK, listDates } from '@/engines/calendar/dates';
import { getMonthStart, listMonthWeekStarts } from '@/engines/calendar/months';
import type { CalendarDate } from '@/types/calendar';
import type { History, HistoryTick } from '@/types/history';
import type { Workout } from '@/types/workout';

import { getActiveDates } from './historyWeek';

export interface CalendarDay {
  date: CalendarDate;
  /** False for the days that only fill the first and last week. They are never active. */
  isInMonth: boolean;
  isActive: boolean;
}

/** Both limits are the first day of a month, and inclusive. */
export interface MonthRange {
  first: CalendarDate;
  last: CalendarDate;
}

interface DayActivity {
  workouts: Workout[];
  ticks: HistoryTick[];
}

/** Returns the month's weeks, Monday first. It loads those weeks only. */
export function listCalendarWeeks(history: History, monthStart: CalendarDate): CalendarDay[][] {
  return listMonthWeekStarts(monthStart).map((weekStart) => {
    const activeDates = getActiveDates(history.getWeek(weekStart));
    return listDates(weekStart, DAYS_PER_WEEK).map((date) => {
      const isInMonth = getMonthStart(date) === monthStart;
      return { date, isInMonth, isActive: isInMonth && activeDates.has(date) };
    });
  });
}

/** Returns the months that span `today` and all history, which is later after a clock set back. */
export function getMonthRange(history: History, today: CalendarDate): MonthRange {
  const weekStarts = history.listWeekStarts();
  const dates = [...weekStarts.slice(0, 1), ...weekStarts.slice(-1)]
    .map(history.getWeek)
    .flatMap((week) => [...week.workouts, ...week.ticks])
    .map((entry) => entry.date);
  return {
    first: getMonthStart(dates.reduce((first, date) => (date < first ? date : first), today)),
    last: getMonthStart(dates.reduce((last, date) => (date > last ? date : last), today)),
  };
}

/** Returns the ticks of `date`, and its workouts with at least one finished exercise. */
export function getDayActivity(history: History, date: CalendarDate): DayActivity {
  const { workouts, ticks } = history.getWeek(date);
  return {
    workouts: workouts.filter(
      (workout) => workout.date === date && workout.finishedExerciseIds.length > 0,
    ),
    ticks: ticks.filter((tick) => tick.date === date),
  };
}
