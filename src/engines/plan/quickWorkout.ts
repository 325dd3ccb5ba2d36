import { findBest } from '@/engines/builder/ranking';
import { getWorkoutSeconds } from '@/engines/workout/durations';
import type { Catalog, Exercise } from '@/types/catalog';
import type { WorkoutExercise } from '@/types/workout';

import { createScorer } from './exerciseScore';
import type { PlanContext } from './planContext';
import {
  createSlot,
  getTotalSeconds,
  listExercises,
  type Slot,
  toSlots,
  toWorkoutExercises,
} from './slots';
import { isMain, isSpineBalanced } from './workoutRules';

/** The longest duration that still rounds to 5 minutes. */
const MAX_QUICK_SECONDS = 329;

export function hasQuickVersion(exercises: readonly WorkoutExercise[], catalog: Catalog): boolean {
  return getWorkoutSeconds(exercises, catalog) > MAX_QUICK_SECONDS;
}

/**
 * Returns the "Short on time?" version of a workout: its first warm-up and as many of its main
 * exercises as fit in about 5 minutes, one set each, in their original order.
 */
export function getQuickWorkout(
  exercises: readonly WorkoutExercise[],
  context: PlanContext,
): WorkoutExercise[] {
  const allExercises = listExercises(toSlots(exercises, context));
  const warmUp = allExercises.find((exercise) => exercise.role === 'warmUp');
  const listSlots = (mains: readonly Exercise[]): Slot[] =>
    allExercises
      .filter((exercise) => exercise === warmUp || mains.includes(exercise))
      .map(createSlot);
  const isPlayable = (slots: readonly Slot[]): boolean =>
    isSpineBalanced(slots) && getTotalSeconds(slots, context) <= MAX_QUICK_SECONDS;
  const selected: Exercise[] = [];

  for (;;) {
    const candidates = allExercises.filter(
      (exercise) =>
        isMain(exercise) &&
        !selected.includes(exercise) &&
        isPlayable(listSlots([...selected, exercise])),
    );
    const next = findBest(candidates, createScorer(selected, context));
    if (next === undefined) {
      return toWorkoutExercises(listSlots(selected), context);
    }
    selected.push(next);
  }
}
