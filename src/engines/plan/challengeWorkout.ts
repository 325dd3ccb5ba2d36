import type { CalendarDate } from '@/types/calendar';
import type { Challenge } from '@/types/catalog';
import type { WorkoutExercise } from '@/types/workout';

import { listPool } from './exercisePool';
import type { PlanContext } from './planContext';
import { createSlot, listExercises, type Slot, toWorkoutExercises } from './slots';
import { applyDaySwaps, applyPreferences } from './substitution';
import { orderSlots } from './workoutOrder';
import { dropUnbalancedFlexion, isLoadedFlexion, isMain, isSpineBalanced } from './workoutRules';

const FALLBACK_EXERCISE_COUNT = 3;

/** An unchanged day keeps the order in which the catalog lists it. */
function arrangeSlots(
  slots: Slot[],
  listedSlots: readonly Slot[],
  { catalog }: PlanContext,
): Slot[] {
  const isUnchanged =
    slots.length === listedSlots.length &&
    slots.every((slot, index) => slot.exercise === listedSlots[index]?.exercise);
  if (isUnchanged) {
    return slots;
  }
  const ordered = orderSlots(slots, catalog);
  return isSpineBalanced(listedSlots) ? dropUnbalancedFlexion(ordered) : ordered;
}

/** Returns main exercises for a day whose own are all excluded, of its area where possible. */
function listFallbackSlots(challenge: Challenge, context: PlanContext): Slot[] {
  const answers = { ...context.answers, areas: [challenge.area] };
  return listPool('main', { ...context, answers })
    .filter((exercise) => !isLoadedFlexion(exercise))
    .slice(0, FALLBACK_EXERCISE_COUNT)
    .map(createSlot);
}

export function listDaySlots(
  challenge: Challenge,
  dayNumber: number,
  { catalog }: PlanContext,
): Slot[] {
  const exerciseIds = challenge.dailyExerciseIds[dayNumber - 1];
  if (exerciseIds === undefined) {
    throw new Error(
      `dayNumber must be 1-${challenge.dailyExerciseIds.length}, received ${dayNumber}`,
    );
  }
  return [...new Set(exerciseIds)].map((id) => createSlot(catalog.getExercise(id)));
}

/** Returns one set of each exercise of a challenge day, as it is played on `date`. */
export function getChallengeWorkout(
  challenge: Challenge,
  dayNumber: number,
  date: CalendarDate,
  context: PlanContext,
): WorkoutExercise[] {
  const listed = listDaySlots(challenge, dayNumber, context);
  const resolved = arrangeSlots(
    applyPreferences(listed, [challenge.area], context),
    listed,
    context,
  );
  const needsFallback =
    resolved.length === 0 ||
    (listExercises(listed).some(isMain) && !listExercises(resolved).some(isMain));
  const slots = needsFallback
    ? orderSlots([...resolved, ...listFallbackSlots(challenge, context)], context.catalog)
    : resolved;
  return toWorkoutExercises(
    arrangeSlots(applyDaySwaps(slots, date, context), slots, context),
    context,
  );
}
