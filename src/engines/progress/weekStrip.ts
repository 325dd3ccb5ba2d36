import { DAYS_PER_WEEK, listDates } from '@/engines/calendar/dates';
import { getStartedSchedule, isWorkoutDay } from '@/engines/programme/schedule';
import type { CalendarDate } from '@/types/calendar';
import type { HistoryWeek } from '@/types/history';
import type { Plan } from '@/types/plan';

import { listActiveDatesUntil } from './historyWeek';

export type WeekStripStatus = 'active' | 'inactive' | 'planned' | 'rest';

export interface WeekStripDay {
  date: CalendarDate;
  status: WeekStripStatus;
}

/** Returns Monday to Sunday of `week`, each with its status as of `today`. */
export function listWeekStripDays(
  week: HistoryWeek,
  plan: Plan,
  today: CalendarDate,
): WeekStripDay[] {
  const activeDates = listActiveDatesUntil(week, today);

  function getStatus(date: CalendarDate): WeekStripStatus {
    if (activeDates.includes(date)) return 'active';
    // The plan's week days may have changed since, so a past day is neither missed nor a rest.
    if (date < today) return 'inactive';
    return isWorkoutDay(getStartedSchedule(plan, today), date) ? 'planned' : 'rest';
  }

  return listDates(week.weekStart, DAYS_PER_WEEK).map((date) => ({
    date,
    status: getStatus(date),
  }));
}
