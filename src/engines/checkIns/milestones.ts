import { countProgrammeWorkouts, getPhaseIndex } from '@/engines/programme/position';
import { getGoalWeekCount } from '@/engines/programme/schedule';
import type { Milestone } from '@/types/checkIns';
import type { PlanAnswers } from '@/types/profile';
import type { Programme } from '@/types/programme';

export function getMilestoneKey({ planId, weekNumber }: Milestone): string {
  return `${planId}/${weekNumber}`;
}

export function isSameMilestone(first: Milestone, second: Milestone): boolean {
  return getMilestoneKey(first) === getMilestoneKey(second);
}

/** Returns 0 for the start, and the last week of each phase: [0, 3, 6, 9] for nine weeks. */
export function listMilestoneWeeks(answers: PlanAnswers): number[] {
  const weekNumbers = Array.from({ length: getGoalWeekCount(answers) }, (_, index) => index + 1);
  // A week's number is the index of the week after it.
  const endsPhase = (weekNumber: number): boolean =>
    getPhaseIndex(weekNumber, answers) > getPhaseIndex(weekNumber - 1, answers);
  return [0, ...weekNumbers.filter(endsPhase)];
}

export function countCompletedWeeks(programme: Programme, answers: PlanAnswers): number {
  const workoutCount = Math.min(programme.completedWorkoutCount, countProgrammeWorkouts(answers));
  return Math.floor(workoutCount / answers.sessionsPerWeek);
}

/** A milestone is open for the week of workouts after it; the last, until the next programme. */
export function findOpenMilestone(
  programme: Programme,
  answers: PlanAnswers,
): Milestone | undefined {
  const weekNumber = countCompletedWeeks(programme, answers);
  return listMilestoneWeeks(answers).includes(weekNumber)
    ? { planId: programme.id, weekNumber }
    : undefined;
}
