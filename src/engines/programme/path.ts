import { isUnlocked, listUserSteps } from '@/engines/training/steps';
import { isKnown, type User } from '@/engines/training/user';
import type { Exercise } from '@/types/catalog';
import type { Programme } from '@/types/programme';

import { findTarget, isTargetKeptUp, isTargetReached, listStepsToTarget } from './target';

export interface PathStep {
  exercise: Exercise;
  /** `current` is the hardest step that she has finished; `skipped` an easier one that she has not. */
  status: 'done' | 'skipped' | 'current' | 'next' | 'locked';
}

export interface Path {
  /** Easiest first, without the steps that her cautions, hidden exercises or areas leave out. */
  steps: PathStep[];
  /** The position of the `current` step, from 1. It is 0 before she has finished any. */
  stepNumber: number;
}

export interface TargetPath extends Path {
  /** The last of `steps`. */
  target: Exercise;
  isReached: boolean;
  /** Reached, but not taught by this programme. */
  isKeptUp: boolean;
}

function getPath(exercises: readonly Exercise[], user: User): Path {
  const currentIndex = exercises.findLastIndex(
    (exercise) => isKnown(exercise, user) && isUnlocked(exercise, user),
  );
  function getStatus(exercise: Exercise, index: number): PathStep['status'] {
    if (index < currentIndex) return isKnown(exercise, user) ? 'done' : 'skipped';
    if (index === currentIndex) return 'current';
    return index === currentIndex + 1 ? 'next' : 'locked';
  }
  return {
    steps: exercises.map((exercise, index) => ({ exercise, status: getStatus(exercise, index) })),
    stepNumber: currentIndex + 1,
  };
}

/** Returns the progression of `exercise` with her step. A warm-up or cool-down has no steps. */
export function getProgressionPath(exercise: Exercise, user: User): Path {
  return getPath(listUserSteps(exercise, user), user);
}

export function getTargetPath(programme: Programme, user: User): TargetPath | undefined {
  const target = findTarget(programme, user.catalog);
  return (
    target && {
      ...getPath(listStepsToTarget(target, user), user),
      target,
      isReached: isTargetReached(target, user),
      isKeptUp: isTargetKeptUp(programme, user),
    }
  );
}
