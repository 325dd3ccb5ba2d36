import { getChallengeWorkout } from '@/engines/swaps/challengeWorkout';
import { toUser } from '@/engines/training/user';
import type { CalendarDate } from '@/types/calendar';
import type { Catalog } from '@/types/catalogInterface';
import type { ChallengeEnrollment } from '@/types/challenge';
import type { PlanRecords } from '@/types/records';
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
  catalog: Catalog,
): WorkoutDraft {
  const challenge = catalog.getChallenge(challengeId);
  return {
    source: { kind: 'challenge', enrollmentId, challengeId, dayNumber },
    exercises: getChallengeWorkout(challenge, dayNumber, toUser(records, date, catalog)),
  };
}
