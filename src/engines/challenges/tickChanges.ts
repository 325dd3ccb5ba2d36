import type { ChallengeEnrollment, ChallengeTick } from '@/types/challenge';
import type { History, HistoryWeek } from '@/types/history';
import type { RecordChanges } from '@/types/records';

import { addTick, isDayTicked } from './enrollment';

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
