import { sortByScore } from '@/engines/builder/ranking';
import type { CalendarDate } from '@/types/calendar';
import type { Area, Exercise } from '@/types/catalog';

import { isAllowed, isWithinLevel, resolveExercise } from './exercisePool';
import type { PlanContext } from './planContext';
import type { Slot } from './slots';
import { hasAnyArea, isLoadedFlexion } from './workoutRules';

/** Scores how well `candidate` stands in for `original`; a higher score is more similar. */
export function getSimilarity(original: Exercise, candidate: Exercise): number {
  return (
    (candidate.areas[0] === original.areas[0] ? 3 : 0) +
    candidate.areas.filter((area) => original.areas.includes(area)).length +
    (candidate.position === original.position ? 2 : 0) +
    (candidate.spine === original.spine ? 1 : 0) -
    Math.abs(candidate.difficulty - original.difficulty)
  );
}

/** Returns the areas for which `exercise` is in a workout that targets `workoutAreas`. */
export function listServedAreas(exercise: Exercise, workoutAreas: readonly Area[]): Area[] {
  const servedAreas = exercise.areas.filter((area) => workoutAreas.includes(area));
  return servedAreas.length > 0 ? servedAreas : exercise.areas;
}

/** Returns the first of `candidates` that, after its replacements, can join `usedExercises`. */
export function findUsableExercise(
  candidates: readonly Exercise[],
  usedExercises: readonly Exercise[],
  context: PlanContext,
): Exercise | undefined {
  return candidates
    .filter((candidate) => isWithinLevel(candidate, context) && !isLoadedFlexion(candidate))
    .flatMap((candidate) => resolveExercise(candidate, context) ?? [])
    .find((candidate) => !usedExercises.includes(candidate));
}

function findSubstitute(
  original: Exercise,
  usedExercises: readonly Exercise[],
  workoutAreas: readonly Area[],
  context: PlanContext,
): Exercise | undefined {
  const servedAreas = listServedAreas(original, workoutAreas);
  // Any warm-up or cool-down is better than none; a main exercise has to work the same area.
  const candidates = sortByScore(
    context.catalog.exercises.filter((candidate) => candidate.role === original.role),
    (candidate) => getSimilarity(original, candidate),
  );
  const sameArea = candidates.filter((candidate) => hasAnyArea(candidate, servedAreas));
  const fallbacks = original.role === 'main' ? [] : candidates;
  return findUsableExercise([...sameArea, ...fallbacks], usedExercises, context);
}

/**
 * Applies the permanent replacements. A slot whose exercise is excluded, or is already in an
 * earlier slot, gets the most similar unused exercise, and is dropped when there is none.
 */
export function applyPreferences<Item extends Slot>(
  slots: readonly Item[],
  workoutAreas: readonly Area[],
  context: PlanContext,
): Item[] {
  const resolved = slots.map((slot) => resolveExercise(slot.exercise, context));
  const used = resolved.filter((exercise) => exercise !== undefined);

  return slots.flatMap((slot, index) => {
    const replacement = resolved[index];
    if (replacement !== undefined && resolved.indexOf(replacement) === index) {
      return [{ ...slot, exercise: replacement }];
    }
    const substitute = findSubstitute(slot.exercise, used, workoutAreas, context);
    if (substitute === undefined) {
      return [];
    }
    used.push(substitute);
    return [{ ...slot, exercise: substitute }];
  });
}

/** Reverts one swap at a time, since the exercise that returns can itself be a duplicate. */
function revertDuplicateSwaps<Item extends Slot>(swapped: Item[], slots: readonly Item[]): Item[] {
  const duplicateIndex = swapped.findIndex(
    (slot, index) =>
      slot !== slots[index] &&
      swapped.some((other) => other !== slot && other.exercise === slot.exercise),
  );
  const original = slots[duplicateIndex];
  if (original === undefined) {
    return swapped;
  }
  const reverted = swapped.map((slot, index) => (index === duplicateIndex ? original : slot));
  return revertDuplicateSwaps(reverted, slots);
}

/** Applies the swaps of `date`, except those whose target is excluded or would appear twice. */
export function applyDaySwaps<Item extends Slot>(
  slots: readonly Item[],
  date: CalendarDate,
  { preferences, catalog }: PlanContext,
): Item[] {
  const swaps = preferences.daySwaps?.date === date ? preferences.daySwaps.replacements : {};
  const swapped = slots.map((slot) => {
    const targetId = swaps[slot.exercise.id];
    const target = targetId === undefined ? undefined : catalog.findExercise(targetId);
    return target && isAllowed(target, preferences) ? { ...slot, exercise: target } : slot;
  });
  return revertDuplicateSwaps(swapped, slots);
}
