import type { CalendarDate } from '@/types/calendar';
import type { HistoryRecords } from '@/types/history';
import type { Workout, WorkoutSource } from '@/types/workout';

import { isResumable, isSameSource, isWorkoutOpen } from './workout';

export function listOpenWorkouts({ history, summary }: HistoryRecords): Workout[] {
  return summary.openWeekStarts.flatMap((weekStart) =>
    history.getWeek(weekStart).workouts.filter(isWorkoutOpen),
  );
}

export function findOpenWorkout(records: HistoryRecords, workoutId: string): Workout | undefined {
  return listOpenWorkouts(records).find((workout) => workout.id === workoutId);
}

/** Returns today's workout in progress for `source`, also when none of its sets is finished. */
export function findStartedWorkout(
  records: HistoryRecords,
  source: WorkoutSource,
  today: CalendarDate,
): Workout | undefined {
  return listOpenWorkouts(records).find(
    (workout) =>
      workout.status === 'inProgress' &&
      workout.date === today &&
      isSameSource(workout.source, source),
  );
}

export function findResumableWorkout(
  records: HistoryRecords,
  source: WorkoutSource,
  today: CalendarDate,
): Workout | undefined {
  const workout = findStartedWorkout(records, source, today);
  return workout && isResumable(workout) ? workout : undefined;
}

/** Returns today's part-done workouts other than the plan's, which Home's hero shows. */
export function listResumableExtraWorkouts(
  records: HistoryRecords,
  today: CalendarDate,
): Workout[] {
  return listOpenWorkouts(records).filter(
    (workout) => isResumable(workout) && workout.date === today && workout.source.kind !== 'plan',
  );
}

export function findWorkoutToRate(records: HistoryRecords): Workout | undefined {
  return listOpenWorkouts(records).findLast((workout) => workout.isRatingPending);
}
