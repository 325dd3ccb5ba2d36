import type { Area, BodyPosition, Exercise } from '@/types/catalog';
import type { Level } from '@/types/profile';

import type { PlanContext } from './planContext';
import { isExtension, isLoadedFlexion } from './workoutRules';

// A score of 1 is the value of the first exercise for a chosen area; the other terms scale to that.
const GOAL_AREA_WEIGHT = 2;
const UNCHOSEN_GOAL_AREA_WEIGHT = 0.5;
const SECONDARY_AREA_SHARE = 0.3;
const REPLACEMENT_BONUS = 3;
const FIRST_EXTENSION_BONUS = 0.3;
const FIRST_FLEXION_BONUS = 0.25;
const DIFFICULTY_PENALTY = 0.2;
const SIMILARITY_PENALTY = 0.12;
const SAME_MOVEMENT_PENALTY = 0.4;
const EXTRA_POSITION_PENALTY = 0.35;

const PREFERRED_DIFFICULTY: Record<Level, number> = { new: 1.2, returning: 3 };
const PREFERRED_POSITION_COUNT = 3;

/** An exercise lists the area that it works most first. */
function getAreaShare(exercise: Exercise, area: Area): number {
  const areaIndex = exercise.areas.indexOf(area);
  if (areaIndex === -1) {
    return 0;
  }
  return areaIndex === 0 ? 1 : SECONDARY_AREA_SHARE;
}

function getAreaWeight(area: Area, { answers }: PlanContext): number {
  if (answers.areas.includes(area)) {
    return area === answers.goal ? GOAL_AREA_WEIGHT : 1;
  }
  return area === answers.goal ? UNCHOSEN_GOAL_AREA_WEIGHT : 0;
}

/** `other` is an exercise in the same position as `exercise`. */
function getOverlapPenalty(exercise: Exercise, other: Exercise): number {
  const isSimilar = other.spine === exercise.spine && other.areas[0] === exercise.areas[0];
  // Two levels of one movement, such as a plank and a plank on the knees.
  const isSameMovement =
    exercise.harderExerciseId === other.id || other.harderExerciseId === exercise.id;
  return (isSimilar ? SIMILARITY_PENALTY : 0) + (isSameMovement ? SAME_MOVEMENT_PENALTY : 0);
}

/**
 * Returns a function that scores an exercise as the next addition to `selected`. An area is worth
 * less with each exercise that already works it, so the areas share the workout by their weights.
 */
export function createScorer(
  selected: readonly Exercise[],
  context: PlanContext,
): (exercise: Exercise) => number {
  const areaValues = new Map<Area, number>();
  for (const area of [...context.answers.areas, context.answers.goal]) {
    const load = selected.reduce((sum, exercise) => sum + getAreaShare(exercise, area), 0);
    areaValues.set(area, getAreaWeight(area, context) / (1 + load));
  }
  const selectedByPosition = new Map<BodyPosition, Exercise[]>();
  for (const exercise of selected) {
    selectedByPosition.set(exercise.position, [
      ...(selectedByPosition.get(exercise.position) ?? []),
      exercise,
    ]);
  }
  const replacementIds = new Set(Object.values(context.preferences.replacements));
  const needsExtension = !selected.some(isExtension);
  const needsFlexion = context.answers.goal === 'belly' && !selected.some(isLoadedFlexion);
  const preferredDifficulty = PREFERRED_DIFFICULTY[context.answers.level];

  return (exercise) => {
    const samePosition = selectedByPosition.get(exercise.position) ?? [];
    const addsExtraPosition =
      selectedByPosition.size >= PREFERRED_POSITION_COUNT && samePosition.length === 0;
    const areaValue = exercise.areas.reduce(
      (sum, area) => sum + getAreaShare(exercise, area) * (areaValues.get(area) ?? 0),
      0,
    );
    return (
      areaValue +
      (replacementIds.has(exercise.id) ? REPLACEMENT_BONUS : 0) +
      (needsExtension && isExtension(exercise) ? FIRST_EXTENSION_BONUS : 0) +
      (needsFlexion && isLoadedFlexion(exercise) ? FIRST_FLEXION_BONUS : 0) -
      (addsExtraPosition ? EXTRA_POSITION_PENALTY : 0) -
      Math.abs(exercise.difficulty - preferredDifficulty) * DIFFICULTY_PENALTY -
      samePosition.reduce((sum, other) => sum + getOverlapPenalty(exercise, other), 0)
    );
  };
}
