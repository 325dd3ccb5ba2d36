import { toItems, toWorkoutExercise } from '@/engines/builder/items';
import { buildQuickWorkout } from '@/engines/builder/quickWorkout';
import { getTargetPath } from '@/engines/programme/path';
import { getChallengeWorkout } from '@/engines/swaps/challengeWorkout';
import { toUser, type User } from '@/engines/training/user';
import type { CalendarDate } from '@/types/calendar';
import type { Catalog } from '@/types/catalogInterface';
import type { ChallengeEnrollment } from '@/types/challenge';
import type { Programme } from '@/types/programme';
import type { PlanRecords } from '@/types/records';
import type { Workout, WorkoutDraft } from '@/types/workout';

export function getPlanDraft({ plan, profile }: PlanRecords): WorkoutDraft {
  const { exercises, name, newExerciseId } = plan.nextWorkout;
  return {
    source: { kind: 'plan', planId: plan.id, areas: profile.areas, name, newExerciseId },
    exercises,
  };
}

/** Returns the 5-minute version of `draft`. A plan workout keeps its hardest step to the target. */
export function getQuickDraft(
  { source, exercises }: WorkoutDraft,
  programme: Programme,
  user: User,
): WorkoutDraft {
  if (source.kind !== 'plan') {
    return { source, exercises: buildQuickWorkout(exercises, [], user) };
  }
  const goalStep = getTargetPath(programme, user)?.steps.findLast((step) =>
    exercises.some((item) => item.exerciseId === step.exercise.id),
  );
  return {
    source,
    exercises: buildQuickWorkout(exercises, [source.newExerciseId, goalStep?.exercise.id], user),
  };
}

/**
 * Returns `workout` for Start over, with the lowered amounts after "Too hard". Raised amounts are
 * not applied, since they could exceed the workout's length.
 */
export function getRestartDraft({ source, exercises, rating }: Workout, user: User): WorkoutDraft {
  if (rating !== 'tooHard') return { source, exercises };
  return { source, exercises: toItems(exercises, user).map(toWorkoutExercise) };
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
