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

function formatOfferTitle({ milestone, hasAnyResult }: OpenCheckIn): string {
  if (milestone.weekNumber > 0) return `Week ${milestone.weekNumber} check-in`;
  return hasAnyResult ? 'Your starting check-in' : 'Your first check-in';
}

export function formatOffer(checkIn: OpenCheckIn): { title: string; description: string } {
  const { hold, isHoldChanged } = checkIn;
  return {
    title: formatOfferTitle(checkIn),
    description: isHoldChanged
      ? `${hold.name}: a new hold, as you leave out the last one`
      : `${hold.name}, timed`,
  };
}
