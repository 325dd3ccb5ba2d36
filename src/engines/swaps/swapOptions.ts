import {
  createItem,
  getTotalSeconds,
  listExercises,
  toItems,
  toWorkoutExercise,
  type Item,
} from '@/engines/builder/items';
import { getMaxMainSetCount } from '@/engines/builder/limits';
import { countPositionChanges, orderItems } from '@/engines/builder/order';
import { isSpineBalanced } from '@/engines/builder/spineBalance';
import { hasAnyArea, listUncoveredAreas } from '@/engines/exercises/traits';
import { findPreviousStep, isAvailable, isPlayable } from '@/engines/training/steps';
import { isAwaitingIntroduction, type User } from '@/engines/training/user';
import type { Area, Exercise } from '@/types/catalog';
import type { WorkoutExercise } from '@/types/workout';

import { listServedAreas, sortBySimilarity } from './substitution';

const MAX_POSITION_CHANGE_COUNT = 5;

/** A workout with what it was built for. */
export interface SwappableWorkout {
  exercises: readonly WorkoutExercise[];
  areas: readonly Area[];
  minutes: number;
}

/** A rule that `before` breaks already, as a long challenge day can, must only get no worse. */
function keepsRules(before: Item[], after: Item[], { areas, minutes }: SwappableWorkout): boolean {
  const uncoveredAreas = listUncoveredAreas(listExercises(before), areas);
  return (
    getTotalSeconds(after) <= Math.max(minutes * 60, getTotalSeconds(before)) &&
    countPositionChanges(after) <=
      Math.max(MAX_POSITION_CHANGE_COUNT, countPositionChanges(before)) &&
    (isSpineBalanced(after) || !isSpineBalanced(before)) &&
    listUncoveredAreas(listExercises(after), areas).every((area) => uncoveredAreas.includes(area))
  );
}

/**
 * Returns `workout` with `replacement` in place of `exerciseId`, with as many of its sets as fit.
 * Returns undefined when that would break the rules for time, coverage, positions or the spine.
 */
export function replaceExercise(
  workout: SwappableWorkout,
  exerciseId: string,
  replacement: Exercise,
  user: User,
): WorkoutExercise[] | undefined {
  const items = toItems(workout.exercises, user);
  const original = items.find((item) => item.exercise.id === exerciseId);
  if (original === undefined || listExercises(items).includes(replacement)) return undefined;

  const maxSetCount = Math.min(original.sets, getMaxMainSetCount(replacement, user));
  for (let sets = maxSetCount; sets >= 1; sets -= 1) {
    const added = createItem(replacement, sets, user);
    const replaced = orderItems(items.map((item) => (item === original ? added : item)));
    if (keepsRules(items, replaced, workout)) return replaced.map(toWorkoutExercise);
  }
  return undefined;
}

/** Returns true for the step after `original` once she has unlocked it, announced or not. */
function isUnlockedNextStep(candidate: Exercise, original: Exercise, user: User): boolean {
  return (
    findPreviousStep(candidate, user) === original &&
    isPlayable(candidate, user) &&
    !isAwaitingIntroduction(candidate, user)
  );
}

/** Returns what can replace `original` in `workout`, most similar first, with amounts and sets. */
export function listReplacements(
  workout: SwappableWorkout,
  original: Exercise,
  user: User,
): WorkoutExercise[] {
  const servedAreas = listServedAreas(original, workout.areas);
  const candidates = user.catalog.exercises.filter(
    (candidate) =>
      candidate.role === original.role &&
      hasAnyArea(candidate, servedAreas) &&
      (isAvailable(candidate, user) || isUnlockedNextStep(candidate, original, user)),
  );
  return sortBySimilarity(candidates, original).flatMap(
    (candidate) =>
      replaceExercise(workout, original.id, candidate, user)?.find(
        (item) => item.exerciseId === candidate.id,
      ) ?? [],
  );
}
