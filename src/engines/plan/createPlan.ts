import { estimateGoalDate, spreadWeekDays } from '@/engines/programme/schedule';
import type { Plan } from '@/types/plan';

import { generateRotation } from './generateRotation';
import type { PlanContext } from './planContext';

type PlanOptions = Pick<Plan, 'id' | 'profileId' | 'startDate'> & Partial<Pick<Plan, 'weekDays'>>;

export function createPlan(
  { id, profileId, startDate, weekDays }: PlanOptions,
  context: PlanContext,
): Plan {
  return {
    id,
    profileId,
    startDate,
    estimatedGoalDate: estimateGoalDate(startDate, context.answers),
    weekDays: weekDays ?? spreadWeekDays(startDate, context.answers.sessionsPerWeek),
    rotation: generateRotation(context),
    completedWorkoutCount: 0,
  };
}

/** Chooses the workouts again. The schedule, the goal date and the position in the rotation stay. */
export function regenerateRotation(plan: Plan, context: PlanContext): Plan {
  return { ...plan, rotation: generateRotation(context), pinnedWorkout: undefined };
}
