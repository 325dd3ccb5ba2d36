import { listLearnedIds } from '@/engines/training/recordWorkout';
import { LEVEL_DIFFICULTY, type User } from '@/engines/training/user';
import type { PlannedWorkout, Programme } from '@/types/programme';
import type { TrainingState } from '@/types/training';
import type { Workout } from '@/types/workout';

import { estimateGoalDate, spreadWeekDays } from './schedule';
import { selectTarget } from './target';

type ProgrammeOptions = Pick<Programme, 'id' | 'profileId' | 'startDate'> &
  Partial<Pick<Programme, 'weekDays' | 'startDifficulty' | 'previousWorkout'>>;

export function createProgramme(options: ProgrammeOptions, user: User): Programme {
  const { answers } = user;
  const { startDate, startDifficulty = LEVEL_DIFFICULTY[answers.level] } = options;
  return {
    ...options,
    estimatedGoalDate: estimateGoalDate(startDate, answers),
    weekDays: options.weekDays ?? spreadWeekDays(startDate, answers.sessionsPerWeek),
    startDifficulty,
    targetExerciseId: selectTarget(startDifficulty, user)?.id,
    completedWorkoutCount: 0,
    playedSeconds: 0,
    learnedExerciseIds: [],
    isRecapDismissed: false,
  };
}

/** Counts `workout`, which was played from `planned`. `training` is the state from before it. */
export function advanceProgramme(
  programme: Programme,
  { name, coverExerciseId }: PlannedWorkout,
  workout: Workout & { playedSeconds: number },
  training: TrainingState,
): Programme {
  return {
    ...programme,
    completedWorkoutCount: programme.completedWorkoutCount + 1,
    playedSeconds: programme.playedSeconds + workout.playedSeconds,
    learnedExerciseIds: [...programme.learnedExerciseIds, ...listLearnedIds(training, workout)],
    previousWorkout: { name, coverExerciseId, date: workout.date },
  };
}
