import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';

import type { CalendarDate, WeekDay } from '@/types/calendar';

export const DAYS_PER_WEEK = 7;

/** The days of the week in display order, Monday first. */
export const WEEK_DAYS: readonly WeekDay[] = [1, 2, 3, 4, 5, 6, 0];

const UTC_DAY_MS = 86_400_000;

/** Returns local midnight of `date`, for use with date-fns. */
export function toLocalDate(date: CalendarDate): Date {
  return parseISO(date);
}

export function toCalendarDate(localDate: Date): CalendarDate {
  return lightFormat(localDate, 'yyyy-MM-dd');
}

/**
 * Returns the days since 1970-01-01. A date-only string parses as UTC, where all days are equally
 * long, so day arithmetic does not depend on the device's time zone or on daylight saving.
 */
function toEpochDay(date: CalendarDate): number {
  return Date.parse(date) / UTC_DAY_MS;
}

function fromEpochDay(epochDay: number): CalendarDate {
  return new Date(epochDay * UTC_DAY_MS).toISOString().slice(0, 'YYYY-MM-DD'.length);
}

export function addCalendarDays(date: CalendarDate, dayCount: number): CalendarDate {
  return fromEpochDay(toEpochDay(date) + dayCount);
}

/** Returns the number of days from `start` to `end`; negative when `end` is earlier. */
export function countDaysBetween(start: CalendarDate, end: CalendarDate): number {
  return toEpochDay(end) - toEpochDay(start);
}

export function getWeekDay(date: CalendarDate): WeekDay {
  return new Date(date).getUTCDay();
}

/** Returns the Monday of the week that contains `date`. */
export function getWeekStart(date: CalendarDate): CalendarDate {
  return addCalendarDays(date, -WEEK_DAYS.indexOf(getWeekDay(date)));
}

export function listDates(start: CalendarDate, dayCount: number): CalendarDate[] {
  const startDay = toEpochDay(start);
  return Array.from({ length: dayCount }, (_, dayIndex) => fromEpochDay(startDay + dayIndex));
}
