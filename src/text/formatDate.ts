import { format } from 'date-fns/format';

import { countDaysBetween, DAYS_PER_WEEK, toLocalDate } from '@/engines/calendar/dates';
import { getYear } from '@/engines/calendar/months';
import { toReferenceInstant } from '@/engines/profile/timeOfDay';
import type { CalendarDate, RegionalFormat, TimeOfDay } from '@/types/calendar';

const DATE_PATTERNS = {
  weekday: 'EEEE',
  shortWeekday: 'EEE',
  day: 'd',
  dayMonth: 'd MMMM',
  shortDayMonth: 'd MMM',
  weekdayDayMonth: 'EEEE d MMMM',
  dayMonthYear: 'd MMMM yyyy',
  shortDayMonthYear: 'd MMM yyyy',
  monthYear: 'MMMM yyyy',
  shortMonthYear: 'MMM yyyy',
  shortMonth: 'MMM',
  narrowWeekday: 'EEEEE',
} as const;

type DatePattern = keyof typeof DATE_PATTERNS;

const MONTH_FIRST_PATTERNS: Record<DatePattern, string> = {
  ...DATE_PATTERNS,
  dayMonth: 'MMMM d',
  shortDayMonth: 'MMM d',
  weekdayDayMonth: 'EEEE, MMMM d',
  dayMonthYear: 'MMMM d, yyyy',
  shortDayMonthYear: 'MMM d, yyyy',
};

let regionalFormat: RegionalFormat = { isMonthFirst: false, uses24HourClock: true };

/** Sets the format of every date and time that follows. The app calls it once, at launch. */
export function setRegionalFormat(phoneFormat: RegionalFormat): void {
  regionalFormat = phoneFormat;
}

/** Returns "18:00" or "6:00 PM". */
export function formatTime(time: TimeOfDay): string {
  return regionalFormat.uses24HourClock ? time : format(toReferenceInstant(time), 'h:mm a');
}

export function formatDate(date: CalendarDate, pattern: DatePattern): string {
  const patterns = regionalFormat.isMonthFirst ? MONTH_FIRST_PATTERNS : DATE_PATTERNS;
  return format(toLocalDate(date), patterns[pattern]);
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
  if (getYear(date) === getYear(today)) return text;
  return `${text}${regionalFormat.isMonthFirst ? ',' : ''} ${getYear(date)}`;
}
