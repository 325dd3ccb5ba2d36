import type { Area, Exercise } from '@/types/catalog';
import type { WorkoutDraft, WorkoutExercise, WorkoutSource } from '@/types/workout';

import { isAvailable } from './exercisePool';
import type { PlanContext } from './planContext';
import { sortByScore } from './ranking';
import { getTotalSeconds, listExercises, type Slot, toSlots, toWorkoutExercise } from './slots';
import { getSimilarity, listServedAreas } from './substitution';
import { orderSlots } from './workoutOrder';
import {
  getMaxSeconds,
  hasAnyArea,
  isLoadedFlexion,
  isSpineBalanced,
  keepsCoverage,
} from './workoutRules';

function getWorkoutAreas(source: WorkoutSource, { answers, catalog }: PlanContext): Area[] {
  return source.kind === 'plan' ? answers.areas : [catalog.getChallenge(source.challengeId).area];
}

/**
 * Returns the exercises that can replace `exerciseId` in `workout`, most similar first, with the
 * amount and sets that they would have. They have the same role and area, suit the level and keep
 * the workout within its time. Those that leave an area uncovered, or loaded flexion without
 * extension, are returned only when there is no other; the workout is repaired when it is built.
 */
export function listSwapCandidates(
  workout: Pick<WorkoutDraft, 'source' | 'exercises'>,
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
      (!isLoadedFlexion(exercise) || keepsSpineRules(exercise)) &&
      getTotalSeconds(replaceOriginal(exercise), context) <= maxSeconds,
  );
  const compliant = candidates.filter(
    (exercise) =>
      keepsSpineRules(exercise) &&
      keepsCoverage(listExercises(slots), listExercises(replaceOriginal(exercise)), areas),
  );
  return sortByScore(compliant.length > 0 ? compliant : candidates, (exercise) =>
    getSimilarity(original.exercise, exercise),
  ).map((exercise) => toWorkoutExercise({ ...original, exercise }, context));
}
