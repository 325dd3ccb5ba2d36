import { sortByScore } from '@/engines/builder/ranking';
import type { Area, Exercise } from '@/types/catalog';
import type { WorkoutTarget } from '@/types/plan';
import type { WorkoutExercise } from '@/types/workout';

import { isAvailable } from './exercisePool';
import type { PlanContext } from './planContext';
import { getTotalSeconds, listExercises, type Slot, toSlots, toWorkoutExercise } from './slots';
import { getSimilarity, listServedAreas } from './substitution';
import { orderSlots } from './workoutOrder';
import { getMaxSeconds, hasAnyArea, isSpineBalanced, keepsCoverage } from './workoutRules';

function getWorkoutAreas(source: WorkoutTarget, { answers, catalog }: PlanContext): Area[] {
  return source.kind === 'plan' ? answers.areas : [catalog.getChallenge(source.challengeId).area];
}

/**
 * Returns the exercises that can replace `exerciseId` in `workout`, most similar first, with the
 * amount and sets that they would have. They have the same role and area, suit the level and keep
 * the workout's time, coverage and spine rules.
 */
export function listSwapCandidates(
  workout: { source: WorkoutTarget; exercises: readonly WorkoutExercise[] },
  exerciseId: string,
  context: PlanContext,
): WorkoutExercise[] {
  const slots = toSlots(workout.exercises, context);
  const original = slots.find((slot) => slot.exercise.id === exerciseId);
  if (original === undefined) {
    return [];
  }
  const areas = getWorkoutAreas(workout.source, context);
  const servedAreas = listServedAreas(original.exercise, areas);
  // A challenge day is not fitted to the session length, so it can already be longer.
  const maxSeconds = Math.max(getMaxSeconds(context.answers), getTotalSeconds(slots, context));
  const replaceOriginal = (exercise: Exercise): Slot[] =>
    slots.map((slot) => (slot === original ? { ...slot, exercise } : slot));
  const keepsSpineRules = (exercise: Exercise): boolean =>
    isSpineBalanced(orderSlots(replaceOriginal(exercise), context.catalog)) ||
    !isSpineBalanced(slots);

  const candidates = context.catalog.exercises.filter(
    (exercise) =>
      exercise.role === original.exercise.role &&
      hasAnyArea(exercise, servedAreas) &&
      isAvailable(exercise, context) &&
      !listExercises(slots).includes(exercise) &&
      getTotalSeconds(replaceOriginal(exercise), context) <= maxSeconds &&
      keepsSpineRules(exercise) &&
      keepsCoverage(listExercises(slots), listExercises(replaceOriginal(exercise)), areas),
  );
  return sortByScore(candidates, (exercise) => getSimilarity(original.exercise, exercise)).map(
    (exercise) => toWorkoutExercise({ ...original, exercise }, context),
  );
}
