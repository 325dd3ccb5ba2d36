import { getWeekStart } from '@/engines/calendar/dates';
import type { CalendarDate } from '@/types/calendar';
import type { History, HistoryRecords } from '@/types/history';

import { getActiveDates, listActiveDatesUntil } from './historyWeek';

/** Returns the number of active days up to `today`. */
export function countActiveDays({ history, summary }: HistoryRecords, today: CalendarDate): number {
  const currentWeekStart = getWeekStart(today);
  const futureDates = history
    .listWeekStarts()
    .filter((weekStart) => weekStart >= currentWeekStart)
    .flatMap((weekStart) => [...getActiveDates(history.getWeek(weekStart))])
    .filter((date) => date > today);
  return summary.activeDayCount - futureDates.length;
}

/** Returns the latest active day up to `today`. It loads weeks only until it finds one. */
export function findLastActiveDate(
  history: History,
  today: CalendarDate,
): CalendarDate | undefined {
  const listDates = (weekStart: CalendarDate): CalendarDate[] =>
    listActiveDatesUntil(history.getWeek(weekStart), today);
  const lastWeekStart = history
    .listWeekStarts()
    .findLast((weekStart) => weekStart <= today && listDates(weekStart).length > 0);
  return lastWeekStart && listDates(lastWeekStart).sort().at(-1);
}
