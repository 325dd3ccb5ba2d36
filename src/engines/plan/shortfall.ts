import type { Area, Challenge, Exercise } from '@/types/catalog';
import type { Plan } from '@/types/plan';
import type { WorkoutExercise } from '@/types/workout';

import { listDaySlots } from './challengeWorkout';
import { isCautioned, isHidden, isWithinLevel } from './exercisePool';
import type { PlanContext } from './planContext';
import { getPlanSlots } from './planWorkout';
import { getTotalSeconds, listExercises, type Slot, toSlots } from './slots';
import {
  getMinSeconds,
  hasAnyArea,
  isMain,
  listUncoveredAreas,
  MAX_SET_COUNT,
} from './workoutRules';

type ExclusionReason = 'cautions' | 'hiddenExercises' | 'cautionsAndHiddenExercises';

export type ShortfallReason =
  | ExclusionReason
  /** The amounts have grown, and an exercise or a set was dropped to stay within the time. */
  | 'higherAmounts'
  /** The exercises take less time than those that the plan was generated with. */
  | 'lowerAmounts';

export interface Shortfall {
  reason: ShortfallReason;
  /** True for a plan workout under 85% of the session length, or a challenge day with a vacancy. */
  isShorter: boolean;
  /** The chosen areas that no exercise of the workout covers. */
  uncoveredAreas: Area[];
}

function listAreaExercises(areas: readonly Area[], context: PlanContext): Exercise[] {
  return context.catalog.exercises.filter(
    (exercise) => hasAnyArea(exercise, areas) && isWithinLevel(exercise, context),
  );
}

function getExclusionReason(
  exercises: readonly Exercise[],
  { preferences }: PlanContext,
): ExclusionReason | undefined {
  const hasHidden = exercises.some((exercise) => isHidden(exercise, preferences));
  if (exercises.some((exercise) => isCautioned(exercise, preferences))) {
    return hasHidden ? 'cautionsAndHiddenExercises' : 'cautions';
  }
  return hasHidden ? 'hiddenExercises' : undefined;
}

/** Returns true when the sets cannot fill more time, or a slot of the stored workout is vacant. */
function lacksExercises(slots: readonly Slot[], plan: Plan): boolean {
  const storedWorkout = plan.rotation[plan.completedWorkoutCount % plan.rotation.length] ?? [];
  return (
    slots.length < storedWorkout.length ||
    slots.every((slot) => !isMain(slot.exercise) || slot.sets === MAX_SET_COUNT)
  );
}

/**
 * Returns why the plan's next workout is shorter than planned or misses a chosen area, or undefined
 * when it does neither. Day swaps are disregarded: their effect is the user's own choice.
 */
export function getShortfall(plan: Plan, context: PlanContext): Shortfall | undefined {
  const { unfitted, fitted } = getPlanSlots(plan, context);
  const isShorter = getTotalSeconds(fitted, context) < getMinSeconds(context.answers);
  const uncoveredAreas = listUncoveredAreas(listExercises(fitted), context.answers.areas);
  if (!isShorter && uncoveredAreas.length === 0) {
    return undefined;
  }

  const excludedAreas = listUncoveredAreas(listExercises(unfitted), context.answers.areas);
  const wasShortened = getTotalSeconds(fitted, context) < getTotalSeconds(unfitted, context);
  const isPoolLimited = !wasShortened && lacksExercises(unfitted, plan);
  const limitedAreas = isPoolLimited ? context.answers.areas : excludedAreas;
  const reason =
    getExclusionReason(listAreaExercises(limitedAreas, context), context) ??
    (wasShortened ? 'higherAmounts' : 'lowerAmounts');
  return { reason, isShorter, uncoveredAreas };
}

/** Returns why `workout`, a day of `challenge`, has fewer exercises than listed or misses its area. */
export function getChallengeShortfall(
  challenge: Challenge,
  dayNumber: number,
  workout: readonly WorkoutExercise[],
  context: PlanContext,
): Shortfall | undefined {
  const listed = listExercises(listDaySlots(challenge, dayNumber, context));
  const reason = getExclusionReason(listed, context);
  const isShorter = workout.length < listed.length;
  const uncoveredAreas = listUncoveredAreas(listExercises(toSlots(workout, context)), [
    challenge.area,
  ]);
  return reason && (isShorter || uncoveredAreas.length > 0)
    ? { reason, isShorter, uncoveredAreas }
    : undefined;
}
