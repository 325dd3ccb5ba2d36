import type { CalendarDate } from '@/types/calendar';
import { CHALLENGE_DAY_COUNT } from '@/types/catalog';
import type { ChallengeEnrollment, ChallengeTick, StoredEnrollment } from '@/types/challenge';
import type { HistoryWeek } from '@/types/history';
import type { RecordChanges } from '@/types/records';

import { isDayTicked } from './enrollment';

export function updateEnrollment(
  enrollments: readonly StoredEnrollment[],
  enrollmentId: string,
  changes: Partial<StoredEnrollment>,
): StoredEnrollment[] {
  return enrollments.map((other) => (other.id === enrollmentId ? { ...other, ...changes } : other));
}

interface TickRequest {
  enrollment: ChallengeEnrollment;
  tick: ChallengeTick;
  /** The week that contains `tick.date`. */
  week: HistoryWeek;
  today: CalendarDate;
}

/** Returns the records that a tick changes: none when the day is ticked. The last one completes. */
export function getTickChanges(
  enrollments: readonly StoredEnrollment[],
  { enrollment, tick, week, today }: TickRequest,
): RecordChanges {
  if (isDayTicked(enrollment, tick.dayNumber)) return {};

  const { id: enrollmentId, challengeId } = enrollment;
  const weeks = [{ ...week, ticks: [...week.ticks, { ...tick, enrollmentId, challengeId }] }];
  if (enrollment.ticks.length + 1 < CHALLENGE_DAY_COUNT) return { weeks };
  return {
    weeks,
    enrollments: updateEnrollment(enrollments, enrollmentId, {
      status: 'completed',
      finishDate: today,
    }),
  };
}

/**
 * Returns the records that undoing a tick changes. A completed `enrollment` becomes active again,
 * so the caller checks `getActivationRefusal` first.
 */
export function getUndoChanges(
  enrollments: readonly StoredEnrollment[],
  { enrollment, tick, week }: Omit<TickRequest, 'today'>,
): RecordChanges {
  const ticks = week.ticks.filter(
    (other) => other.enrollmentId !== enrollment.id || other.dayNumber !== tick.dayNumber,
  );
  return {
    weeks: [{ ...week, ticks }],
    enrollments: updateEnrollment(enrollments, enrollment.id, {
      status: 'active',
      finishDate: undefined,
      undoneDayNumbers: [...(enrollment.undoneDayNumbers ?? []), tick.dayNumber],
    }),
  };
}
