import type { StoredEnrollment } from '@/types/challenge';
import type { HistoryWeek } from '@/types/history';

function getUndoCount(
  enrollments: readonly StoredEnrollment[],
  enrollmentId: string,
  dayNumber: number,
): number {
  const counts = enrollments
    .filter(({ id }) => id === enrollmentId)
    .map(({ undoneDayNumbers = [] }) => undoneDayNumbers.filter((day) => day === dayNumber).length);
  return Math.max(0, ...counts);
}

/**
 * Returns the weeks of `side` without the ticks that were undone later: those whose day one of
 * `allEnrollments` has undone more often than `side` has.
 */
export function omitUndoneTicks(
  side: { weeks: readonly HistoryWeek[]; enrollments: readonly StoredEnrollment[] },
  allEnrollments: readonly StoredEnrollment[],
): HistoryWeek[] {
  return side.weeks.map((week) => ({
    ...week,
    ticks: week.ticks.filter(
      ({ enrollmentId, dayNumber }) =>
        getUndoCount(side.enrollments, enrollmentId, dayNumber) >=
        getUndoCount(allEnrollments, enrollmentId, dayNumber),
    ),
  }));
}
