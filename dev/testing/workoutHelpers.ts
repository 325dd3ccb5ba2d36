import { requirePlan } from '@/stores/plan/planSelectors';
import { endWorkout, finishExercises, startWorkout } from '@/stores/workout/workoutActions';
import { getPlanDraft } from '@/stores/workout/workoutDrafts';

export function getNextPlanDraft(runtime) {
  return getPlanDraft(requirePlan(runtime.records.getState()), runtime.services.clock.getToday());
}

/** Starts `draft` and finishes its first `finishedCount` exercises, without the player. */
export function playExercises(runtime, finishedCount, draft = getNextPlanDraft(runtime)) {
  const workout = startWorkout(runtime, draft);
  const exerciseIds = workout.exercises.slice(0, finishedCount).map((item) => item.exerciseId);
  finishExercises(runtime, workout.id, exerciseIds);
  return workout;
}

/** Plays `draft` to its end, which leaves its rating pending. */
export function completeWorkout(runtime, draft = getNextPlanDraft(runtime)) {
  const workout = playExercises(runtime, draft.exercises.length, draft);
  endWorkout(runtime, workout.id, 'trackEnded');
  return workout;
}
