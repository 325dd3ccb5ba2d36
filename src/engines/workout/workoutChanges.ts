import { getTickChanges } from '@/engines/challenges/tickChanges';
import { addLearnedExercises, advancePlan } from '@/engines/programme/lifeCycle';
import { putWorkout } from '@/engines/progress/historyWeek';
import { putWeeklyTarget } from '@/engines/progress/weekStreak';
import { recordWorkout } from '@/engines/training/recordWorkout';
import type { CalendarDate } from '@/types/calendar';
import type { HistoryWeek } from '@/types/history';
import type { LoadedRecords, RecordChanges, Records } from '@/types/records';
import type { Workout } from '@/types/workout';

export function getWeekWith({ history, plan }: LoadedRecords, workout: Workout): HistoryWeek {
  return putWeeklyTarget(putWorkout(history.getWeek(workout.date), workout), plan);
}

export function getWeekWithout({ history }: LoadedRecords, workout: Workout): HistoryWeek {
  const week = history.getWeek(workout.date);
  return { ...week, workouts: week.workouts.filter(({ id }) => id !== workout.id) };
}

function getTrainingChanges({ plan, training }: Records, workout: Workout): RecordChanges {
  const { source, status } = workout;
  const changes = { training: recordWorkout(training, workout) };
  if (source.kind !== 'plan' || source.planId !== plan?.id) return changes;
  const updatePlan = status === 'completed' ? advancePlan : addLearnedExercises;
  return { ...changes, plan: updatePlan(plan, workout, training) };
}

function getChallengeChanges(
  records: LoadedRecords,
  workout: Workout,
  today: CalendarDate,
): RecordChanges {
  const { source, date, status } = workout;
  if (source.kind !== 'challenge' || status !== 'completed') return {};
  const enrollment = records.activeEnrollments.find(({ id }) => id === source.enrollmentId);
  if (!enrollment) return {};
  const tick = { dayNumber: source.dayNumber, date };
  return getTickChanges(records.enrollments, {
    enrollment,
    tick,
    week: getWeekWith(records, workout),
    today,
  });
}

/** Returns what `workout` earns when it becomes completed or skipped, whatever its source. */
export function getEndChanges(
  records: LoadedRecords,
  workout: Workout,
  today: CalendarDate,
): RecordChanges {
  return {
    ...getTrainingChanges(records, workout),
    ...getChallengeChanges(records, workout, today),
  };
}
