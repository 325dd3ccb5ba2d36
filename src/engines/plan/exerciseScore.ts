import type { Area, Exercise } from '@/types/catalog';
import type { Level } from '@/types/profile';

import { isReplacement } from './exercisePool';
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

function countSimilarExercises(exercise: Exercise, selected: readonly Exercise[]): number {
  return selected.filter(
    (other) =>
      other.position === exercise.position &&
      other.spine === exercise.spine &&
      other.areas[0] === exercise.areas[0],
  ).length;
}

/** Returns true for two levels of one movement, such as a plank and a plank on the knees. */
function isSameMovement(first: Exercise, second: Exercise): boolean {
  return (
    first.position === second.position &&
    (first.harderExerciseId === second.id || second.harderExerciseId === first.id)
  );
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
  const positions = new Set(selected.map((exercise) => exercise.position));
  const needsExtension = !selected.some(isExtension);
  const needsFlexion = context.answers.goal === 'belly' && !selected.some(isLoadedFlexion);
  const preferredDifficulty = PREFERRED_DIFFICULTY[context.answers.level];

  return (exercise) => {
    const addsExtraPosition =
      positions.size >= PREFERRED_POSITION_COUNT && !positions.has(exercise.position);
    const areaValue = exercise.areas.reduce(
      (sum, area) => sum + getAreaShare(exercise, area) * (areaValues.get(area) ?? 0),
      0,
    );
    return (
      areaValue +
      (isReplacement(exercise, context.preferences) ? REPLACEMENT_BONUS : 0) +
      (needsExtension && isExtension(exercise) ? FIRST_EXTENSION_BONUS : 0) +
      (needsFlexion && isLoadedFlexion(exercise) ? FIRST_FLEXION_BONUS : 0) -
      (addsExtraPosition ? EXTRA_POSITION_PENALTY : 0) -
      (selected.some((other) => isSameMovement(exercise, other)) ? SAME_MOVEMENT_PENALTY : 0) -
      Math.abs(exercise.difficulty - preferredDifficulty) * DIFFICULTY_PENALTY -
      countSimilarExercises(exercise, selected) * SIMILARITY_PENALTY
    );
  };
}
