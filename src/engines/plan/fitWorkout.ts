import type { Area, Exercise } from '@/types/catalog';

import type { PlanContext } from './planContext';
import { findBest, sortByScore } from './ranking';
import { getSetSeconds, getTotalSeconds, listExercises, type Slot } from './slots';
import {
  dropUnbalancedFlexion,
  getMaxSeconds,
  isMain,
  isSpineBalanced,
  keepsCoverage,
  MAX_EXERCISE_COUNT,
} from './workoutRules';

export interface RankedSlot extends Slot {
  /** Main exercises are dropped in ascending order of this value. */
  priority: number;
}

/** Returns `slots` without each main exercise in turn, lowest priority first. */
function listRemovals(slots: readonly RankedSlot[]): RankedSlot[][] {
  const mainSlots = slots.filter((slot) => isMain(slot.exercise));
  return mainSlots.length > 1
    ? sortByScore(mainSlots, (slot) => -slot.priority).map((removed) =>
        slots.filter((slot) => slot !== removed),
      )
    : [];
}

function dropRedundantExercise(
  slots: readonly RankedSlot[],
  areas: readonly Area[],
  countsForCoverage: (exercise: Exercise) => boolean,
): RankedSlot[] | undefined {
  const before = listExercises(slots).filter(countsForCoverage);
  return listRemovals(slots).find(
    (remaining) =>
      isSpineBalanced(remaining) &&
      keepsCoverage(before, listExercises(remaining).filter(countsForCoverage), areas),
  );
}

function dropExtraSet(
  slots: readonly RankedSlot[],
  context: PlanContext,
): RankedSlot[] | undefined {
  const maxSetCount = Math.max(...slots.map((slot) => slot.sets));
  const longest = findBest(
    slots.filter((slot) => slot.sets > 1 && slot.sets === maxSetCount),
    (slot) => getSetSeconds(slot.exercise, context),
  );
  return (
    longest && slots.map((slot) => (slot === longest ? { ...slot, sets: slot.sets - 1 } : slot))
  );
}

/**
 * Shortens a workout to the session length without lowering an amount. It drops main exercises
 * while other main exercises cover every area, then extra sets, then main exercises whose areas the
 * warm-up or cool-down covers. The time limit outranks coverage when the two conflict.
 */
export function fitWorkout(slots: RankedSlot[], context: PlanContext): RankedSlot[] {
  const isWithinTime = getTotalSeconds(slots, context) <= getMaxSeconds(context.answers);
  if (isWithinTime && slots.length <= MAX_EXERCISE_COUNT) {
    return slots;
  }
  const { areas } = context.answers;
  const shortened =
    dropRedundantExercise(slots, areas, isMain) ??
    dropExtraSet(slots, context) ??
    dropRedundantExercise(slots, areas, () => true) ??
    listRemovals(slots)[0];
  return shortened === undefined ? slots : fitWorkout(dropUnbalancedFlexion(shortened), context);
}
