import type { Exercise, ExerciseRole } from '@/types/catalog';
import type { ExercisePreferences } from '@/types/plan';
import type { Level } from '@/types/profile';

import type { PlanContext } from './planContext';
import { hasAnyArea, isLoadedFlexion } from './workoutRules';

export const MAX_DIFFICULTY: Record<Level, number> = { new: 2, returning: 3 };

export function isCautioned(exercise: Exercise, preferences: ExercisePreferences): boolean {
  return exercise.cautions.some((caution) => preferences.cautions.includes(caution));
}

export function isHidden(exercise: Exercise, preferences: ExercisePreferences): boolean {
  return preferences.hiddenExerciseIds.includes(exercise.id);
}

export function isAllowed(exercise: Exercise, preferences: ExercisePreferences): boolean {
  return !isCautioned(exercise, preferences) && !isHidden(exercise, preferences);
}

/**
 * Follows the chain of permanent replacements from `exercise` and returns its last allowed member,
 * which can be `exercise` itself, or undefined when no member is allowed.
 */
export function resolveExercise(
  exercise: Exercise,
  { preferences, catalog }: Pick<PlanContext, 'preferences' | 'catalog'>,
): Exercise | undefined {
  const chain: Exercise[] = [];
  let member: Exercise | undefined = exercise;
  // The membership test ends a cycle, which a restored backup file can contain.
  while (member !== undefined && !chain.includes(member)) {
    chain.unshift(member);
    const replacementId: string | undefined = preferences.replacements[member.id];
    member = replacementId === undefined ? undefined : catalog.findExercise(replacementId);
  }
  return chain.find((candidate) => isAllowed(candidate, preferences));
}

function isAcceptedHarderVersion(exercise: Exercise, context: PlanContext): boolean {
  return Object.entries(context.preferences.replacements).some(
    ([originalId, replacementId]) =>
      replacementId === exercise.id &&
      context.catalog.findExercise(originalId)?.harderExerciseId === exercise.id,
  );
}

export function isWithinLevel(exercise: Exercise, context: PlanContext): boolean {
  return (
    exercise.difficulty <= MAX_DIFFICULTY[context.answers.level] ||
    isAcceptedHarderVersion(exercise, context)
  );
}

/** Returns true when `exercise` is allowed, suits the level and has not been replaced. */
export function isAvailable(exercise: Exercise, context: PlanContext): boolean {
  return isWithinLevel(exercise, context) && resolveExercise(exercise, context) === exercise;
}

/**
 * Returns the available exercises of the chosen areas, or of all areas when those have none that
 * can be played by itself: loaded flexion depends on an extension exercise.
 */
export function listPool(role: ExerciseRole, context: PlanContext): Exercise[] {
  const available = context.catalog.exercises.filter(
    (exercise) => exercise.role === role && isAvailable(exercise, context),
  );
  const matching = available.filter((exercise) => hasAnyArea(exercise, context.answers.areas));
  return matching.every(isLoadedFlexion) ? available : matching;
}
