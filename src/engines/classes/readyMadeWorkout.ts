import { buildWorkout, type BuiltWorkout } from '@/engines/builder/buildWorkout';
import { createItem, toWorkoutExercise } from '@/engines/builder/items';
import { getExclusionReason } from '@/engines/builder/shortfall';
import { resolveExercise } from '@/engines/swaps/substitution';
import { isKnown, LEVEL_DIFFICULTY, type User } from '@/engines/training/user';
import type { Exercise } from '@/types/catalog';

import type { ReadyMadeClass } from './readyMadeClasses';

const FALLBACK_MINUTES = 5;

/** An exercise that suits a beginner needs no learning first. */
function isLearned(exercise: Exercise, user: User): boolean {
  return exercise.difficulty <= LEVEL_DIFFICULTY.new || isKnown(exercise, user);
}

/** Returns one set of the first exercise of each move that she can play, in the listed order. */
export function buildReadyMadeWorkout(readyMade: ReadyMadeClass, user: User): BuiltWorkout {
  const chosen: Exercise[] = [];
  const omitted: Exercise[] = [];
  for (const move of readyMade.moves) {
    const options = move.map(user.catalog.getExercise).filter((option) => isLearned(option, user));
    const exercise = options
      .flatMap((option) => resolveExercise(option, user) ?? [])
      .find((option) => !chosen.includes(option));
    if (exercise) chosen.push(exercise);
    else omitted.push(...options);
  }

  const reason = getExclusionReason(omitted, user);
  const fallbackRequest = { ...readyMade, minutes: FALLBACK_MINUTES, pace: user.pace };
  return {
    exercises:
      chosen.length > 0
        ? chosen.map((exercise) => toWorkoutExercise(createItem(exercise, 1, user)))
        : buildWorkout(fallbackRequest, user).exercises,
    shortfall: reason && {
      reason,
      isShorter: true,
      uncoveredAreas: [],
      hasSupportingExercises: false,
    },
  };
}
