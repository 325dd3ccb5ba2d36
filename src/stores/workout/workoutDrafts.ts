import { catalog } from '@/catalog/catalog';
import { getChallengeWorkout } from '@/engines/plan/challengeWorkout';
import { getPlanWorkout } from '@/engines/plan/planWorkout';
import { formatAreas } from '@/engines/text/format';
import { getPlanContext, type PlanRecords } from '@/stores/plan/planSelectors';
import type { CalendarDate } from '@/types/calendar';
import type { ChallengeEnrollment } from '@/types/challenge';
import type { WorkoutDraft } from '@/types/workout';

/** Returns the next plan workout as it would be played on `date`. */
export function getPlanDraft(records: PlanRecords, date: CalendarDate): WorkoutDraft {
  return {
    source: { kind: 'plan', planId: records.plan.id },
    title: formatAreas(records.profile.areas),
    exercises: getPlanWorkout(records.plan, date, getPlanContext(records)),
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
    title: `${challenge.title}, day ${dayNumber}`,
    exercises: getChallengeWorkout(challenge, dayNumber, date, getPlanContext(records)),
  };
}
