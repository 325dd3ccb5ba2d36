import { isSameSource, isWorkoutOpen } from '@/engines/workout/workout';
import type { RecordsState } from '@/stores/records/recordsStore';
import type { CalendarDate } from '@/types/calendar';
import type { Workout, WorkoutSource } from '@/types/workout';

type HistoryRecords = Pick<RecordsState, 'history' | 'summary'>;

export function listOpenWorkouts({ history, summary }: HistoryRecords): Workout[] {
  return summary.openWeekStarts.flatMap((weekStart) =>
    history.getWeek(weekStart).workouts.filter(isWorkoutOpen),
  );
}

export function findOpenWorkout(records: HistoryRecords, workoutId: string): Workout | undefined {
  return listOpenWorkouts(records).find((workout) => workout.id === workoutId);
}

export function findResumableWorkout(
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

export function findWorkoutToRate(records: HistoryRecords): Workout | undefined {
  return listOpenWorkouts(records).findLast((workout) => workout.isRatingPending);
}
