import { hasAnyArea, hasFirstArea } from '@/engines/exercises/traits';
import { isKnown, type User } from '@/engines/training/user';
import type { Area, Exercise } from '@/types/catalog';
import type { RecentWorkout } from '@/types/training';

import { countItems, type Item } from './items';
import { EFFORT_RULES, type WorkoutRequest } from './request';

// A score of 1 is the value of one more workout since an exercise was last played.
const MAX_RECENCY_SCORE = 8;
const LAST_WORKOUT_SCORE = -1;
const LAST_TWO_WORKOUTS_SCORE = -6;
const SCORE_PER_RECENT_USE = -0.5;
const UNKNOWN_SCORE = 2;
const UNKNOWN_SCORE_PER_STEP = -0.5;
const SCORE_PER_OTHER_UNKNOWN = -1;
const SCORE_PER_SAME_PROGRESSION = -2;
const SECONDARY_AREA_SCORE = -1.5;
const TRUNK_SUPPORTING_SCORE = -3;
const OTHER_SUPPORTING_SCORE = -7;

const TRUNK_AREAS: readonly Area[] = ['belly', 'back', 'glutes'];
/** Everything is new in her first workouts, so the score for other unknown exercises phases in. */
const SETTLING_WORKOUT_COUNT = 2;

function getRecencyScore(exercise: Exercise, recentWorkouts: readonly RecentWorkout[]): number {
  const uses = recentWorkouts.map((workout) => exercise.id in workout.setCounts);
  const frequencyScore = uses.filter(Boolean).length * SCORE_PER_RECENT_USE;
  if (uses[0]) return frequencyScore + (uses[1] ? LAST_TWO_WORKOUTS_SCORE : LAST_WORKOUT_SCORE);
  const workoutsAgo = uses.includes(true) ? uses.indexOf(true) + 1 : Infinity;
  return frequencyScore + Math.min(workoutsAgo + 1, MAX_RECENCY_SCORE);
}

function getKnownScore(exercise: Exercise, request: WorkoutRequest, user: User): number {
  return (
    getRecencyScore(exercise, request.recentWorkouts ?? user.training.recentWorkouts) +
    (exercise.difficulty - 1) * EFFORT_RULES[request.effort].difficultyScore
  );
}

function getAreaScore(exercise: Exercise, areas: readonly Area[]): number {
  if (hasFirstArea(exercise, areas)) return 0;
  if (hasAnyArea(exercise, areas)) return SECONDARY_AREA_SCORE;
  return hasAnyArea(exercise, TRUNK_AREAS) ? TRUNK_SUPPORTING_SCORE : OTHER_SUPPORTING_SCORE;
}

/** Returns the part of the score that is the same throughout a build. */
export function getHistoryScore(exercise: Exercise, request: WorkoutRequest, user: User): number {
  const { difficulty, stepIndex = 0 } = exercise;
  const familiarityScore = isKnown(exercise, user)
    ? getKnownScore(exercise, request, user)
    : UNKNOWN_SCORE + (difficulty + stepIndex) * UNKNOWN_SCORE_PER_STEP;
  return familiarityScore + getAreaScore(exercise, request.areas);
}

/** Returns a function for the part of the score that depends on the `items` chosen so far. */
export function createBalanceScorer(
  items: readonly Item[],
  user: User,
): (exercise: Exercise) => number {
  const progressionIds = items.flatMap(({ exercise }) => exercise.progressionId ?? []);
  const settledShare = Math.min(1, user.training.recentWorkouts.length / SETTLING_WORKOUT_COUNT);
  const unknownCount = countItems(items, (exercise) => !isKnown(exercise, user));

  return (exercise) =>
    (isKnown(exercise, user) ? 0 : settledShare * unknownCount * SCORE_PER_OTHER_UNKNOWN) +
    progressionIds.filter((id) => id === exercise.progressionId).length *
      SCORE_PER_SAME_PROGRESSION;
}
