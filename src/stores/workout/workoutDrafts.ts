import { catalog } from '@/catalog/catalog';
import { getChallengeWorkout } from '@/engines/swaps/challengeWorkout';
import { getUser, type PlanRecords } from '@/stores/plan/planSelectors';
import type { CalendarDate } from '@/types/calendar';
import type { ChallengeEnrollment } from '@/types/challenge';
import type { WorkoutDraft } from '@/types/workout';

export function getPlanDraft({ plan, profile }: PlanRecords): WorkoutDraft {
  const { exercises, name, newExerciseId } = plan.nextWorkout;
  return {
    source: { kind: 'plan', planId: plan.id, areas: profile.areas, name, newExerciseId },
    exercises,
  };
}

/** Returns a challenge day as it would be played on `date`. */
export function getChallengeDraft(
  records: PlanRecords,
  { id: enrollmentId, challengeId }: Pick<ChallengeEnrollment, 'id' | 'challengeId'>,
  dayNumber: number,
  date: CalendarDate,
): WorkoutDraft {
  const challenge = catalog.getChallenge(challengeId);
  return {
    source: { kind: 'challenge', enrollmentId, challengeId, dayNumber },
    exercises: getChallengeWorkout(challenge, dayNumber, getUser(records, date)),
  };
}
