import { findBest, sortByScore } from '@/engines/builder/ranking';
import type { Area, Exercise } from '@/types/catalog';

import type { PlanContext } from './planContext';
import { getSetSeconds, getTotalSeconds, listExercises, type Slot } from './slots';
import {
  dropUnbalancedFlexion,
  getMaxSeconds,
  isMain,
  isSpineBalanced,
  keepsCoverage,
  MAX_EXERCISE_COUNT,
} from './workoutRules';

const MIN_VARIED_MAIN_COUNT = 3;

export interface RankedSlot extends Slot {
  /** Main exercises are dropped in ascending order of this value. */
  priority: number;
}

export function isWithinLimits(slots: readonly Slot[], context: PlanContext): boolean {
  return (
    slots.length <= MAX_EXERCISE_COUNT &&
    getTotalSeconds(slots, context) <= getMaxSeconds(context.answers)
  );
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

/** Returns the removals that keep the spine rules, and coverage by the exercises that count. */
function listSafeRemovals(
  slots: readonly RankedSlot[],
  areas: readonly Area[],
  countsForCoverage: (exercise: Exercise) => boolean,
): RankedSlot[][] {
  const before = listExercises(slots).filter(countsForCoverage);
  return listRemovals(slots).filter(
    (remaining) =>
      isSpineBalanced(remaining) &&
      keepsCoverage(before, listExercises(remaining).filter(countsForCoverage), areas),
  );
}

function countSharedExercises(slots: readonly Slot[], other: readonly Slot[]): number {
  const exercises = listExercises(slots);
  return other.filter((slot) => exercises.includes(slot.exercise)).length;
}

/** Requires over half: the adjacent workouts are estimates, and exactly half leaves no margin. */
function sharesMajority(slots: readonly Slot[], adjacentWorkouts: readonly Slot[][]): boolean {
  return adjacentWorkouts.every((other) => countSharedExercises(slots, other) * 2 > other.length);
}

function hasVariety(slots: readonly Slot[], adjacentWorkouts: readonly Slot[][]): boolean {
  return (
    listExercises(slots).filter(isMain).length >= MIN_VARIED_MAIN_COUNT &&
    adjacentWorkouts.every((other) => countSharedExercises(slots, other) < slots.length)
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
 * while other main exercises cover every area, then extra sets. An exercise outlasts the extra sets
 * when the workout needs it for variety, or to share half of each of `adjacentWorkouts`. The time
 * limit outranks coverage when the two conflict.
 */
export function fitWorkout(
  slots: RankedSlot[],
  adjacentWorkouts: readonly Slot[][],
  context: PlanContext,
): RankedSlot[] {
  if (isWithinLimits(slots, context)) {
    return slots;
  }
  const { areas } = context.answers;
  const removals = listSafeRemovals(slots, areas, isMain);
  const [firstRemoval] = removals;
  const prefersRemoval =
    firstRemoval !== undefined &&
    sharesMajority(firstRemoval, adjacentWorkouts) &&
    hasVariety(firstRemoval, adjacentWorkouts);
  const shortened =
    (prefersRemoval ? firstRemoval : dropExtraSet(slots, context)) ??
    removals.find((remaining) => sharesMajority(remaining, adjacentWorkouts)) ??
    firstRemoval ??
    listSafeRemovals(slots, areas, () => true)[0] ??
    listRemovals(slots)[0];
  return shortened === undefined
    ? slots
    : fitWorkout(dropUnbalancedFlexion(shortened), adjacentWorkouts, context);
}
