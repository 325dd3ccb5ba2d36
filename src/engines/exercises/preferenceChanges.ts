import { LEVEL_DIFFICULTY } from '@/engines/training/user';
import type { CalendarDate } from '@/types/calendar';
import type { Exercise, ExerciseRole } from '@/types/catalog';
import type { Catalog } from '@/types/catalogInterface';
import type { ExercisePreferences } from '@/types/plan';

import { isLoadedFlexion } from './traits';

/** The number of exercises that suit everyone which have to stay, so that any workout can be built. */
const MIN_FALLBACK_COUNTS: Record<ExerciseRole, number> = { warmUp: 1, main: 3, coolDown: 1 };

function omitKey(record: Record<string, string>, omittedKey: string): Record<string, string> {
  return Object.fromEntries(Object.entries(record).filter(([key]) => key !== omittedKey));
}

/** Returns true when no level, caution or spine rule can exclude `exercise`. */
function suitsEveryUser(exercise: Exercise): boolean {
  return (
    !isLoadedFlexion(exercise) &&
    exercise.cautions.length === 0 &&
    exercise.difficulty <= LEVEL_DIFFICULTY.new
  );
}

export function hasEnoughFallbacks(removedIds: readonly string[], catalog: Catalog): boolean {
  const fallbacks = catalog.exercises.filter(
    (exercise) => suitsEveryUser(exercise) && !removedIds.includes(exercise.id),
  );
  return Object.entries(MIN_FALLBACK_COUNTS).every(
    ([role, minCount]) => fallbacks.filter((exercise) => exercise.role === role).length >= minCount,
  );
}

/** Returns whether `exerciseId` can be hidden or swapped out. */
export function canRemoveExercise(
  { hiddenExerciseIds, daySwaps }: ExercisePreferences,
  exerciseId: string,
  catalog: Catalog,
): boolean {
  const swappedOutIds = Object.keys(daySwaps?.replacements ?? {});
  return hasEnoughFallbacks([...hiddenExerciseIds, ...swappedOutIds, exerciseId], catalog);
}

export function hideExercise(
  preferences: ExercisePreferences,
  exerciseId: string,
): ExercisePreferences {
  const hiddenExerciseIds = [...new Set([...preferences.hiddenExerciseIds, exerciseId])];
  return { ...preferences, hiddenExerciseIds };
}

/** Undoes a hide, a swap for good and a swap for the day. */
export function restoreExercise(
  preferences: ExercisePreferences,
  exerciseId: string,
): ExercisePreferences {
  const { hiddenExerciseIds, replacements, daySwaps } = preferences;
  return {
    ...preferences,
    hiddenExerciseIds: hiddenExerciseIds.filter((id) => id !== exerciseId),
    replacements: omitKey(replacements, exerciseId),
    daySwaps: daySwaps && { ...daySwaps, replacements: omitKey(daySwaps.replacements, exerciseId) },
  };
}

/** Hides an exercise, and names the one that challenge days play in its place. */
export function swapPermanently(
  preferences: ExercisePreferences,
  exerciseId: string,
  replacementId: string,
): ExercisePreferences {
  const replacements = { ...preferences.replacements, [exerciseId]: replacementId };
  return hideExercise({ ...preferences, replacements }, exerciseId);
}

/** Excludes an exercise from the workouts of `date`, and discards the swaps of any other date. */
export function swapForDay(
  preferences: ExercisePreferences,
  exerciseId: string,
  replacementId: string,
  date: CalendarDate,
): ExercisePreferences {
  const swaps = preferences.daySwaps?.date === date ? preferences.daySwaps.replacements : {};
  const replacements = { ...swaps, [exerciseId]: replacementId };
  return { ...preferences, daySwaps: { date, replacements } };
}
