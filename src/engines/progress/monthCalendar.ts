import { DAYS_PER_WEEK, listDates } from '@/engines/calendar/dates';
import { getMonthStart, listMonthWeekStarts } from '@/engines/calendar/months';
import { hasProgress } from '@/engines/workout/workout';
import type { CalendarDate } from '@/types/calendar';
import type { History, HistoryTick } from '@/types/history';
import type { Workout } from '@/types/workout';

import { listActiveDatesUntil } from './historyWeek';

export interface CalendarDay {
  date: CalendarDate;
  /** False for the days that only fill the first and last week. They are never active. */
  isInMonth: boolean;
  isActive: boolean;
  /** True for a day that is not active, on which part of a workout was done. */
  isPartlyDone: boolean;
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
export function listCalendarWeeks(
  history: History,
  monthStart: CalendarDate,
  today: CalendarDate,
): CalendarDay[][] {
  return listMonthWeekStarts(monthStart).map((weekStart) => {
    const week = history.getWeek(weekStart);
    const activeDates = listActiveDatesUntil(week, today);
    const playedDates = week.workouts.filter(hasProgress).map((workout) => workout.date);
    return listDates(weekStart, DAYS_PER_WEEK).map((date) => {
      const isInMonth = getMonthStart(date) === monthStart;
      const isActive = isInMonth && activeDates.includes(date);
      const isPartlyDone = isInMonth && !isActive && date <= today && playedDates.includes(date);
      return { date, isInMonth, isActive, isPartlyDone };
    });
  });
}

/** Returns the months from the first record to `today`. */
export function getMonthRange(history: History, today: CalendarDate): MonthRange {
  const { workouts, ticks } = history.getWeek(history.listWeekStarts()[0] ?? today);
  const [firstDate = today] = [today, ...[...workouts, ...ticks].map((entry) => entry.date)].sort();
  return { first: getMonthStart(firstDate), last: getMonthStart(today) };
}

/** Returns the ticks of `date`, and its workouts with at least one finished set. */
export function getDayActivity(history: History, date: CalendarDate): DayActivity {
  const { workouts, ticks } = history.getWeek(date);
  return {
    workouts: workouts.filter((workout) => workout.date === date && hasProgress(workout)),
    ticks: ticks.filter((tick) => tick.date === date),
  };
}
