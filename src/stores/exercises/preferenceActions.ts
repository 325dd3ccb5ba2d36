import { catalog } from '@/catalog/catalog';
import * as preferenceChanges from '@/engines/exercises/preferenceChanges';
import { getSwappedPreferences, swapInPlan, type Swap } from '@/engines/swaps/swap';
import { applyStepBack, findStepBack } from '@/engines/training/steps';
import { listOpenWorkouts } from '@/engines/workout/openWorkouts';
import { getUser, requirePlan } from '@/stores/plan/planSelectors';
import type { Runtime } from '@/stores/runtime';
import { applyExclusions } from '@/stores/workout/workoutActions';
import { CAUTIONS, type Caution } from '@/types/catalog';
import type { RecordChanges } from '@/types/records';

/** Saves `changes`, and takes what they exclude out of the workouts that are part-way through. */
function saveExclusions(runtime: Runtime, changes: RecordChanges): void {
  runtime.records.save(changes);
  for (const workout of listOpenWorkouts(runtime.records.getState())) {
    applyExclusions(runtime, workout);
  }
}

/** Works during onboarding too, before there is a plan. */
export function setCaution(runtime: Runtime, caution: Caution, isChosen: boolean): void {
  const { preferences } = runtime.records.getState();
  const cautions = CAUTIONS.filter((other) =>
    other === caution ? isChosen : preferences.cautions.includes(other),
  );
  saveExclusions(runtime, { preferences: { ...preferences, cautions } });
}

/** Changes nothing when `canRemoveExercise` is false. */
export function hideExercise(runtime: Runtime, exerciseId: string): void {
  const { preferences } = runtime.records.getState();
  if (!preferenceChanges.canRemoveExercise(preferences, exerciseId, catalog)) return;
  saveExclusions(runtime, { preferences: preferenceChanges.hideExercise(preferences, exerciseId) });
}

export function restoreExercises(runtime: Runtime, exerciseIds: readonly string[]): void {
  const { preferences } = runtime.records.getState();
  runtime.records.save({
    preferences: exerciseIds.reduce(preferenceChanges.restoreExercise, preferences),
  });
}

/** Changes nothing when `canRemoveExercise` is false. */
export function swapExercise(runtime: Runtime, swap: Swap): void {
  const records = requirePlan(runtime.records.getState());
  if (!preferenceChanges.canRemoveExercise(records.preferences, swap.exerciseId, catalog)) return;
  const user = getUser(records, runtime.services.clock.getToday());
  saveExclusions(runtime, {
    preferences: getSwappedPreferences(records.preferences, swap),
    plan: swapInPlan(records.plan, swap, user),
  });
}

/** Puts the previous step in place of an exercise, until that step has earned its points again. */
export function stepBack(runtime: Runtime, exerciseId: string): void {
  const records = requirePlan(runtime.records.getState());
  const user = getUser(records, runtime.services.clock.getToday());
  const exercise = catalog.getExercise(exerciseId);
  const previousStep = findStepBack(exercise, user);
  if (previousStep === undefined) return;
  saveExclusions(runtime, {
    training: applyStepBack(exercise, user),
    plan: swapInPlan(records.plan, { exerciseId, replacementId: previousStep.id }, user),
  });
}

/** Removes the swaps of any day but today, which also takes them out of the next workout. */
export function expireDaySwaps({ records, services }: Runtime): void {
  const { daySwaps, ...preferences } = records.getState().preferences;
  if (daySwaps && daySwaps.date !== services.clock.getToday()) records.save({ preferences });
}
