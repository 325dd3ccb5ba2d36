import { isSameMilestone } from '@/engines/checkIns/milestones';
import type { OpenCheckIn } from '@/engines/checkIns/results';
import type { Runtime } from '@/stores/runtime';
import type { CheckIn, Milestone } from '@/types/checkIns';

function listOtherResults({ records }: Runtime, milestone: Milestone): CheckIn[] {
  return records
    .getState()
    .checkIns.results.filter((result) => !isSameMilestone(result, milestone));
}

function saveResults({ records }: Runtime, results: CheckIn[]): void {
  records.save({ checkIns: { ...records.getState().checkIns, results } });
}

/** Replaces an earlier result of the same milestone. */
export function recordCheckIn(
  runtime: Runtime,
  { milestone, hold }: OpenCheckIn,
  seconds: number,
): void {
  const { clock } = runtime.services;
  const result: CheckIn = {
    ...milestone,
    exerciseId: hold.id,
    seconds,
    date: clock.getToday(),
    recordedAt: clock.getNow().toISOString(),
  };
  saveResults(runtime, [...listOtherResults(runtime, milestone), result]);
}

export function deleteCheckIn(runtime: Runtime, milestone: Milestone): void {
  saveResults(runtime, listOtherResults(runtime, milestone));
}

/** Removes the offer from Home. Progress still has it. */
export function declineCheckIn({ records }: Runtime, declinedMilestone: Milestone): void {
  records.save({ checkIns: { ...records.getState().checkIns, declinedMilestone } });
}
