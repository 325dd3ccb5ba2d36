import type { User } from '@/engines/training/user';
import type { Exercise } from '@/types/catalog';
import type { CheckIn, Milestone } from '@/types/checkIns';
import type { Programme } from '@/types/programme';

import { selectHold } from './hold';
import { findOpenMilestone, isSameMilestone } from './milestones';

/** The check-in that she can take now. */
export interface OpenCheckIn {
  milestone: Milestone;
  hold: Exercise;
  /** The result that another attempt would replace. */
  result?: CheckIn;
  /** Whether the programme's earlier hold is excluded, so that this one starts a new series. */
  isHoldChanged: boolean;
  /** Whether she has a result in any programme. */
  hasAnyResult: boolean;
}

function findLatestResult(results: readonly CheckIn[], planId: string): CheckIn | undefined {
  return results.findLast((result) => result.planId === planId);
}

export function findOpenCheckIn(
  results: readonly CheckIn[],
  programme: Programme,
  user: User,
): OpenCheckIn | undefined {
  const milestone = findOpenMilestone(programme, user.answers);
  const latest = findLatestResult(results, programme.id);
  const hold = milestone && selectHold(latest, user);
  if (!milestone || !hold) return undefined;
  return {
    milestone,
    hold,
    result: results.find((result) => isSameMilestone(result, milestone)),
    isHoldChanged: latest !== undefined && latest.exerciseId !== hold.id,
    hasAnyResult: results.length > 0,
  };
}

/** Returns the results that `result` can be compared with, itself included, oldest first. */
export function listSeries(results: readonly CheckIn[], result: CheckIn): CheckIn[] {
  return results.filter(
    ({ planId, exerciseId }) => planId === result.planId && exerciseId === result.exerciseId,
  );
}

export type Trend =
  | { kind: 'first' }
  /** Below the previous result, or the first. */
  | { kind: 'lower' }
  | { kind: 'same' | 'higher'; first: CheckIn; gainSeconds: number };

/** Compares the last result of `series` with the earlier ones. */
export function getTrend(series: readonly CheckIn[]): Trend {
  const [first, previous, latest] = [series[0], series.at(-2), series.at(-1)];
  if (!first || !previous || !latest) return { kind: 'first' };
  const gainSeconds = latest.seconds - first.seconds;
  if (gainSeconds < 0 || latest.seconds < previous.seconds) return { kind: 'lower' };
  return { kind: gainSeconds > 0 ? 'higher' : 'same', first, gainSeconds };
}
