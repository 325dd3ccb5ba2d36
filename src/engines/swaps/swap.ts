import { getClassWorkout } from '@/engines/classes/classWorkout';
import {
  canRemoveExercise,
  swapForDay,
  swapPermanently,
} from '@/engines/exercises/preferenceChanges';
import { describeWorkout } from '@/engines/programme/describeWorkout';
import { getPlanUser } from '@/engines/programme/planNextWorkout';
import type { User } from '@/engines/training/user';
import type { CalendarDate } from '@/types/calendar';
import type { Exercise } from '@/types/catalog';
import type { ExercisePreferences, Plan, WorkoutTarget } from '@/types/plan';
import type { SwappedInExercise } from '@/types/programme';
import type { WorkoutExercise } from '@/types/workout';

import { getChallengeWorkout } from './challengeWorkout';
import { listReplacements, replaceExercise, type SwappableWorkout } from './swapOptions';

export interface Swap {
  exerciseId: string;
  replacementId: string;
  /** The date of a swap for one day. Absent for a swap for good. */
  date?: CalendarDate;
}

export function getTargetWorkout(target: WorkoutTarget, plan: Plan, user: User): SwappableWorkout {
  const { areas, sessionMinutes: minutes } = user.answers;
  if (target.kind === 'plan') return { exercises: plan.nextWorkout.exercises, areas, minutes };
  if (target.kind === 'class') return getClassWorkout(target.selection, user);
  const challenge = user.catalog.getChallenge(target.challengeId);
  const exercises = getChallengeWorkout(challenge, target.dayNumber, user);
  return { exercises, areas: [challenge.area], minutes };
}

export function getSwappedPreferences(
  preferences: ExercisePreferences,
  { exerciseId, replacementId, date }: Swap,
): ExercisePreferences {
  return date === undefined
    ? swapPermanently(preferences, exerciseId, replacementId)
    : swapForDay(preferences, exerciseId, replacementId, date);
}

/**
 * Returns `plan` with `swap` made in its next workout. A replacement that does not fit is only
 * noted, so that the rebuild which the exclusion of the original causes starts with it.
 */
export function swapInPlan(plan: Plan, swap: Swap, user: User): Plan {
  const { nextWorkout } = plan;
  const workout = getTargetWorkout({ kind: 'plan' }, plan, user);
  const isOtherDay = swap.date !== undefined && swap.date !== getPlanUser(plan, user).date;
  if (isOtherDay || !workout.exercises.some((item) => item.exerciseId === swap.exerciseId)) {
    return plan;
  }

  const replacement = user.catalog.getExercise(swap.replacementId);
  const exercises =
    replaceExercise(workout, swap.exerciseId, replacement, user) ?? nextWorkout.exercises;
  const swappedIn: SwappedInExercise[] = [
    ...nextWorkout.swappedIn,
    { exerciseId: replacement.id, replacedId: swap.exerciseId },
  ];
  const description = describeWorkout(exercises, nextWorkout.name.effort, plan, user);
  return { ...plan, nextWorkout: { exercises, swappedIn, ...description } };
}

/** Returns the exercises that can replace `original` in the workout, and change nothing else. */
export function listSwapOptions(
  target: WorkoutTarget,
  original: Exercise,
  plan: Plan,
  user: User,
): WorkoutExercise[] {
  if (!canRemoveExercise(user.preferences, original.id, user.catalog)) return [];
  const workout = getTargetWorkout(target, plan, user);
  if (target.kind === 'plan') return listReplacements(workout, original, getPlanUser(plan, user));

  // A challenge day or a class is derived, so a swap is tried out: it can interact with the substitutes.
  const keptIds = workout.exercises
    .map((item) => item.exerciseId)
    .filter((id) => id !== original.id);
  return listReplacements(workout, original, user).filter(({ exerciseId: replacementId }) => {
    const preferences = swapPermanently(user.preferences, original.id, replacementId);
    const { exercises } = getTargetWorkout(target, plan, { ...user, preferences });
    const expectedIds = [...keptIds, replacementId];
    return (
      exercises.length === expectedIds.length &&
      exercises.every((item) => expectedIds.includes(item.exerciseId))
    );
  });
}
