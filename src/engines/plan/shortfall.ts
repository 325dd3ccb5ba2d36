import type { Area } from '@/types/catalog';
import type { Plan } from '@/types/plan';

import { isCautioned, isHidden, isWithinLevel } from './exercisePool';
import type { PlanContext } from './planContext';
import { getPlanSlots } from './planWorkout';
import { getTotalSeconds, listExercises, type Slot } from './slots';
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
  /** True when the workout lasts less than 85% of the session length. */
  isShorter: boolean;
  /** The chosen areas that no exercise of the workout covers. */
  uncoveredAreas: Area[];
}

function getExclusionReason(areas: Area[], context: PlanContext): ExclusionReason | undefined {
  const { catalog, preferences } = context;
  const exercises = catalog.exercises.filter(
    (exercise) => hasAnyArea(exercise, areas) && isWithinLevel(exercise, context),
  );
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
  const reason =
    getExclusionReason(isPoolLimited ? context.answers.areas : excludedAreas, context) ??
    (wasShortened ? 'higherAmounts' : 'lowerAmounts');
  return { reason, isShorter, uncoveredAreas };
}
