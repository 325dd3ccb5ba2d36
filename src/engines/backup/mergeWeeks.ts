import { getWeekStart } from '@/engines/calendar/dates';
import { createEmptyWeek, isWeekEmpty } from '@/engines/progress/historyWeek';
import { countFinishedSets } from '@/engines/workout/workout';
import type { CalendarDate } from '@/types/calendar';
import type { HistoryTick, HistoryWeek } from '@/types/history';
import type { Workout } from '@/types/workout';

import { mergeByKey } from './mergeByKey';

/** Each value only grows in a workout's life cycle, so the later state has the higher rank. */
function getWorkoutRank(workout: Workout): number[] {
  return [
    Number(workout.status === 'completed'),
    workout.exercises.reduce((sum, item) => sum + countFinishedSets(workout, item), 0),
    Number(workout.status === 'skipped'),
    Number(workout.rating !== undefined),
    Number(!workout.isRatingPending),
  ];
}

function getTickKey({ enrollmentId, dayNumber }: HistoryTick): string {
  return `${enrollmentId}/${dayNumber}`;
}

/**
 * Returns the weeks, oldest first, that hold each workout and tick of `weeks` once, under its own
 * date. Of two states of a workout the later one is kept; otherwise the earlier entry wins.
 */
export function mergeWeeks(weeks: readonly HistoryWeek[]): HistoryWeek[] {
  const weeksByStart = new Map<CalendarDate, HistoryWeek>();
  function getWeek(date: CalendarDate): HistoryWeek {
    const weekStart = getWeekStart(date);
    const week = weeksByStart.get(weekStart) ?? createEmptyWeek(weekStart);
    weeksByStart.set(weekStart, week);
    return week;
  }

  for (const { weekStart, targetDayCount } of weeks) {
    if (targetDayCount !== undefined) getWeek(weekStart).targetDayCount ??= targetDayCount;
  }
  const workouts = weeks.flatMap((week) => week.workouts);
  for (const workout of mergeByKey(workouts, ({ id }) => id, getWorkoutRank)) {
    getWeek(workout.date).workouts.push(workout);
  }
  const ticks = weeks.flatMap((week) => week.ticks);
  for (const tick of mergeByKey(ticks, getTickKey)) getWeek(tick.date).ticks.push(tick);

  return [...weeksByStart.keys()]
    .sort()
    .map(getWeek)
    .filter((week) => !isWeekEmpty(week));
}
