import { hasAnyArea, listUncoveredAreas } from '@/engines/exercises/traits';
import { isCautioned, isHidden, type User } from '@/engines/training/user';
import type { Area, Exercise } from '@/types/catalog';
import type { WorkoutExercise } from '@/types/workout';

import { getTotalSeconds, listExercises, toItems } from './items';
import { MIN_FILLED_SHARE, type WorkoutRequest } from './request';

type ExclusionReason = 'cautions' | 'hiddenExercises' | 'cautionsAndHiddenExercises';

export type ShortfallReason =
  | ExclusionReason
  /** The areas have too few exercises of this effort that she has unlocked. */
  | 'fewExercises'
  /** Some exercises gain no set after "Too hard". */
  | 'cappedSets'
  /** The time is filled, and holds no exercise for one of the areas. */
  | 'littleTime';

/** How a workout differs from what was asked for, and why. */
export interface Shortfall {
  reason: ShortfallReason;
  isShorter: boolean;
  /** The requested areas that no exercise of the workout has. */
  uncoveredAreas: Area[];
  /** Whether exercises outside the requested areas make up the time. */
  hasSupportingExercises: boolean;
}

/** Returns which of her choices exclude some of `exercises`. */
export function getExclusionReason(
  exercises: readonly Exercise[],
  { preferences }: User,
): ExclusionReason | undefined {
  const hasHidden = exercises.some((exercise) => isHidden(exercise, preferences));
  if (exercises.some((exercise) => isCautioned(exercise, preferences))) {
    return hasHidden ? 'cautionsAndHiddenExercises' : 'cautions';
  }
  return hasHidden ? 'hiddenExercises' : undefined;
}

/** Returns undefined when `workout` fills its time with the requested areas and covers them all. */
export function getShortfall(
  workout: readonly WorkoutExercise[],
  { areas, minutes }: Pick<WorkoutRequest, 'areas' | 'minutes'>,
  user: User,
): Shortfall | undefined {
  const items = toItems(workout, user);
  const exercises = listExercises(items);
  const isShorter = getTotalSeconds(items) < MIN_FILLED_SHARE * minutes * 60;
  const uncoveredAreas = listUncoveredAreas(exercises, areas);
  const hasSupportingExercises = exercises.some((exercise) => !hasAnyArea(exercise, areas));
  const facts = { isShorter, uncoveredAreas, hasSupportingExercises };

  if (isShorter || hasSupportingExercises) {
    const areaExercises = user.catalog.exercises.filter((exercise) => hasAnyArea(exercise, areas));
    return { ...facts, reason: getExclusionReason(areaExercises, user) ?? 'fewExercises' };
  }
  return uncoveredAreas.length > 0 ? { ...facts, reason: 'littleTime' } : undefined;
}
