import { getShortfall, type Shortfall } from '@/engines/builder/shortfall';
import { getDayStatus, getUnlockDate } from '@/engines/challenges/enrollment';
import { getClassWorkout } from '@/engines/classes/classWorkout';
import { getDueDate, getHomeState } from '@/engines/home/homeState';
import { getSetCaps } from '@/engines/programme/setRanges';
import { getChallengeShortfall } from '@/engines/swaps/challengeWorkout';
import { getTargetWorkout } from '@/engines/swaps/swap';
import type { SwappableWorkout } from '@/engines/swaps/swapOptions';
import { toUser, type User } from '@/engines/training/user';
import type { CalendarDate } from '@/types/calendar';
import type { Catalog } from '@/types/catalogInterface';
import type { ClassSelection } from '@/types/classes';
import type { WorkoutTarget } from '@/types/plan';
import type { LoadedRecords, PlanRecords } from '@/types/records';
import type { Workout, WorkoutDraft, WorkoutExercise } from '@/types/workout';

import { findResumableWorkout } from './openWorkouts';
import { getChallengeDraft, getPlanDraft } from './workoutDrafts';

type OverviewRecords = LoadedRecords & PlanRecords;
type ChallengeTarget = Extract<WorkoutTarget, { kind: 'challenge' }>;

type WorkoutAvailability =
  | { kind: 'started'; draft: Workout }
  | { kind: 'due'; draft: WorkoutDraft }
  /** The plan's workout on a rest day, which can be played ahead of `dueDate`. */
  | { kind: 'early'; draft: WorkoutDraft; dueDate: CalendarDate }
  /** A locked challenge day, or the plan's workout once today's is done. */
  | { kind: 'later'; draft?: undefined; dueDate: CalendarDate }
  | { kind: 'notJoined'; draft?: undefined };

export interface WorkoutOverview {
  target: WorkoutTarget;
  /** The date on which it is played: today, unless it is due later. */
  date: CalendarDate;
  availability: WorkoutAvailability;
  exercises: WorkoutExercise[];
  shortfall?: Shortfall;
}

function getPlanAvailability(records: OverviewRecords, today: CalendarDate): WorkoutAvailability {
  const week = records.history.getWeek(today);
  const state = getHomeState(records.plan, week, today);
  const dueDate = getDueDate(records.plan, week, today);
  switch (state.kind) {
    case 'inProgress':
      return { kind: 'started', draft: state.workout };
    case 'workoutDay':
      return { kind: 'due', draft: getPlanDraft(records) };
    case 'restDay':
      return { kind: 'early', draft: getPlanDraft(records), dueDate };
    case 'done':
      return { kind: 'later', dueDate };
  }
}

function getChallengeAvailability(
  records: OverviewRecords,
  { challengeId, dayNumber }: ChallengeTarget,
  today: CalendarDate,
  catalog: Catalog,
): WorkoutAvailability {
  const enrollment = records.activeEnrollments.find((other) => other.challengeId === challengeId);
  if (!enrollment) return { kind: 'notJoined' };
  if (getDayStatus(enrollment, dayNumber, today) === 'locked') {
    return { kind: 'later', dueDate: getUnlockDate(enrollment, dayNumber, today) };
  }
  const draft = getChallengeDraft(records, enrollment, dayNumber, today, catalog);
  const workout = findResumableWorkout(records, draft.source, today);
  return workout ? { kind: 'started', draft: workout } : { kind: 'due', draft };
}

/** A class can be played on any day. */
function getClassOverview(
  records: OverviewRecords,
  selection: ClassSelection,
  date: CalendarDate,
  catalog: Catalog,
): WorkoutOverview {
  const target = { kind: 'class', selection } as const;
  const workout = findResumableWorkout(records, target, date);
  if (workout) {
    return {
      target,
      date,
      availability: { kind: 'started', draft: workout },
      exercises: workout.exercises,
    };
  }
  const { exercises, shortfall } = getClassWorkout(selection, toUser(records, date, catalog));
  const draft = { source: target, exercises };
  return { target, date, availability: { kind: 'due', draft }, exercises, shortfall };
}

function getPlanShortfall(workout: SwappableWorkout, user: User): Shortfall | undefined {
  const shortfall = getShortfall(workout.exercises, workout, user);
  if (!shortfall?.isShorter || shortfall.reason !== 'fewExercises') return shortfall;
  const setCaps = getSetCaps(user.training);
  const isCapped = workout.exercises.some(({ exerciseId }) => setCaps.has(exerciseId));
  return isCapped ? { ...shortfall, reason: 'cappedSets' } : shortfall;
}

export function getWorkoutOverview(
  records: OverviewRecords,
  target: WorkoutTarget,
  today: CalendarDate,
  catalog: Catalog,
): WorkoutOverview {
  if (target.kind === 'class') return getClassOverview(records, target.selection, today, catalog);
  const availability =
    target.kind === 'plan'
      ? getPlanAvailability(records, today)
      : getChallengeAvailability(records, target, today, catalog);
  // Today's day swaps do not apply to a workout that cannot be played today.
  const date = availability.kind === 'later' ? availability.dueDate : today;
  if (availability.kind === 'started') {
    return { target, date, availability, exercises: availability.draft.exercises };
  }

  const user = toUser(records, date, catalog);
  const workout = getTargetWorkout(target, records.plan, user);
  const exercises = [...workout.exercises];
  const shortfall =
    target.kind === 'plan'
      ? getPlanShortfall(workout, user)
      : getChallengeShortfall(
          catalog.getChallenge(target.challengeId),
          target.dayNumber,
          exercises,
          user,
        );
  return { target, date, availability, exercises, shortfall };
}
