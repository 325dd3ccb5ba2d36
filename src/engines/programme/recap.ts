import { sortByScore } from '@/engines/builder/ranking';
import { isMain } from '@/engines/exercises/traits';
import type { User } from '@/engines/training/user';
import { roundToMinutes } from '@/engines/workout/durations';
import type { Exercise } from '@/types/catalog';
import type { Programme } from '@/types/programme';

import { getTargetPath } from './path';
import { getGoalWeekCount } from './schedule';

export interface Recap {
  weekCount: number;
  completedCount: number;
  minutes: number;
  /** The exercises that she first finished in this programme: main ones first, hardest first. */
  learnedExercises: Exercise[];
  target?: Exercise;
  isTargetReached: boolean;
  /** Reached, but not taught by this programme. */
  isTargetKeptUp: boolean;
  /** Her hardest step towards the target, or else the hardest exercise that she learned. */
  furthestStep?: Exercise;
}

export function getRecap(programme: Programme, user: User): Recap {
  const path = getTargetPath(programme, user);
  const learnedExercises = sortByScore(
    programme.learnedExerciseIds.flatMap((id) => user.catalog.findExercise(id) ?? []),
    (exercise) => (isMain(exercise) ? exercise.difficulty : 0),
  );
  const currentStep = path?.steps.find((step) => step.status === 'current');
  return {
    weekCount: getGoalWeekCount(user.answers),
    completedCount: programme.completedWorkoutCount,
    minutes: roundToMinutes(programme.playedSeconds),
    learnedExercises,
    target: path?.target,
    isTargetReached: path?.isReached ?? false,
    isTargetKeptUp: path?.isKeptUp ?? false,
    furthestStep: currentStep?.exercise ?? learnedExercises[0],
  };
}
