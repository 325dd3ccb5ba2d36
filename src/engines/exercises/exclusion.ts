import { findDaySwapId, isAllowed, isHidden, type User } from '@/engines/training/user';
import { CAUTIONS, type Caution, type Exercise } from '@/types/catalog';
import type { Catalog } from '@/types/catalogInterface';
import type { ExercisePreferences } from '@/types/plan';

/** Which of the user's choices keep an exercise out of her workouts. */
export interface Exclusion {
  /** How she took it out. `restoreExercise` undoes both. */
  removal?: 'hidden' | 'swappedForDay';
  /** The exercise that she chose in its place. */
  replacement?: Exercise;
  /** The chosen cautions that the exercise has. */
  cautions: Caution[];
}

export function getExclusion(
  exercise: Exercise,
  user: Pick<User, 'preferences' | 'catalog' | 'date'>,
): Exclusion {
  const { preferences, catalog } = user;
  const cautions = CAUTIONS.filter(
    (caution) => exercise.cautions.includes(caution) && preferences.cautions.includes(caution),
  );
  if (!isHidden(exercise, preferences)) {
    return { removal: findDaySwapId(exercise, user) ? 'swappedForDay' : undefined, cautions };
  }
  const chosen = catalog.findExercise(preferences.replacements[exercise.id] ?? '');
  const replacement = chosen && isAllowed(chosen, preferences) ? chosen : undefined;
  return { removal: 'hidden', replacement, cautions };
}

/** Returns the hidden exercises, those swapped for good included, in alphabetical order. */
export function listHiddenExercises(
  preferences: ExercisePreferences,
  catalog: Catalog,
): Exercise[] {
  return catalog.exercises
    .filter((exercise) => isHidden(exercise, preferences))
    .sort((first, second) => first.name.localeCompare(second.name, 'en'));
}

export function countAllowedExercises(preferences: ExercisePreferences, catalog: Catalog): number {
  return catalog.exercises.filter((exercise) => isAllowed(exercise, preferences)).length;
}
