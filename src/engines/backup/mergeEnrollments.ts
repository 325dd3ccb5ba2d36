import { MAX_ACTIVE_CHALLENGE_COUNT } from '@/engines/challenges/enrollment';
import type { CalendarDate } from '@/types/calendar';
import { CHALLENGE_DAY_COUNT } from '@/types/catalog';
import type { StoredEnrollment } from '@/types/challenge';
import type { HistoryWeek } from '@/types/history';

import { mergeByKey } from './mergeByKey';

const STATUS_RANKS: Record<StoredEnrollment['status'], number> = {
  active: 0,
  left: 1,
  completed: 2,
};

function groupTickDates(weeks: readonly HistoryWeek[]): Map<string, CalendarDate[]> {
  const datesById = new Map<string, CalendarDate[]>();
  for (const { enrollmentId, date } of weeks.flatMap((week) => week.ticks)) {
    datesById.set(enrollmentId, [...(datesById.get(enrollmentId) ?? []), date].sort());
  }
  return datesById;
}

/**
 * Returns each enrollment once, in its latest state, given the merged `weeks`. One with all its
 * ticks is completed. Where a challenge is active twice, or too many are, those with the fewest
 * ticks are left; their ticks stay in the history.
 */
export function mergeEnrollments(
  enrollments: readonly StoredEnrollment[],
  weeks: readonly HistoryWeek[],
): StoredEnrollment[] {
  const datesById = groupTickDates(weeks);
  const countTicks = ({ id }: StoredEnrollment): number => datesById.get(id)?.length ?? 0;

  function applyCompletion(enrollment: StoredEnrollment): StoredEnrollment {
    if (enrollment.status !== 'completed' && countTicks(enrollment) < CHALLENGE_DAY_COUNT)
      return enrollment;
    const finishDate = enrollment.finishDate ?? datesById.get(enrollment.id)?.at(-1);
    return { ...enrollment, status: 'completed', finishDate };
  }

  const merged = mergeByKey(
    enrollments,
    ({ id }) => id,
    ({ status, undoneDayNumbers = [] }) => [undoneDayNumbers.length, STATUS_RANKS[status]],
  ).map(applyCompletion);
  const candidates = merged
    .filter(({ status }) => status === 'active')
    .sort((first, second) => countTicks(second) - countTicks(first));
  const active = mergeByKey(candidates, ({ challengeId }) => challengeId).slice(
    0,
    MAX_ACTIVE_CHALLENGE_COUNT,
  );
  return merged.map((enrollment) =>
    enrollment.status === 'active' && !active.includes(enrollment)
      ? { ...enrollment, status: 'left' }
      : enrollment,
  );
}
