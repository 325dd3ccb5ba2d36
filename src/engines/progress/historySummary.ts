import { getFinishedSeconds, isWorkoutOpen } from '@/engines/workout/workout';
import type { Catalog } from '@/types/catalog';
import type { HistorySummary, HistoryWeek } from '@/types/history';

import { getActiveDates, listCompletedWorkouts } from './historyWeek';

const EMPTY_SUMMARY: HistorySummary = {
  activeDayCount: 0,
  completedWorkoutCount: 0,
  exerciseSeconds: 0,
  openWeekStarts: [],
};

function getWeekSeconds(week: HistoryWeek, catalog: Catalog): number {
  return week.workouts.reduce((sum, workout) => sum + getFinishedSeconds(workout, catalog), 0);
}

function addWeek(summary: HistorySummary, week: HistoryWeek, catalog: Catalog): HistorySummary {
  const completedWorkouts = listCompletedWorkouts(week);
  const completedDates = completedWorkouts.map((workout) => workout.date);
  if (summary.lastCompletedWorkoutDate) completedDates.push(summary.lastCompletedWorkoutDate);
  return {
    activeDayCount: summary.activeDayCount + getActiveDates(week).size,
    completedWorkoutCount: summary.completedWorkoutCount + completedWorkouts.length,
    exerciseSeconds: summary.exerciseSeconds + getWeekSeconds(week, catalog),
    lastCompletedWorkoutDate: completedDates.sort().at(-1),
    openWeekStarts: week.workouts.some(isWorkoutOpen)
      ? [...summary.openWeekStarts, week.weekStart]
      : summary.openWeekStarts,
  };
}

/** `lastCompletedWorkoutDate` stays, because a completed workout never loses its status. */
function removeWeek(summary: HistorySummary, week: HistoryWeek, catalog: Catalog): HistorySummary {
  return {
    ...summary,
    activeDayCount: summary.activeDayCount - getActiveDates(week).size,
    completedWorkoutCount: summary.completedWorkoutCount - listCompletedWorkouts(week).length,
    exerciseSeconds: summary.exerciseSeconds - getWeekSeconds(week, catalog),
    openWeekStarts: summary.openWeekStarts.filter((weekStart) => weekStart !== week.weekStart),
  };
}

export function summarizeWeeks(weeks: readonly HistoryWeek[], catalog: Catalog): HistorySummary {
  return weeks.reduce((summary, week) => addWeek(summary, week, catalog), EMPTY_SUMMARY);
}

/** Returns `summary` after one week changed from `before` to `after`. */
export function updateSummary(
  summary: HistorySummary,
  before: HistoryWeek,
  after: HistoryWeek,
  catalog: Catalog,
): HistorySummary {
  return addWeek(removeWeek(summary, before, catalog), after, catalog);
}
