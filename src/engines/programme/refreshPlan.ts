import { isExcluded } from '@/engines/training/steps';
import { isAllowed, isKnown, type User } from '@/engines/training/user';
import type { Plan } from '@/types/plan';

import { getPlanUser, planNextWorkout } from './planNextWorkout';
import { findTarget, selectInitialTarget, selectTarget } from './target';

export interface PlanState {
  plan: Plan;
  user: User;
}

function listInputs({ plan, user }: PlanState): unknown[] {
  const { training, preferences, pace, answers } = user;
  return [plan.completedWorkoutCount, training, preferences, pace, answers.sessionMinutes];
}

function getExclusionKey({ preferences }: User): string {
  return [...preferences.cautions, ...preferences.hiddenExerciseIds].join();
}

/**
 * The programme's initial target returns when its exclusion ends. Otherwise, a target that she has
 * learned stays for as long as it is allowed.
 */
function reselectTarget(before: PlanState, { plan, user }: PlanState): Plan {
  const initialTarget = selectInitialTarget(plan, user);
  if (initialTarget && !isAllowed(initialTarget, before.user.preferences)) {
    return { ...plan, targetExerciseId: initialTarget.id };
  }

  const target = findTarget(plan, user.catalog);
  if (target && isAllowed(target, user.preferences) && isKnown(target, user)) return plan;
  return { ...plan, targetExerciseId: selectTarget(plan.startDifficulty, user)?.id };
}

function canPlayNextWorkout({ plan, user }: PlanState): boolean {
  return plan.nextWorkout.exercises.every(({ exerciseId }) => {
    const exercise = user.catalog.findExercise(exerciseId);
    return exercise !== undefined && !isExcluded(exercise, getPlanUser(plan, user));
  });
}

/**
 * Returns `after.plan` with the target and the next workout that `after.user` calls for. A workout
 * that the same change brings, by a swap or a new plan, stays unless it has an excluded exercise.
 */
export function refreshPlan(before: PlanState, after: PlanState): Plan {
  const hasNewExclusions = getExclusionKey(before.user) !== getExclusionKey(after.user);
  const plan = hasNewExclusions ? reselectTarget(before, after) : after.plan;

  const previousInputs = listInputs(before);
  const hasNewInputs = listInputs(after).some((input, index) => input !== previousInputs[index]);
  const hasNewWorkout = plan.nextWorkout !== before.plan.nextWorkout;
  if ((hasNewWorkout || !hasNewInputs) && canPlayNextWorkout(after)) return plan;

  const isSameWorkout = plan.completedWorkoutCount === before.plan.completedWorkoutCount;
  const swappedIn = isSameWorkout ? plan.nextWorkout.swappedIn : [];
  return { ...plan, nextWorkout: planNextWorkout(plan, after.user, swappedIn) };
}
