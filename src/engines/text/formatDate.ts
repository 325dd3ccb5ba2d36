import { format } from 'date-fns/format';

import { countDaysBetween, DAYS_PER_WEEK, toLocalDate } from '@/engines/calendar/dates';
import { getYear } from '@/engines/calendar/months';
import type { CalendarDate } from '@/types/calendar';

const DATE_PATTERNS = {
  weekday: 'EEEE',
  shortWeekday: 'EEE',
  day: 'd',
  dayMonth: 'd MMMM',
  shortDayMonth: 'd MMM',
  weekdayDayMonth: 'EEEE d MMMM',
  shortWeekdayDayMonth: 'EEE d MMMM',
  dayMonthYear: 'd MMMM yyyy',
  shortDayMonthYear: 'd MMM yyyy',
  monthYear: 'MMMM yyyy',
  shortMonthYear: 'MMM yyyy',
  shortMonth: 'MMM',
  narrowWeekday: 'EEEEE',
} as const;

export function formatDate(date: CalendarDate, pattern: keyof typeof DATE_PATTERNS): string {
  return format(toLocalDate(date), DATE_PATTERNS[pattern]);
}

/** Returns "Today", "Tomorrow", "Friday" within a week, and "17 March" after that. */
export function formatUpcomingDay(date: CalendarDate, today: CalendarDate): string {
  const dayCount = countDaysBetween(today, date);
  if (dayCount === 0) return 'Today';
  if (dayCount === 1) return 'Tomorrow';
  return formatDate(date, dayCount < DAYS_PER_WEEK ? 'weekday' : 'dayMonth');
}

/** Returns the same day for use in a sentence: "today", "tomorrow", "on Friday", "on 17 March". */
export function formatUpcomingDate(date: CalendarDate, today: CalendarDate): string {
  const day = formatUpcomingDay(date, today);
  return countDaysBetween(today, date) <= 1 ? day.toLowerCase() : `on ${day}`;
}

/** Returns "10 Jan", "10 January" or "Sunday 10 January", with the year unless it is `today`'s. */
export function formatPastDate(
  date: CalendarDate,
  today: CalendarDate,
  pattern: 'shortDayMonth' | 'dayMonth' | 'weekdayDayMonth',
): string {
  const text = formatDate(date, pattern);
  return getYear(date) === getYear(today) ? text : `${text} ${getYear(date)}`;
}
