import type { CalendarDate } from '@/types/calendar';
import type { History } from '@/types/history';
import type { Plan } from '@/types/plan';

import { groupLogsByExercise } from './exerciseLogs';
import { reduceSeries, summarizeSeries, type Series, type SeriesSummary } from './series';
import { countWeekStreak } from './weekStreak';

const MAX_SPARKLINE_POINT_COUNT = 12;

export interface ExerciseTrend extends SeriesSummary {
  exerciseId: string;
  workoutCount: number;
  sparkline: Series;
}

export interface ProgressData {
  weekStreak: number;
  /** The most often done first. */
  exerciseTrends: ExerciseTrend[];
}

function toExerciseTrend(exerciseId: string, series: Series): ExerciseTrend | undefined {
  const summary = summarizeSeries(series);
  const sparkline = reduceSeries(series, MAX_SPARKLINE_POINT_COUNT);
  return summary && { ...summary, exerciseId, workoutCount: series.length, sparkline };
}

/** Returns the part of the Progress tab that needs all history. The totals are in the summary. */
export function getProgressData(history: History, plan: Plan, today: CalendarDate): ProgressData {
  return {
    weekStreak: countWeekStreak(history, plan, today),
    exerciseTrends: [...groupLogsByExercise(history)]
      .flatMap(([exerciseId, logs]) => toExerciseTrend(exerciseId, logs) ?? [])
      .sort((first, second) => second.workoutCount - first.workoutCount),
  };
}
