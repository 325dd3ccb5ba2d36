import { DAYS_PER_WEEK, listDates } from '@/engines/calendar/dates';
import { isWorkoutDay } from '@/engines/programme/schedule';
import type { CalendarDate, TimeOfDay } from '@/types/calendar';
import type { Plan } from '@/types/plan';

/** At six workouts a week this is 24 notifications; iOS keeps at most 64. */
const SCHEDULED_DAY_COUNT = 4 * DAYS_PER_WEEK;

interface ReminderRequest {
  plan: Pick<Plan, 'startDate' | 'weekDays'>;
  reminderTime: TimeOfDay;
  today: CalendarDate;
  currentTime: TimeOfDay;
  hasTrainedToday: boolean;
}

/** Returns the workout days of the four weeks from `today` that still need a reminder. */
export function listReminderDates({
  plan,
  reminderTime,
  today,
  currentTime,
  hasTrainedToday,
}: ReminderRequest): CalendarDate[] {
  const isDueToday = !hasTrainedToday && currentTime < reminderTime;
  return listDates(today, SCHEDULED_DAY_COUNT).filter(
    (date) => isWorkoutDay(plan, date) && (date !== today || isDueToday),
  );
}
