import { addCalendarDays } from '@/engines/calendar/dates';
import type { CalendarDate } from '@/types/calendar';
import type { StoredEnrollment } from '@/types/challenge';

/** Returns the date of the last tick of a completed enrollment. */
export function getFinishDate({ startDate, finishDate }: StoredEnrollment): CalendarDate {
  return finishDate ?? startDate;
}

/** Returns the completed enrollments, latest first. */
export function listFinishedEnrollments(
  enrollments: readonly StoredEnrollment[],
): StoredEnrollment[] {
  return enrollments
    .filter((enrollment) => enrollment.status === 'completed')
    .sort((first, second) => Date.parse(getFinishDate(first)) - Date.parse(getFinishDate(second)))
    .reverse();
}

/** Returns those that were completed today or yesterday, since a workout can end after midnight. */
export function listJustFinishedEnrollments(
  enrollments: readonly StoredEnrollment[],
  today: CalendarDate,
): StoredEnrollment[] {
  const yesterday = addCalendarDays(today, -1);
  return enrollments.filter(({ finishDate }) => finishDate === today || finishDate === yesterday);
}
