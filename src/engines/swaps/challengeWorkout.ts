import {
  countItems,
  createItem,
  listExercises,
  toItems,
  toWorkoutExercise,
  type Item,
} from '@/engines/builder/items';
import { orderItems } from '@/engines/builder/order';
import { sortByScore } from '@/engines/builder/ranking';
import { getExclusionReason, type Shortfall } from '@/engines/builder/shortfall';
import { dropUnbalancedFlexion, isSpineBalanced } from '@/engines/builder/spineBalance';
import { isLoadedFlexion, isMain, listUncoveredAreas } from '@/engines/exercises/traits';
import { isAvailable } from '@/engines/training/steps';
import type { User } from '@/engines/training/user';
import type { Challenge, Exercise } from '@/types/catalog';
import type { WorkoutExercise } from '@/types/workout';

import { resolveExercise, substituteItems } from './substitution';

const FALLBACK_EXERCISE_COUNT = 3;

function listDayExercises(challenge: Challenge, dayNumber: number, { catalog }: User): Exercise[] {
  const exerciseIds = challenge.dailyExerciseIds[dayNumber - 1];
  if (exerciseIds === undefined) {
    throw new Error(
      `dayNumber must be 1-${challenge.dailyExerciseIds.length}, received ${dayNumber}`,
    );
  }
  return exerciseIds.map(catalog.getExercise);
}

/** Returns main exercises for a day whose own are all excluded, of its area where possible. */
function listFallbackItems({ area }: Challenge, user: User): Item[] {
  const options = user.catalog.exercises.filter(
    (exercise) => isMain(exercise) && !isLoadedFlexion(exercise) && isAvailable(exercise, user),
  );
  return sortByScore(options, (exercise) => (exercise.areas.includes(area) ? 1 : 0))
    .slice(0, FALLBACK_EXERCISE_COUNT)
    .map((exercise) => createItem(exercise, 1, user));
}

/** Returns one set of each exercise of a challenge day, as it is played on `user.date`. */
export function getChallengeWorkout(
  challenge: Challenge,
  dayNumber: number,
  user: User,
): WorkoutExercise[] {
  const listed = listDayExercises(challenge, dayNumber, user).map((exercise) =>
    createItem(exercise, 1, user),
  );
  const isReplaced = (exercise: Exercise): boolean => resolveExercise(exercise, user) !== exercise;
  // An unchanged day keeps the order in which the catalog lists it.
  if (countItems(listed, isReplaced) === 0) return listed.map(toWorkoutExercise);

  const rules = { areas: [challenge.area], isReplaced, keepsDifficulty: true };
  const ordered = orderItems(substituteItems(listed, rules, user));
  const items = isSpineBalanced(listed) ? dropUnbalancedFlexion(ordered) : ordered;
  const needsFallback = countItems(listed, isMain) > 0 && countItems(items, isMain) === 0;
  const fallbackItems = needsFallback ? listFallbackItems(challenge, user) : [];
  return orderItems([...items, ...fallbackItems]).map(toWorkoutExercise);
}

/** Returns why `workout`, a day of `challenge`, has fewer exercises than listed or misses its area. */
export function getChallengeShortfall(
  challenge: Challenge,
  dayNumber: number,
  workout: readonly WorkoutExercise[],
  user: User,
): Shortfall | undefined {
  const listed = listDayExercises(challenge, dayNumber, user);
  const reason = getExclusionReason(listed, user);
  const isShorter = workout.length < listed.length;
  const uncoveredAreas = listUncoveredAreas(listExercises(toItems(workout, user)), [
    challenge.area,
  ]);
  return reason && (isShorter || uncoveredAreas.length > 0)
    ? { reason, isShorter, uncoveredAreas, hasSupportingExercises: false }
    : undefined;
}
