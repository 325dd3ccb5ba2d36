import { hasProgress } from '@/engines/workout/workout';
import type { CalendarDate } from '@/types/calendar';
import type { ChallengeEnrollment, StoredEnrollment } from '@/types/challenge';
import type { HistoryRecords, HistoryWeek } from '@/types/history';

import { getUnlockDate } from './enrollment';

function listEnrollmentWeeks(
  { history, summary }: HistoryRecords,
  enrollmentId: string,
): HistoryWeek[] {
  return (summary.challengeWeekStarts[enrollmentId] ?? []).map(history.getWeek);
}

/** Returns `enrollment` with its ticks, which are stored in the weeks of their credited dates. */
export function loadTicks(
  records: HistoryRecords,
  enrollment: StoredEnrollment,
): ChallengeEnrollment {
  const ticks = listEnrollmentWeeks(records, enrollment.id)
    .flatMap((week) => week.ticks)
    .filter((tick) => tick.enrollmentId === enrollment.id)
    .map(({ dayNumber, date }) => ({ dayNumber, date }));
  return { ...enrollment, ticks };
}

/**
 * Returns the date that a tick by hand credits: the date on which the day's workout was last
 * played, so that one workout never makes two active days, and otherwise the day's own date.
 * It is never after `today`.
 */
export function getCreditedDate(
  records: HistoryRecords,
  enrollment: ChallengeEnrollment,
  dayNumber: number,
  today: CalendarDate,
): CalendarDate {
  const workouts = listEnrollmentWeeks(records, enrollment.id)
    .flatMap((week) => week.workouts)
    .filter(
      ({ source }) =>
        source.kind === 'challenge' &&
        source.enrollmentId === enrollment.id &&
        source.dayNumber === dayNumber,
    );
  const workout =
    workouts.findLast(({ status }) => status === 'completed') ?? workouts.findLast(hasProgress);
  const date = workout?.date ?? getUnlockDate(enrollment, dayNumber, today);
  return date < today ? date : today;
}
