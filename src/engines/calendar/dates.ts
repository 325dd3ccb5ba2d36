import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { formatISO } from 'date-fns/formatISO';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';

import type { CalendarDate, WeekDay } from '@/types/calendar';

export const DAYS_PER_WEEK = 7;
const REFERENCE_MONDAY = '2001-01-01';

/** The days of the week in display order, Monday first. */
export const WEEK_DAYS: readonly WeekDay[] = [1, 2, 3, 4, 5, 6, 0];

/** Returns local midnight of `date`, for use with date-fns. */
export function toLocalDate(date: CalendarDate): Date {
  return new Date(Number(date.slice(0, 4)), Number(date.slice(5, 7)) - 1, Number(date.slice(8)));
}

export function toCalendarDate(localDate: Date): CalendarDate {
  return formatISO(localDate, { representation: 'date' });
}

export function addCalendarDays(date: CalendarDate, dayCount: number): CalendarDate {
  return toCalendarDate(addDays(toLocalDate(date), dayCount));
}

/** Returns the number of days from `start` to `end`; negative when `end` is earlier. */
export function countDaysBetween(start: CalendarDate, end: CalendarDate): number {
  return differenceInCalendarDays(toLocalDate(end), toLocalDate(start));
}

export function getWeekDay(date: CalendarDate): WeekDay {
  return toLocalDate(date).getDay();
}

/** Returns the Monday of the week that contains `date`. */
export function getWeekStart(date: CalendarDate): CalendarDate {
  return toCalendarDate(startOfISOWeek(toLocalDate(date)));
}

/** Returns a number that is one higher for each following week. */
export function getWeekIndex(date: CalendarDate): number {
  return Math.floor(countDaysBetween(REFERENCE_MONDAY, date) / DAYS_PER_WEEK);
}

export function listDates(start: CalendarDate, dayCount: number): CalendarDate[] {
  return Array.from({ length: dayCount }, (_, dayIndex) => addCalendarDays(start, dayIndex));
}
