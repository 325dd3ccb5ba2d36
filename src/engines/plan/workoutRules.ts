import type { Area, Exercise } from '@/types/catalog';
import type { PlanAnswers } from '@/types/profile';

import { listExercises, type Slot } from './slots';

export const MAX_EXERCISE_COUNT = 12;
export const MAX_SET_COUNT = 3;
export const MAX_FLEXION_RUN_LENGTH = 2;
const MIN_DURATION_PERCENT = 85;

export function getMaxSeconds(answers: PlanAnswers): number {
  return answers.sessionMinutes * 60;
}

/** Returns the duration that a workout of a new plan reaches unless too few exercises remain. */
export function getMinSeconds(answers: PlanAnswers): number {
  return (getMaxSeconds(answers) * MIN_DURATION_PERCENT) / 100;
}

export function isMain(exercise: Exercise): boolean {
  return exercise.role === 'main';
}

export function isLoadedFlexion(exercise: Exercise): boolean {
  return isMain(exercise) && exercise.spine === 'flexion';
}

export function isExtension(exercise: Exercise): boolean {
  return exercise.spine === 'extension';
}

export function hasAnyArea(exercise: Exercise, areas: readonly Area[]): boolean {
  return exercise.areas.some((area) => areas.includes(area));
}

export function listUncoveredAreas(exercises: readonly Exercise[], areas: readonly Area[]): Area[] {
  return areas.filter((area) => !exercises.some((exercise) => exercise.areas.includes(area)));
}

/** Returns true when `after` covers each of `areas` that `before` covers. */
export function keepsCoverage(
  before: readonly Exercise[],
  after: readonly Exercise[],
  areas: readonly Area[],
): boolean {
  const uncoveredAreas = listUncoveredAreas(after, areas);
  return !before.some((exercise) => hasAnyArea(exercise, uncoveredAreas));
}

/** Drops all loaded flexion when `slots` has no extension, and otherwise each third in a row. */
export function dropUnbalancedFlexion<Item extends Slot>(slots: readonly Item[]): Item[] {
  const maxRunLength = listExercises(slots).some(isExtension) ? MAX_FLEXION_RUN_LENGTH : 0;
  let runLength = 0;
  return slots.filter(({ exercise }) => {
    runLength = isLoadedFlexion(exercise) ? runLength + 1 : 0;
    return runLength <= maxRunLength;
  });
}

export function isSpineBalanced(slots: readonly Slot[]): boolean {
  return dropUnbalancedFlexion(slots).length === slots.length;
}
