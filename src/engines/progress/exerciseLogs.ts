import { listExerciseLogs } from '@/engines/workout/workout';
import type { History } from '@/types/history';
import type { ExerciseLog, Workout } from '@/types/workout';

function compareDates(first: Workout, second: Workout): number {
  if (first.date === second.date) return 0;
  return first.date < second.date ? -1 : 1;
}

/** Returns the logs of each exercise, oldest first, from one pass over all weeks. */
export function groupLogsByExercise(history: History): Map<string, ExerciseLog[]> {
  const logsByExerciseId = new Map<string, ExerciseLog[]>();
  for (const weekStart of history.listWeekStarts()) {
    // A week lists workouts as they were started, which is not by date after a clock set back.
    const workouts = [...history.getWeek(weekStart).workouts].sort(compareDates);
    for (const log of workouts.flatMap(listExerciseLogs)) {
      const logs = logsByExerciseId.get(log.exerciseId);
      if (logs) logs.push(log);
      else logsByExerciseId.set(log.exerciseId, [log]);
    }
  }
  return logsByExerciseId;
}
