import { getWeekStart } from '@/engines/calendar/dates';
import { listExerciseLogs } from '@/engines/workout/workout';
import type { CalendarDate } from '@/types/calendar';
import type { History, HistoryWeek } from '@/types/history';
import type { ExerciseLog } from '@/types/workout';

type LogTime = Pick<ExerciseLog, 'date' | 'startedAt'>;

export function compareLogTimes(first: LogTime, second: LogTime): number {
  const [firstKey, secondKey] = [first.date + first.startedAt, second.date + second.startedAt];
  return Number(firstKey > secondKey) - Number(firstKey < secondKey);
}

/** Oldest first. A week lists workouts as they were saved, which differs after a clock change. */
export function listWeekLogs(week: HistoryWeek): ExerciseLog[] {
  return [...week.workouts].sort(compareLogTimes).flatMap(listExerciseLogs);
}

/** Returns an exercise's logs between two inclusive dates, oldest first. It loads those weeks only. */
export function listLogsBetween(
  history: History,
  exerciseId: string,
  startDate: CalendarDate,
  endDate: CalendarDate,
): ExerciseLog[] {
  const firstWeekStart = getWeekStart(startDate);
  return history
    .listWeekStarts()
    .filter((weekStart) => weekStart >= firstWeekStart && weekStart <= endDate)
    .flatMap((weekStart) => listWeekLogs(history.getWeek(weekStart)))
    .filter((log) => log.exerciseId === exerciseId && log.date >= startDate && log.date <= endDate);
}
