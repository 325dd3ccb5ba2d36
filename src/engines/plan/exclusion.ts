import { CAUTIONS, type Catalog, type Caution, type Exercise } from '@/types/catalog';
import type { ExercisePreferences } from '@/types/plan';

import { isAllowed, isHidden, resolveExercise } from './exercisePool';

/** Which of the user's choices keep an exercise out of her workouts. */
export interface Exclusion {
  /** True when she hid it, swapped it permanently or accepted an offer to replace it. */
  isRestorable: boolean;
  replacement?: Exercise;
  /** The chosen cautions that the exercise has. */
  cautions: Caution[];
}

export function getExclusion(
  exercise: Exercise,
  preferences: ExercisePreferences,
  catalog: Catalog,
): Exclusion {
  const resolved = resolveExercise(exercise, { preferences, catalog });
  const replacement = resolved === exercise ? undefined : resolved;
  return {
    isRestorable: isHidden(exercise, preferences) || replacement !== undefined,
    replacement,
    cautions: CAUTIONS.filter(
      (caution) => exercise.cautions.includes(caution) && preferences.cautions.includes(caution),
    ),
  };
}

/** Returns the exercises that `restoreExercise` brings back, in alphabetical order. */
export function listRestorableExercises(
  preferences: ExercisePreferences,
  catalog: Catalog,
): Exercise[] {
  return catalog.exercises
    .filter((exercise) => getExclusion(exercise, preferences, catalog).isRestorable)
    .sort((first, second) => first.name.localeCompare(second.name, 'en'));
}

export function countAllowedExercises(preferences: ExercisePreferences, catalog: Catalog): number {
  return catalog.exercises.filter((exercise) => isAllowed(exercise, preferences)).length;
}
