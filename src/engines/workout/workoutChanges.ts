import { getTickChanges } from '@/engines/challenges/tickChanges';
import { addLearnedExercises, advancePlan } from '@/engines/programme/lifeCycle';
import { putWorkout } from '@/engines/progress/historyWeek';
import { putWeeklyTarget } from '@/engines/progress/weekStreak';
import { addRatingPoints } from '@/engines/training/rating';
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

/** A rating that was given while `workout` was in progress earns its points here. */
function getTrainingChanges({ training, lastRating }: Records, workout: Workout): RecordChanges {
  const recorded = recordWorkout(training, workout);
  if (workout.rating === undefined) return { training: recorded };
  return {
    training: { ...recorded, points: addRatingPoints(recorded.points, workout, workout.rating) },
    // `changeRating` starts from `previous`, which has to include the finished exercises' points.
    ...(lastRating?.workoutId === workout.id && {
      lastRating: { ...lastRating, previous: { ...lastRating.previous, points: recorded.points } },
    }),
  };
}

function getPlanChanges({ plan, training }: Records, workout: Workout): RecordChanges {
  const { source, status } = workout;
  if (source.kind !== 'plan' || source.planId !== plan?.id) return {};
  const updatePlan = status === 'completed' ? advancePlan : addLearnedExercises;
  return { plan: updatePlan(plan, workout, training) };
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
    ...getPlanChanges(records, workout),
    ...getChallengeChanges(records, workout, today),
  };
}
