import { addMonths } from 'date-fns/addMonths';
import { getWeeksInMonth } from 'date-fns/getWeeksInMonth';

import type { CalendarDate } from '@/types/calendar';

import { addCalendarDays, DAYS_PER_WEEK, getWeekStart, toCalendarDate, toLocalDate } from './dates';

const MONTHS_PER_YEAR = 12;

export function getYear(date: CalendarDate): number {
  return Number(date.slice(0, 'YYYY'.length));
}

/** Returns the first day of the month that contains `date`. */
export function getMonthStart(date: CalendarDate): CalendarDate {
  return `${date.slice(0, 'YYYY-MM'.length)}-01`;
}

export function addCalendarMonths(date: CalendarDate, monthCount: number): CalendarDate {
  return toCalendarDate(addMonths(toLocalDate(date), monthCount));
}

export function listMonthStarts(year: number): CalendarDate[] {
  return Array.from({ length: MONTHS_PER_YEAR }, (_, monthIndex) =>
    addCalendarMonths(`${year}-01-01`, monthIndex),
  );
}

/** Returns the Monday of each week that has a day in the month. */
export function listMonthWeekStarts(monthStart: CalendarDate): CalendarDate[] {
  const firstWeekStart = getWeekStart(monthStart);
  const weekCount = getWeeksInMonth(toLocalDate(monthStart), { weekStartsOn: 1 });
  return Array.from({ length: weekCount }, (_, weekIndex) =>
    addCalendarDays(firstWeekStart, weekIndex * DAYS_PER_WEEK),
  );
}
