import { getPlanDraft } from '@/engines/workout/workoutDrafts';
import { changePlan } from '@/stores/plan/planActions';
import { requirePlan } from '@/stores/plan/planSelectors';
import { startWorkout } from '@/stores/workout/workoutActions';

import { createTestRuntime } from './testEnvironment';
import { endTrack, finishExercises } from '../scenarios/simulation';

export function getNextPlanDraft(runtime) {
  return getPlanDraft(requirePlan(runtime.records.getState()));
}

/** Starts `draft` and finishes its first `finishedCount` exercises, without the player. */
export function playExercises(runtime, finishedCount, draft = getNextPlanDraft(runtime)) {
  const workout = startWorkout(runtime, draft);
  finishExercises(runtime, workout, finishedCount);
  return workout;
}

/** Plays `draft` to its end, which leaves its rating pending. */
export function completeWorkout(runtime, draft = getNextPlanDraft(runtime)) {
  const workout = playExercises(runtime, draft.exercises.length, draft);
  endTrack(runtime, workout.id);
  return workout;
}

/** Returns a runtime whose plan for `answers` starts today. */
export function createPlanRuntime(answers) {
  const environment = createTestRuntime();
  changePlan(environment.runtime, answers);
  return environment;
}

export function listNextIds(runtime) {
  return getNextPlanDraft(runtime).exercises.map((item) => item.exerciseId);
}
