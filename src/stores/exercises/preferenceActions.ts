import { catalog } from '@/catalog/catalog';
import { regenerateRotation } from '@/engines/plan/createPlan';
import * as preferenceChanges from '@/engines/plan/preferenceChanges';
import { applySwap, type Swap } from '@/engines/plan/swap';
import { getPlanContext, hasPlan, requirePlan } from '@/stores/plan/planSelectors';
import type { Runtime } from '@/stores/runtime';
import { getWeekWithoutUnplayedWorkouts } from '@/stores/workout/workoutActions';
import { CAUTIONS, type Caution } from '@/types/catalog';
import type { ExercisePreferences } from '@/types/plan';

/** Saves `preferences` with a rotation that is chosen for them. Onboarding has no plan yet. */
function saveWithNewRotation(runtime: Runtime, preferences: ExercisePreferences): void {
  const records = { ...runtime.records.getState(), preferences };
  if (!hasPlan(records)) return runtime.records.save({ preferences });
  runtime.records.save({
    preferences,
    plan: regenerateRotation(records.plan, getPlanContext(records)),
    weeks: [getWeekWithoutUnplayedWorkouts(runtime)],
  });
}

export function setCaution(runtime: Runtime, caution: Caution, isChosen: boolean): void {
  const { preferences } = runtime.records.getState();
  const cautions = CAUTIONS.filter((other) =>
    other === caution ? isChosen : preferences.cautions.includes(other),
  );
  saveWithNewRotation(runtime, { ...preferences, cautions });
}

/** Changes nothing when `canHideExercise` is false. */
export function hideExercise(runtime: Runtime, exerciseId: string): void {
  const { preferences } = runtime.records.getState();
  const result = preferenceChanges.hideExercise(preferences, exerciseId, catalog);
  if (result.status === 'hidden') saveWithNewRotation(runtime, result.preferences);
}

export function restoreExercises(runtime: Runtime, exerciseIds: readonly string[]): void {
  const { preferences } = runtime.records.getState();
  saveWithNewRotation(runtime, exerciseIds.reduce(preferenceChanges.restoreExercise, preferences));
}

/** Keeps the rotation: the replacement takes the exercise's slots when a workout is built. */
export function swapExercise(runtime: Runtime, swap: Swap): void {
  const records = requirePlan(runtime.records.getState());
  const today = runtime.services.clock.getToday();
  const changes = applySwap(swap, today, records.plan, getPlanContext(records));
  if (changes) runtime.records.save(changes);
}
