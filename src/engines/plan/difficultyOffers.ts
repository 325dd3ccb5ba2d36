import { findBest } from '@/engines/builder/ranking';
import type { Exercise } from '@/types/catalog';
import type { ExercisePreferences, Progression } from '@/types/plan';

import { isAllowed, isAvailable, isWithinLevel, resolveExercise } from './exercisePool';
import type { PlanContext } from './planContext';
import { replaceExercise } from './preferenceChanges';
import { getCurrentAmount } from './rating';
import { getSimilarity, listServedAreas } from './substitution';
import { hasAnyArea, isLoadedFlexion } from './workoutRules';

const OFFER_STREAK_LENGTH = 2;

export interface DifficultyOffer {
  direction: 'harder' | 'easier';
  exerciseId: string;
  offeredExerciseId: string;
}

/** Returns true when `candidate` is allowed and works an area for which `exercise` was chosen. */
function canReplace(exercise: Exercise, candidate: Exercise, context: PlanContext): boolean {
  return (
    isAllowed(candidate, context.preferences) &&
    hasAnyArea(candidate, listServedAreas(exercise, context.answers.areas))
  );
}

function findHarderExercise(exercise: Exercise, context: PlanContext): Exercise | undefined {
  return context.catalog.exercises.find(
    (candidate) =>
      candidate.id === exercise.harderExerciseId && canReplace(exercise, candidate, context),
  );
}

/** Prefers the exercise whose harder version this is, and then the most similar easier one. */
function findEasierExercise(exercise: Exercise, context: PlanContext): Exercise | undefined {
  const candidates = context.catalog.exercises.filter(
    (candidate) => candidate.role === exercise.role && canReplace(exercise, candidate, context),
  );
  const predecessors = candidates.filter(
    (candidate) => candidate.harderExerciseId === exercise.id && isWithinLevel(candidate, context),
  );
  const easier = candidates.filter(
    (candidate) =>
      candidate.difficulty < exercise.difficulty &&
      isAvailable(candidate, context) &&
      !isLoadedFlexion(candidate),
  );
  // Accepting the offer undoes the replacement by which a predecessor led to `exercise`.
  const replacedPredecessor = predecessors.find(
    (candidate) => context.preferences.replacements[candidate.id] === exercise.id,
  );
  return (
    replacedPredecessor ??
    findBest(predecessors.length > 0 ? predecessors : easier, (candidate) =>
      getSimilarity(exercise, candidate),
    )
  );
}

function findOffer(exercise: Exercise, context: PlanContext): DifficultyOffer | undefined {
  const isAtMaximum = getCurrentAmount(context.progression, exercise) === exercise.maxAmount;
  const offered = isAtMaximum
    ? findHarderExercise(exercise, context)
    : findEasierExercise(exercise, context);
  return (
    offered && {
      direction: isAtMaximum ? 'harder' : 'easier',
      exerciseId: exercise.id,
      offeredExerciseId: offered.id,
    }
  );
}

/** Returns an offer for each exercise that two ratings in a row have pushed against its limit. */
export function listDifficultyOffers(context: PlanContext): DifficultyOffer[] {
  return context.catalog.exercises
    .filter(
      (exercise) =>
        (context.progression.limitStreaks[exercise.id] ?? 0) >= OFFER_STREAK_LENGTH &&
        resolveExercise(exercise, context) === exercise,
    )
    .flatMap((exercise) => findOffer(exercise, context) ?? []);
}

/** Resets the streak, so that the offer returns only after two more ratings at the limit. */
export function dismissOffer(progression: Progression, offer: DifficultyOffer): Progression {
  const limitStreaks = { ...progression.limitStreaks };
  delete limitStreaks[offer.exerciseId];
  return { ...progression, limitStreaks };
}

/** Replaces the exercise with the offered one in every workout, without hiding it. */
export function acceptOffer(
  offer: DifficultyOffer,
  { preferences, progression }: Pick<PlanContext, 'preferences' | 'progression'>,
): { preferences: ExercisePreferences; progression: Progression } {
  return {
    preferences: replaceExercise(preferences, offer.exerciseId, offer.offeredExerciseId),
    progression: dismissOffer(progression, offer),
  };
}
