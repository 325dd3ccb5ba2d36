import { format } from 'date-fns/format';

import { countDaysBetween, DAYS_PER_WEEK, toLocalDate } from '@/engines/calendar/dates';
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
} as const;

export function formatDate(date: CalendarDate, pattern: keyof typeof DATE_PATTERNS): string {
  return format(toLocalDate(date), DATE_PATTERNS[pattern]);
}

/** Returns "today", "tomorrow", "on Friday" within a week, and "on 17 March" after that. */
export function formatUpcomingDate(date: CalendarDate, today: CalendarDate): string {
  const dayCount = countDaysBetween(today, date);
  if (dayCount === 0) return 'today';
  if (dayCount === 1) return 'tomorrow';
  return `on ${formatDate(date, dayCount < DAYS_PER_WEEK ? 'weekday' : 'dayMonth')}`;
}
