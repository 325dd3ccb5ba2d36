import type { CalendarDate } from '@/types/calendar';
import type { ExercisePreferences, Plan, WorkoutTarget } from '@/types/plan';
import type { WorkoutExercise } from '@/types/workout';

import { getChallengeWorkout } from './challengeWorkout';
import type { PlanContext } from './planContext';
import { getPlanWorkout, pinNextWorkout } from './planWorkout';
import { swapForDay, swapPermanently } from './preferenceChanges';
import { listSwapCandidates } from './swapCandidates';

export type SwapScope = 'day' | 'permanent';

export interface Swap {
  exerciseId: string;
  replacementId: string;
  scope: SwapScope;
}

/** A workout as it is played on `date`. */
export interface DatedTarget {
  target: WorkoutTarget;
  date: CalendarDate;
}

export function getTargetWorkout(
  { target, date }: DatedTarget,
  plan: Plan,
  context: PlanContext,
): WorkoutExercise[] {
  if (target.kind === 'plan') {
    return getPlanWorkout(plan, date, context);
  }
  const challenge = context.catalog.getChallenge(target.challengeId);
  return getChallengeWorkout(challenge, target.dayNumber, date, context);
}

/** Returns the records after `swap`, or undefined when its exercise cannot be hidden. */
export function applySwap(
  { exerciseId, replacementId, scope }: Swap,
  date: CalendarDate,
  plan: Plan,
  context: PlanContext,
): { plan: Plan; preferences: ExercisePreferences } | undefined {
  if (scope === 'day') {
    return { plan, preferences: swapForDay(context.preferences, date, exerciseId, replacementId) };
  }
  const result = swapPermanently(context.preferences, exerciseId, replacementId, context.catalog);
  return result.status === 'hidden'
    ? { plan: pinNextWorkout(plan, context), preferences: result.preferences }
    : undefined;
}

function hasSameExercises(first: WorkoutExercise[], second: WorkoutExercise[]): boolean {
  return (
    first.length === second.length &&
    first.every(({ exerciseId, sets }) =>
      second.some((other) => other.exerciseId === exerciseId && other.sets === sets),
    )
  );
}

/**
 * Returns the candidates that replace `exerciseId` and change nothing else in the workout, in each
 * of `scopes`. Each swap is tried out, since it can interact with earlier swaps and substitutes.
 */
export function listSwapOptions(
  workout: DatedTarget,
  exerciseId: string,
  scopes: readonly SwapScope[],
  plan: Plan,
  context: PlanContext,
): WorkoutExercise[] {
  const exercises = getTargetWorkout(workout, plan, context);
  const others = exercises.filter((item) => item.exerciseId !== exerciseId);

  function isOnlyChange(candidate: WorkoutExercise, scope: SwapScope): boolean {
    const swap = { exerciseId, replacementId: candidate.exerciseId, scope };
    const result = applySwap(swap, workout.date, plan, context);
    if (result === undefined) {
      return false;
    }
    const swappedContext = { ...context, preferences: result.preferences };
    const swapped = getTargetWorkout(workout, result.plan, swappedContext);
    return hasSameExercises(swapped, [...others, candidate]);
  }

  return listSwapCandidates({ source: workout.target, exercises }, exerciseId, context).filter(
    (candidate) => scopes.length > 0 && scopes.every((scope) => isOnlyChange(candidate, scope)),
  );
}
