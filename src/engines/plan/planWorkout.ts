import { findBest, sortByScore } from '@/engines/builder/ranking';
import type { CalendarDate } from '@/types/calendar';
import type { Plan, PlanExercise } from '@/types/plan';
import type { WorkoutExercise } from '@/types/workout';

import { fitWorkout, isWithinLimits, type RankedSlot } from './fitWorkout';
import { generateRotation } from './generateRotation';
import type { PlanContext } from './planContext';
import { applyRating } from './rating';
import { rankSlots } from './slotPriority';
import { listExercises, toPlanExercise, toWorkoutExercises } from './slots';
import { applyDaySwaps, applyPreferences, findUsableExercise } from './substitution';
import { orderSlots } from './workoutOrder';
import { isLoadedFlexion, isMain, isSpineBalanced, MAX_EXERCISE_COUNT } from './workoutRules';

/** Orders the slots, and drops loaded flexion by ascending priority until the spine rules hold. */
function arrangeSlots(slots: readonly RankedSlot[], context: PlanContext): RankedSlot[] {
  const ordered = orderSlots(slots, context.catalog);
  if (isSpineBalanced(ordered)) {
    return ordered;
  }
  const flexionSlots = slots.filter((slot) => isLoadedFlexion(slot.exercise));
  const dropped = findBest(flexionSlots, (slot) => -slot.priority);
  return arrangeSlots(
    slots.filter((slot) => slot !== dropped),
    context,
  );
}

/** Adds a main exercise for each chosen area that a replacement left uncovered. */
function restoreCoverage(slots: readonly RankedSlot[], context: PlanContext): RankedSlot[] {
  const restored = [...slots];
  for (const area of context.answers.areas) {
    const exercises = listExercises(restored);
    if (exercises.some((exercise) => exercise.areas.includes(area))) {
      continue;
    }
    const candidates = context.catalog.exercises.filter(
      (candidate) => isMain(candidate) && candidate.areas.includes(area),
    );
    const exercise = findUsableExercise(candidates, exercises, context);
    if (exercise?.areas.includes(area)) {
      restored.push({ exercise, sets: 1, priority: MAX_EXERCISE_COUNT });
    }
  }
  return restored;
}

function resolveWorkout(
  rotation: readonly PlanExercise[][],
  workoutNumber: number,
  context: PlanContext,
): RankedSlot[] {
  const slots = rankSlots(rotation, (workoutNumber + rotation.length) % rotation.length, context);
  // An exercise that two slots resolve to stays in the one that is dropped later.
  const byPriority = sortByScore(slots, (slot) => slot.priority);
  const resolved = arrangeSlots(
    applyPreferences(byPriority, context.answers.areas, context),
    context,
  );
  return arrangeSlots(restoreCoverage(resolved, context), context);
}

/**
 * Returns the previous and the next workout at their largest. A rating lies between them and this
 * one, so their amounts are at most one step lower than the current ones.
 */
function listAdjacentWorkouts(plan: Plan, context: PlanContext): RankedSlot[][] {
  const exerciseIds = context.catalog.exercises.map((exercise) => exercise.id);
  const progression = applyRating(context.progression, exerciseIds, 'tooHard', context.catalog);
  return [plan.completedWorkoutCount - 1, plan.completedWorkoutCount + 1].map((workoutNumber) =>
    fitWorkout(resolveWorkout(plan.rotation, workoutNumber, context), [], {
      ...context,
      progression,
    }),
  );
}

/** Returns undefined when no workout is pinned, or exclusions leave it no main exercise. */
function resolvePinnedWorkout(plan: Plan, context: PlanContext): RankedSlot[] | undefined {
  const { pinnedWorkout, completedWorkoutCount } = plan;
  if (pinnedWorkout?.workoutNumber !== completedWorkoutCount) {
    return undefined;
  }
  const rotation = plan.rotation.map((workout, workoutIndex) =>
    workoutIndex === completedWorkoutCount % plan.rotation.length
      ? pinnedWorkout.exercises
      : workout,
  );
  const slots = resolveWorkout(rotation, completedWorkoutCount, context);
  return listExercises(slots).some(isMain) ? slots : undefined;
}

/** Returns the plan's next workout without day swaps, before and after it is fitted to the time. */
export function getPlanSlots(
  plan: Plan,
  context: PlanContext,
): { unfitted: RankedSlot[]; fitted: RankedSlot[] } {
  const stored = resolveWorkout(plan.rotation, plan.completedWorkoutCount, context);
  // A stored rotation can predate exclusions that remove all of its main exercises.
  const unfitted = listExercises(stored).some(isMain)
    ? stored
    : resolveWorkout(generateRotation(context), plan.completedWorkoutCount, context);
  const slots = resolvePinnedWorkout(plan, context) ?? unfitted;
  const fitted = isWithinLimits(slots, context)
    ? slots
    : fitWorkout(slots, listAdjacentWorkouts(plan, context), context);
  return { unfitted, fitted };
}

/** Keeps the next workout's exercises and sets, which a refit after a swap could change. */
export function pinNextWorkout(plan: Plan, context: PlanContext): Plan {
  const exercises = getPlanSlots(plan, context).fitted.map(toPlanExercise);
  return { ...plan, pinnedWorkout: { workoutNumber: plan.completedWorkoutCount, exercises } };
}

/** Returns the plan's next workout as it is played on `date`, within the session length. */
export function getPlanWorkout(
  plan: Plan,
  date: CalendarDate,
  context: PlanContext,
): WorkoutExercise[] {
  // Day swaps refer to the fitted workout, which is the one that the user saw when swapping.
  const swapped = arrangeSlots(
    applyDaySwaps(getPlanSlots(plan, context).fitted, date, context),
    context,
  );
  return toWorkoutExercises(fitWorkout(swapped, [], context), context);
}
