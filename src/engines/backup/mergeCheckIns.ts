import { getMilestoneKey } from '@/engines/checkIns/milestones';
import type { CheckInLog } from '@/types/checkIns';

import { mergeByKey } from './mergeByKey';

/** Of two results for one milestone, the later one is a retry and wins. */
export function mergeCheckIns(logs: readonly CheckInLog[]): CheckInLog {
  const results = mergeByKey(
    logs.flatMap((log) => log.results),
    getMilestoneKey,
    (result) => [Date.parse(result.recordedAt)],
  );
  return {
    results: results.sort(
      (first, second) => Date.parse(first.recordedAt) - Date.parse(second.recordedAt),
    ),
    declinedMilestone: logs.find((log) => log.declinedMilestone)?.declinedMilestone,
  };
}
