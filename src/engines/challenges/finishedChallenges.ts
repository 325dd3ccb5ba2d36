import { addCalendarDays } from '@/engines/calendar/dates';
import type { CalendarDate } from '@/types/calendar';
import type { ChallengeEnrollment } from '@/types/challenge';
import type { History } from '@/types/history';

/** Returns the completed enrollments, latest first. */
export function listFinishedEnrollments(history: History): ChallengeEnrollment[] {
  return history
    .listPastEnrollments()
    .filter((enrollment) => enrollment.status === 'completed')
    .reverse();
}

export function findFinishedEnrollment(
  history: History,
  enrollmentId: string,
): ChallengeEnrollment | undefined {
  return listFinishedEnrollments(history).find(({ id }) => id === enrollmentId);
}

/** Returns the latest credited date. */
export function getFinishDate({ startDate, ticks }: ChallengeEnrollment): CalendarDate {
  return ticks.reduce((latest, { date }) => (date > latest ? date : latest), startDate);
}

/**
 * Returns the completed enrollments with a tick from today or yesterday, since a workout can end
 * after midnight. The past enrollments are loaded only when such a tick points to one.
 */
export function listJustFinishedEnrollments(
  activeEnrollments: readonly ChallengeEnrollment[],
  history: History,
  today: CalendarDate,
): ChallengeEnrollment[] {
  const endedIds = [addCalendarDays(today, -1), today]
    .flatMap((date) => history.getWeek(date).ticks.filter((tick) => tick.date === date))
    .map((tick) => tick.enrollmentId)
    .filter((enrollmentId) => !activeEnrollments.some(({ id }) => id === enrollmentId));
  if (endedIds.length === 0) return [];
  return listFinishedEnrollments(history).filter(({ id }) => endedIds.includes(id));
}
