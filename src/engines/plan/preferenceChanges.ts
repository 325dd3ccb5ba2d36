import type { CalendarDate } from '@/types/calendar';
import type { Catalog, Exercise } from '@/types/catalog';
import type { ExercisePreferences } from '@/types/plan';

import { MAX_DIFFICULTY } from './exercisePool';
import { isLoadedFlexion, isMain } from './workoutRules';

const MIN_UNIVERSAL_EXERCISE_COUNT = 3;

export type HideResult =
  | { status: 'hidden'; preferences: ExercisePreferences }
  /** The exercise is one of the last that every workout can fall back on. */
  | { status: 'tooFewExercises' };

function omitKey(record: Record<string, string>, omittedKey: string): Record<string, string> {
  return Object.fromEntries(Object.entries(record).filter(([key]) => key !== omittedKey));
}

/** Returns true for a main exercise that no level, caution or spine rule can exclude. */
function isUniversal(exercise: Exercise): boolean {
  return (
    isMain(exercise) &&
    !isLoadedFlexion(exercise) &&
    exercise.cautions.length === 0 &&
    exercise.difficulty <= MAX_DIFFICULTY.new
  );
}

/** Returns whether enough universal exercises are visible that no choice can empty a workout. */
export function hasEnoughVisibleExercises(
  hiddenExerciseIds: readonly string[],
  catalog: Catalog,
): boolean {
  const visibleExercises = catalog.exercises.filter(
    (exercise) => isUniversal(exercise) && !hiddenExerciseIds.includes(exercise.id),
  );
  return visibleExercises.length >= MIN_UNIVERSAL_EXERCISE_COUNT;
}

export function canHideExercise(
  preferences: ExercisePreferences,
  exerciseId: string,
  catalog: Catalog,
): boolean {
  return hasEnoughVisibleExercises([...preferences.hiddenExerciseIds, exerciseId], catalog);
}

/** Hides an exercise without naming a replacement; workouts get the most similar one, if any. */
export function hideExercise(
  preferences: ExercisePreferences,
  exerciseId: string,
  catalog: Catalog,
): HideResult {
  if (!canHideExercise(preferences, exerciseId, catalog)) {
    return { status: 'tooFewExercises' };
  }
  const hiddenExerciseIds = [...new Set([...preferences.hiddenExerciseIds, exerciseId])];
  return { status: 'hidden', preferences: { ...preferences, hiddenExerciseIds } };
}

/** Brings a hidden exercise back, in the slots that its replacement took. */
export function restoreExercise(
  preferences: ExercisePreferences,
  exerciseId: string,
): ExercisePreferences {
  return {
    ...preferences,
    hiddenExerciseIds: preferences.hiddenExerciseIds.filter((id) => id !== exerciseId),
    replacements: omitKey(preferences.replacements, exerciseId),
  };
}

/** Replaces an exercise permanently, also where a day swap brought it into a workout. */
export function replaceExercise(
  preferences: ExercisePreferences,
  exerciseId: string,
  replacementId: string,
): ExercisePreferences {
  const { daySwaps } = preferences;
  // Removing the replacement's own entry prevents a cycle.
  const replacements = {
    ...omitKey(preferences.replacements, replacementId),
    [exerciseId]: replacementId,
  };
  if (daySwaps === undefined) {
    return { ...preferences, replacements };
  }
  const dayEntries = Object.entries(daySwaps.replacements).map(([originalId, targetId]) => [
    originalId,
    targetId === exerciseId ? replacementId : targetId,
  ]);
  return {
    ...preferences,
    replacements,
    daySwaps: { date: daySwaps.date, replacements: Object.fromEntries(dayEntries) },
  };
}

/** Hides an exercise and puts `replacementId` in its slots, in plan and challenge workouts. */
export function swapPermanently(
  preferences: ExercisePreferences,
  exerciseId: string,
  replacementId: string,
  catalog: Catalog,
): HideResult {
  return hideExercise(replaceExercise(preferences, exerciseId, replacementId), exerciseId, catalog);
}

/** Replaces an exercise in the workouts of `date`, and discards the swaps of any other date. */
export function swapForDay(
  preferences: ExercisePreferences,
  date: CalendarDate,
  exerciseId: string,
  replacementId: string,
): ExercisePreferences {
  const swaps = preferences.daySwaps?.date === date ? preferences.daySwaps.replacements : {};
  const originalId = Object.keys(swaps).find((id) => swaps[id] === exerciseId);
  // Swapping an earlier swap's result updates that swap, which is void when it is swapped back.
  const slotId = originalId ?? exerciseId;
  const replacements =
    slotId === replacementId ? omitKey(swaps, slotId) : { ...swaps, [slotId]: replacementId };
  return { ...preferences, daySwaps: { date, replacements } };
}
