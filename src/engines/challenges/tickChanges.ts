import type { ChallengeEnrollment, ChallengeTick } from '@/types/challenge';
import type { History, HistoryWeek } from '@/types/history';
import type { RecordChanges } from '@/types/records';

import { addTick, findTick, isDayTicked, removeTick } from './enrollment';

interface TickRequest {
  enrollmentId: string;
  tick: ChallengeTick;
  /** The week that contains `tick.date`. */
  week: HistoryWeek;
}

/** Returns the records that a tick changes: none when the day is ticked or no longer joined. */
export function getTickChanges(
  { enrollmentId, tick, week }: TickRequest,
  activeEnrollments: readonly ChallengeEnrollment[],
  history: History,
): RecordChanges {
  const enrollment = activeEnrollments.find(({ id }) => id === enrollmentId);
  if (!enrollment || isDayTicked(enrollment, tick.dayNumber)) return {};

  const ticked = addTick(enrollment, tick);
  const historyTick = { ...tick, enrollmentId, challengeId: enrollment.challengeId };
  const weeks = [{ ...week, ticks: [...week.ticks, historyTick] }];
  if (ticked.status === 'completed') {
    return {
      weeks,
      activeEnrollments: activeEnrollments.filter((other) => other !== enrollment),
      pastEnrollments: [...history.listPastEnrollments(), ticked],
    };
  }
  return {
    weeks,
    activeEnrollments: activeEnrollments.map((other) => (other === enrollment ? ticked : other)),
  };
}

/**
 * Returns the records that undoing a tick changes: none when the day is not ticked. A completed
 * `enrollment` becomes active again, so the caller checks `getActivationRefusal` first.
 */
export function getUndoChanges(
  enrollment: ChallengeEnrollment,
  dayNumber: number,
  activeEnrollments: readonly ChallengeEnrollment[],
  history: History,
): RecordChanges {
  const tick = findTick(enrollment, dayNumber);
  if (!tick) return {};

  const unticked = removeTick(enrollment, dayNumber);
  const week = history.getWeek(tick.date);
  const ticks = week.ticks.filter(
    (other) => other.enrollmentId !== enrollment.id || other.dayNumber !== dayNumber,
  );
  const weeks = [{ ...week, ticks }];
  if (enrollment.status === 'completed') {
    return {
      weeks,
      activeEnrollments: [...activeEnrollments, unticked],
      pastEnrollments: history.listPastEnrollments().filter(({ id }) => id !== enrollment.id),
    };
  }
  return {
    weeks,
    activeEnrollments: activeEnrollments.map((other) =>
      other.id === enrollment.id ? unticked : other,
    ),
  };
}
