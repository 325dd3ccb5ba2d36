import { addDays } from 'date-fns/addDays';

import { addCalendarDays, getWeekStart } from '@/engines/calendar/dates';
import { putWorkout } from '@/engines/progress/historyWeek';
import { putWeeklyTarget } from '@/engines/progress/weekStreak';
import type { Runtime } from '@/stores/runtime';
import type { CalendarDate } from '@/types/calendar';
import type { HistoryWeek } from '@/types/history';
import type { Workout } from '@/types/workout';

function copyWorkout(workout: Workout, dayCount: number): Workout {
  const timestamp = addDays(workout.startedAt, dayCount).toISOString();
  return {
    ...workout,
    id: `${workout.id}-${dayCount}`,
    date: addCalendarDays(workout.date, dayCount),
    startedAt: timestamp,
    updatedAt: timestamp,
    completedAt: timestamp,
  };
}

/**
 * Adds `copyCount` copies of all workouts, each `periodDayCount` days after the one before. It
 * takes one save, where playing them would take four saves and two builds for each workout.
 */
export function repeatHistory(
  { records }: Runtime,
  periodDayCount: number,
  copyCount: number,
): void {
  const { history, plan } = records.getState();
  const workouts = history.listWeekStarts().flatMap((date) => history.getWeek(date).workouts);
  const weeks = new Map<CalendarDate, HistoryWeek>();
  for (let copyNumber = 1; copyNumber <= copyCount; copyNumber++) {
    for (const workout of workouts) {
      const copy = copyWorkout(workout, copyNumber * periodDayCount);
      const weekStart = getWeekStart(copy.date);
      const week = weeks.get(weekStart) ?? history.getWeek(weekStart);
      weeks.set(weekStart, putWeeklyTarget(putWorkout(week, copy), plan));
    }
  }
  records.save({ weeks: [...weeks.values()] });
}
