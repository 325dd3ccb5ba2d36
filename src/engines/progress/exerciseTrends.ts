import type { ExerciseSummary, HistorySummary } from '@/types/history';

export interface ExerciseTrend extends ExerciseSummary {
  exerciseId: string;
}

/** The most often done first. */
export function listExerciseTrends(exercises: HistorySummary['exercises']): ExerciseTrend[] {
  return Object.entries(exercises)
    .map(([exerciseId, summary]) => ({ ...summary, exerciseId }))
    .sort((first, second) => second.finishedCount - first.finishedCount);
}
