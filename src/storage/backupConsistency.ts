import { catalog } from '@/catalog/catalog';
import { hasEnoughFallbacks } from '@/engines/exercises/preferenceChanges';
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

/** Checks the invariants that the app relies on and that span several values of `snapshot`. */
export function isSnapshotConsistent(snapshot: RecordSnapshot): boolean {
  return (
    isPlanConsistent(snapshot) &&
    hasEnoughFallbacks(snapshot.preferences.hiddenExerciseIds, catalog) &&
    snapshot.weeks.every((week) => week.workouts.every(isWorkoutConsistent))
  );
}
