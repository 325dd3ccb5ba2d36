import { createItem, listExercises, type Item } from '@/engines/builder/items';
import { getMaxMainSetCount } from '@/engines/builder/limits';
import { sortByScore } from '@/engines/builder/ranking';
import { hasAnyArea, isLoadedFlexion, isMain } from '@/engines/exercises/traits';
import { findPreviousStep, isExcluded, isSteppedBack } from '@/engines/training/steps';
import {
  findDaySwapId,
  isAwaitingIntroduction,
  isKnown,
  isWithinLevel,
  type User,
} from '@/engines/training/user';
import type { Area, Exercise } from '@/types/catalog';

const SAME_FIRST_AREA_SCORE = 3;
const SAME_POSITION_SCORE = 2;

/** Returns `candidates` by how well each stands in for `original`, best first. */
export function sortBySimilarity(candidates: readonly Exercise[], original: Exercise): Exercise[] {
  return sortByScore(
    candidates,
    (candidate) =>
      (candidate.areas[0] === original.areas[0] ? SAME_FIRST_AREA_SCORE : 0) +
      candidate.areas.filter((area) => original.areas.includes(area)).length +
      (candidate.position === original.position ? SAME_POSITION_SCORE : 0) +
      (candidate.spine === original.spine ? 1 : 0) -
      Math.abs(candidate.difficulty - original.difficulty),
  );
}

/** Returns the areas for which `exercise` is in a workout that targets `workoutAreas`. */
export function listServedAreas(exercise: Exercise, workoutAreas: readonly Area[]): Area[] {
  const servedAreas = exercise.areas.filter((area) => workoutAreas.includes(area));
  return servedAreas.length > 0 ? servedAreas : exercise.areas;
}

/** Returns the exercise that she chose in place of `exercise`, by a swap or a step back. */
function findChosenReplacement(exercise: Exercise, user: User): Exercise | undefined {
  const replacementId = findDaySwapId(exercise, user) ?? user.preferences.replacements[exercise.id];
  if (replacementId !== undefined) return user.catalog.findExercise(replacementId);
  return isSteppedBack(exercise, user) ? findPreviousStep(exercise, user) : undefined;
}

/** Follows her replacements from `exercise` to the first one that she can play, if any. */
export function resolveExercise(exercise: Exercise, user: User): Exercise | undefined {
  const visited: Exercise[] = [];
  let current: Exercise | undefined = exercise;
  // The membership test ends a cycle, which an imported backup file can contain.
  while (current !== undefined && !visited.includes(current)) {
    if (!isExcluded(current, user) && !isAwaitingIntroduction(current, user)) return current;
    visited.push(current);
    current = findChosenReplacement(current, user);
  }
  return undefined;
}

interface SubstitutionRules {
  areas: readonly Area[];
  isReplaced: (exercise: Exercise) => boolean;
  /** Admits an unknown exercise above her level when the original is as hard, as in a challenge. */
  keepsDifficulty: boolean;
}

/** Returns exercises that can stand in for `original` without an extension beside them, best first. */
function listSubstitutes(original: Exercise, rules: SubstitutionRules, user: User): Exercise[] {
  const isSuitable = (candidate: Exercise): boolean =>
    isWithinLevel(candidate, user) ||
    isKnown(candidate, user) ||
    (rules.keepsDifficulty && candidate.difficulty <= original.difficulty);
  const candidates = sortBySimilarity(
    user.catalog.exercises.filter(
      (candidate) =>
        candidate.role === original.role && !isLoadedFlexion(candidate) && isSuitable(candidate),
    ),
    original,
  );
  const servedAreas = listServedAreas(original, rules.areas);
  const sameArea = candidates.filter((candidate) => hasAnyArea(candidate, servedAreas));
  // Any warm-up or cool-down is better than none; a main exercise has to work the same area.
  const ranked = isMain(original) ? sameArea : [...sameArea, ...candidates];
  return ranked.flatMap((candidate) => resolveExercise(candidate, user) ?? []);
}

/** Returns as many sets of `substitute` as fit the time of `original`, and at least one. */
function createSubstituteItem(substitute: Exercise, original: Item, user: User): Item {
  const maxSetCount = Math.min(original.sets, getMaxMainSetCount(substitute, user));
  for (let sets = maxSetCount; sets > 1; sets -= 1) {
    const item = createItem(substitute, sets, user);
    if (item.seconds <= original.seconds) return item;
  }
  return createItem(substitute, 1, user);
}

/**
 * Replaces each of `items` for which `rules.isReplaced` holds with her chosen replacement, or else the
 * most similar exercise that the workout lacks, and drops it when there is none.
 */
export function substituteItems(
  items: readonly Item[],
  rules: SubstitutionRules,
  user: User,
): Item[] {
  const { isReplaced } = rules;
  const used = listExercises(items);
  // Her own choices are reserved first, so that no substitute takes one of them.
  const chosen = items.map(({ exercise }) => {
    const replacement = isReplaced(exercise) ? resolveExercise(exercise, user) : undefined;
    if (replacement === undefined || used.includes(replacement)) return undefined;
    used.push(replacement);
    return replacement;
  });

  return items.flatMap((item, index) => {
    if (!isReplaced(item.exercise)) return item;
    const substitute =
      chosen[index] ??
      listSubstitutes(item.exercise, rules, user).find((other) => !used.includes(other));
    if (substitute === undefined) return [];
    used.push(substitute);
    return createSubstituteItem(substitute, item, user);
  });
}
