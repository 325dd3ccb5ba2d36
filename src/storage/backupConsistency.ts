import { catalog } from '@/catalog/catalog';
import { getWeekStart } from '@/engines/calendar/dates';
import { MAX_ACTIVE_CHALLENGE_COUNT } from '@/engines/challenges/enrollment';
import { hasEnoughFallbacks } from '@/engines/exercises/preferenceChanges';
import { CHALLENGE_DAY_COUNT } from '@/types/catalog';
import type { HistoryWeek } from '@/types/history';
import type { RecordSnapshot } from '@/types/records';
import type { Workout } from '@/types/workout';

function areUnique(values: readonly unknown[]): boolean {
  return new Set(values).size === values.length;
}

function isPlanConsistent({ profile, plan }: RecordSnapshot): boolean {
  return (
    plan.startDate < plan.estimatedGoalDate &&
    areUnique(profile.areas) &&
    areUnique(plan.weekDays) &&
    areUnique(plan.nextWorkout.exercises.map((item) => item.exerciseId))
  );
}

function isWorkoutConsistent({ exercises, finishedExerciseIds }: Workout): boolean {
  const exerciseIds = exercises.map((item) => item.exerciseId);
  return (
    areUnique(exerciseIds) &&
    areUnique(finishedExerciseIds) &&
    finishedExerciseIds.every((exerciseId) => exerciseIds.includes(exerciseId))
  );
}

function isWeekConsistent({ weekStart, workouts, ticks }: HistoryWeek): boolean {
  const dates = new Set([weekStart, ...[...workouts, ...ticks].map((entry) => entry.date)]);
  return (
    [...dates].every((date) => getWeekStart(date) === weekStart) &&
    workouts.every(isWorkoutConsistent)
  );
}

function isHistoryConsistent({ weeks }: RecordSnapshot): boolean {
  const workouts = weeks.flatMap((week) => week.workouts);
  const ticks = weeks.flatMap((week) => week.ticks);
  return (
    weeks.every(isWeekConsistent) &&
    areUnique(weeks.map((week) => week.weekStart)) &&
    areUnique(workouts.map((workout) => workout.id)) &&
    areUnique(ticks.map((tick) => `${tick.dayNumber}/${tick.enrollmentId}`))
  );
}

/** Ticks are not compared with those in the weeks: a phone may have lost an unreadable week. */
function areEnrollmentsConsistent({ activeEnrollments, pastEnrollments }: RecordSnapshot): boolean {
  const enrollments = [...activeEnrollments, ...pastEnrollments];
  return (
    activeEnrollments.length <= MAX_ACTIVE_CHALLENGE_COUNT &&
    areUnique(activeEnrollments.map((enrollment) => enrollment.challengeId)) &&
    activeEnrollments.every(({ status }) => status === 'active') &&
    pastEnrollments.every(({ status }) => status !== 'active') &&
    areUnique(enrollments.map((enrollment) => enrollment.id)) &&
    enrollments.every(
      ({ ticks, status }) =>
        areUnique(ticks.map((tick) => tick.dayNumber)) &&
        (status === 'completed') === (ticks.length === CHALLENGE_DAY_COUNT),
    )
  );
}

/** Checks the invariants that the app relies on and that span several values of `snapshot`. */
export function isSnapshotConsistent(snapshot: RecordSnapshot): boolean {
  return (
    isPlanConsistent(snapshot) &&
    hasEnoughFallbacks(snapshot.preferences.hiddenExerciseIds, catalog) &&
    isHistoryConsistent(snapshot) &&
    areEnrollmentsConsistent(snapshot)
  );
}
