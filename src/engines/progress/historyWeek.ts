import type { CalendarDate } from '@/types/calendar';
import type { HistoryWeek } from '@/types/history';
import type { Workout } from '@/types/workout';

/** Returns `week` with `workout` added, or in place of its earlier state. */
export function putWorkout(week: HistoryWeek, workout: Workout): HistoryWeek {
  const isStored = week.workouts.some(({ id }) => id === workout.id);
  const workouts = isStored
    ? week.workouts.map((stored) => (stored.id === workout.id ? workout : stored))
    : [...week.workouts, workout];
  return { ...week, workouts };
}

export function listCompletedWorkouts(week: HistoryWeek): Workout[] {
  return week.workouts.filter((workout) => workout.status === 'completed');
}

/** Returns the dates with at least one completed workout or challenge tick. */
export function getActiveDates(week: HistoryWeek): Set<CalendarDate> {
  return new Set([...listCompletedWorkouts(week), ...week.ticks].map((entry) => entry.date));
}

/** Returns the latest completed plan workout that started on `date`. */
export function findCompletedPlanWorkout(
  week: HistoryWeek,
  date: CalendarDate,
): Workout | undefined {
  return listCompletedWorkouts(week).findLast(
    (workout) => workout.date === date && workout.source.kind === 'plan',
  );
}

export function createEmptyWeek(weekStart: CalendarDate): HistoryWeek {
  return { weekStart, workouts: [], ticks: [] };
}

export function isWeekEmpty({ workouts, ticks }: HistoryWeek): boolean {
  return workouts.length === 0 && ticks.length === 0;
}
