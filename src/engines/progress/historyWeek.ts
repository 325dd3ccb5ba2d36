import type { CalendarDate } from '@/types/calendar';
import type { History, HistoryWeek } from '@/types/history';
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

/** Leaves out the days after `today`, which only a clock or time-zone change can have made active. */
export function listActiveDatesUntil(week: HistoryWeek, today: CalendarDate): CalendarDate[] {
  return [...getActiveDates(week)].filter((date) => date <= today);
}

/** Returns the latest completed plan workout that started on `date`. */
export function findCompletedPlanWorkout(
  week: HistoryWeek,
  date: CalendarDate,
): Workout | undefined {
  return listCompletedWorkouts(week).findLast(
    (workout) => workout.date === date && workout.source.kind === 'plan' && !workout.isRedated,
  );
}

export function createEmptyWeek(weekStart: CalendarDate): HistoryWeek {
  return { weekStart, workouts: [], ticks: [] };
}

export function isWeekEmpty({ workouts, ticks }: HistoryWeek): boolean {
  return workouts.length === 0 && ticks.length === 0;
}

/** Loads all of history, oldest week first. */
export function listWeeks(history: History): HistoryWeek[] {
  return history.listWeekStarts().map(history.getWeek);
}

/** Returns `weeks` and an empty week for each of `weekStarts` that it lacks, which a save removes. */
export function addEmptiedWeeks(
  weeks: readonly HistoryWeek[],
  weekStarts: readonly CalendarDate[],
): HistoryWeek[] {
  const keptStarts = new Set(weeks.map((week) => week.weekStart));
  return [
    ...weeks,
    ...weekStarts.filter((weekStart) => !keptStarts.has(weekStart)).map(createEmptyWeek),
  ];
}
