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

function listResumableWorkouts(records: HistoryRecords, today: CalendarDate): Workout[] {
  return listOpenWorkouts(records).filter(
    (workout) => workout.status === 'inProgress' && workout.date === today,
  );
}

export function findResumableWorkout(
  records: HistoryRecords,
  source: WorkoutSource,
  today: CalendarDate,
): Workout | undefined {
  return listResumableWorkouts(records, today).find((workout) =>
    isSameSource(workout.source, source),
  );
}

/** Leaves out the workouts of challenges that are no longer active. */
export function listResumableChallengeWorkouts(
  records: RecordsState,
  today: CalendarDate,
): Workout[] {
  return listResumableWorkouts(records, today).filter(
    ({ source }) =>
      source.kind === 'challenge' &&
      records.activeEnrollments.some(({ id }) => id === source.enrollmentId),
  );
}

export function findWorkoutToRate(records: HistoryRecords): Workout | undefined {
  return listOpenWorkouts(records).findLast((workout) => workout.isRatingPending);
}
