import { catalog } from '@/catalog/catalog';
import type { OpenCheckIn, Trend } from '@/engines/checkIns/results';
import { formatCount } from '@/text/format';
import type { CheckIn } from '@/types/checkIns';

export function formatHoldName({ exerciseId }: CheckIn): string {
  return catalog.getExercise(exerciseId).name;
}

/** Returns "Start" or "Week 3". */
export function formatMilestone(weekNumber: number): string {
  return weekNumber === 0 ? 'Start' : `Week ${weekNumber}`;
}

export function formatTrend(trend: Trend): string {
  if (trend.kind === 'first') return 'This is your starting point.';
  if (trend.kind === 'lower') return 'Every day is different.';
  const { seconds, weekNumber } = trend.first;
  const milestoneText = weekNumber === 0 ? 'at the start' : `in week ${weekNumber}`;
  return trend.kind === 'same'
    ? `As steady as ${milestoneText}.`
    : `Up from ${formatCount(seconds, 'second')} ${milestoneText}.`;
}

export function formatOffer({ milestone, hold, isHoldChanged }: OpenCheckIn): {
  title: string;
  description: string;
} {
  const isFirst = milestone.weekNumber === 0;
  return {
    title: isFirst ? 'Your first check-in' : `Week ${milestone.weekNumber} check-in`,
    description: isHoldChanged
      ? `${hold.name}: a new hold, as you leave out the last one`
      : `${hold.name}, timed`,
  };
}
