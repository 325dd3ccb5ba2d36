import { differenceInMinutes } from 'date-fns/differenceInMinutes';

import { DAYS_PER_WEEK, listDates } from '@/engines/calendar/dates';
import { toReferenceInstant } from '@/engines/profile/timeOfDay';
import { getStartedSchedule, isWorkoutDay, type Schedule } from '@/engines/programme/schedule';
import type { CalendarDate, TimeOfDay } from '@/types/calendar';

/** At six workouts a week this is 24 notifications; iOS keeps at most 64. */
const SCHEDULED_DAY_COUNT = 4 * DAYS_PER_WEEK;
/** Android 12 and later may deliver a reminder this late, so it stays due for as long. */
const MAX_DELAY_MINUTES = 60;

interface ReminderRequest {
  plan: Schedule;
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
  const delayMinutes = differenceInMinutes(
    toReferenceInstant(currentTime),
    toReferenceInstant(reminderTime),
  );
  const isDueToday = !hasTrainedToday && delayMinutes <= MAX_DELAY_MINUTES;
  return listDates(today, SCHEDULED_DAY_COUNT).filter(
    (date) => isWorkoutDay(getStartedSchedule(plan, today), date) && (date !== today || isDueToday),
  );
}
