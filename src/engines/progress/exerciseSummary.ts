import type { ExerciseSummary } from '@/types/history';
import type { ExerciseLog } from '@/types/workout';

const RECENT_AMOUNT_COUNT = 12;

export type ExerciseSummaries = Record<string, ExerciseSummary>;

function addLog(summary: ExerciseSummary | undefined, log: ExerciseLog): ExerciseSummary {
  const { amountDone, date } = log;
  const isBest = !summary || amountDone > summary.bestAmount;
  return {
    finishedCount: (summary?.finishedCount ?? 0) + 1,
    firstAmount: summary?.firstAmount ?? amountDone,
    firstDate: summary?.firstDate ?? date,
    latestAmount: amountDone,
    latestDate: date,
    latestStartedAt: log.startedAt,
    bestAmount: isBest ? amountDone : summary.bestAmount,
    bestDate: isBest ? date : summary.bestDate,
    recentAmounts: [...(summary?.recentAmounts ?? []), amountDone].slice(-RECENT_AMOUNT_COUNT),
  };
}

/** `logs` are sorted, and none precedes a log that `summaries` has counted. */
export function addLogs(
  summaries: ExerciseSummaries,
  logs: readonly ExerciseLog[],
): ExerciseSummaries {
  if (logs.length === 0) return summaries;
  const result = { ...summaries };
  for (const log of logs) result[log.exerciseId] = addLog(result[log.exerciseId], log);
  return result;
}
