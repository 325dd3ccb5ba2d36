import { hasAnyArea } from '@/engines/exercises/traits';
import type { Exercise } from '@/types/catalog';
import type { TrainingState } from '@/types/training';

import {
  findDaySwapId,
  isAllowed,
  isAwaitingIntroduction,
  isKnown,
  isWithinLevel,
  type User,
} from './user';

/** The points that a step needs to unlock the next one. */
export const UNLOCK_POINTS = 3;

export function getPoints(exercise: Exercise, { training }: User): number {
  return training.points[exercise.id] ?? 0;
}

/** Returns her way through the progression of `exercise`: the allowed steps in the chosen areas. */
export function listUserSteps(exercise: Exercise, user: User): Exercise[] {
  const { areas } = user.answers;
  // A class or a challenge day can hold an exercise that is itself outside the areas.
  const isOnPath = (step: Exercise): boolean =>
    isAllowed(step, user.preferences) && (hasAnyArea(step, areas) || !hasAnyArea(exercise, areas));
  return user.catalog.listSteps(exercise).filter((step) => step === exercise || isOnPath(step));
}

export function findPreviousStep(exercise: Exercise, user: User): Exercise | undefined {
  const steps = listUserSteps(exercise, user);
  return steps[steps.indexOf(exercise) - 1];
}

/** Returns true when `exercise` is the first of her steps, or she knows the step before it. */
export function followsKnownStep(exercise: Exercise, user: User): boolean {
  const previousStep = findPreviousStep(exercise, user);
  return previousStep === undefined || isKnown(previousStep, user);
}

/** A gap in difficulty, which excluded steps leave, multiplies the points that are needed. */
function isEarned(exercise: Exercise, user: User): boolean {
  const previousStep = findPreviousStep(exercise, user);
  if (previousStep === undefined) return false;
  const difficultyGap = Math.max(1, exercise.difficulty - previousStep.difficulty);
  return getPoints(previousStep, user) >= UNLOCK_POINTS * difficultyGap;
}

export function isSteppedBack(exercise: Exercise, user: User): boolean {
  return (
    user.training.steppedBackIds.includes(exercise.id) &&
    findPreviousStep(exercise, user) !== undefined &&
    !isEarned(exercise, user)
  );
}

export function isUnlocked(exercise: Exercise, user: User): boolean {
  return (
    isAllowed(exercise, user.preferences) &&
    !isSteppedBack(exercise, user) &&
    (isKnown(exercise, user) || isWithinLevel(exercise, user) || isEarned(exercise, user))
  );
}

/** Returns true when one of her own choices keeps `exercise` out of the workouts of `user.date`. */
export function isExcluded(exercise: Exercise, user: User): boolean {
  return (
    !isAllowed(exercise, user.preferences) ||
    findDaySwapId(exercise, user) !== undefined ||
    isSteppedBack(exercise, user)
  );
}

/** Returns true when a workout of `user.date` may hold `exercise`, if need be as its new exercise. */
export function isPlayable(exercise: Exercise, user: User): boolean {
  return findDaySwapId(exercise, user) === undefined && isUnlocked(exercise, user);
}

/** Returns true when `exercise` may enter a workout without being announced. */
export function isAvailable(exercise: Exercise, user: User): boolean {
  return (
    (isKnown(exercise, user) || isWithinLevel(exercise, user)) &&
    !isAwaitingIntroduction(exercise, user) &&
    isPlayable(exercise, user)
  );
}

/** Returns the easier step that she can take in place of `exercise`, if there is one. */
export function findStepBack(exercise: Exercise, user: User): Exercise | undefined {
  const previousStep = findPreviousStep(exercise, user);
  if (previousStep === undefined || isExcluded(exercise, user)) return undefined;
  const isOpen = !isExcluded(previousStep, user) && !isAwaitingIntroduction(previousStep, user);
  return isOpen ? previousStep : undefined;
}

/** Locks `exercise` and its later steps until the previous step has earned its points again. */
export function applyStepBack(exercise: Exercise, user: User): TrainingState {
  const { training, catalog } = user;
  const previousStep = findPreviousStep(exercise, user);
  if (previousStep === undefined) return training;

  const lockedSteps = catalog.listSteps(exercise).slice(exercise.stepIndex);
  const points = { ...training.points };
  for (const step of [previousStep, ...lockedSteps]) {
    if (isKnown(step, user)) points[step.id] = 0;
  }
  const lockedIds = lockedSteps.map((step) => step.id);
  return {
    ...training,
    points,
    steppedBackIds: [...new Set([...training.steppedBackIds, ...lockedIds])],
  };
}
