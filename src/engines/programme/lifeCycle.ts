import { listLearnedIds, type PlayedWorkout } from '@/engines/training/recordWorkout';
import { LEVEL_DIFFICULTY, type User } from '@/engines/training/user';
import type { Plan } from '@/types/plan';
import type { Programme } from '@/types/programme';
import type { TrainingState } from '@/types/training';
import type { Workout } from '@/types/workout';

import { planNextWorkout } from './planNextWorkout';
import { estimateGoalDate, spreadWeekDays } from './schedule';
import { selectTarget } from './target';

/** Each absent property has the value that it has at the start of a first programme. */
type PlanOptions = Pick<Programme, 'id' | 'profileId' | 'startDate'> &
  Partial<Omit<Programme, 'targetExerciseId'>>;

export function createPlan(options: PlanOptions, user: User): Plan {
  const { answers } = user;
  const { startDate, startDifficulty = LEVEL_DIFFICULTY[answers.level] } = options;
  const programme: Programme = {
    estimatedGoalDate: estimateGoalDate(startDate, answers),
    weekDays: spreadWeekDays(startDate, answers.sessionsPerWeek),
    completedWorkoutCount: 0,
    playedSeconds: 0,
    learnedExerciseIds: [],
    isRecapDismissed: false,
    ...options,
    startDifficulty,
    targetExerciseId: selectTarget(startDifficulty, user)?.id,
  };
  return { ...programme, nextWorkout: planNextWorkout(programme, user) };
}

/** Adds the exercises that she first finished in `workout`. `training` is the state from before it. */
export function addLearnedExercises(
  plan: Plan,
  workout: PlayedWorkout,
  training: TrainingState,
): Plan {
  const learnedExerciseIds = [...plan.learnedExerciseIds, ...listLearnedIds(training, workout)];
  return { ...plan, learnedExerciseIds };
}

/**
 * Counts the completed `workout`. `training` is the state from before it. The result still holds
 * the workout that was played, which `refreshPlan` replaces.
 */
export function advancePlan(
  plan: Plan,
  workout: PlayedWorkout & Pick<Workout, 'date' | 'playedSeconds'>,
  training: TrainingState,
): Plan {
  const { name, coverExerciseId } = plan.nextWorkout;
  return {
    ...addLearnedExercises(plan, workout, training),
    completedWorkoutCount: plan.completedWorkoutCount + 1,
    playedSeconds: plan.playedSeconds + workout.playedSeconds,
    previousWorkout: { name, coverExerciseId, date: workout.date },
  };
}
