import type { CalendarDate } from '@/types/calendar';
import type { Plan, PlanExercise } from '@/types/plan';
import type { WorkoutExercise } from '@/types/workout';

import { fitWorkout, type RankedSlot } from './fitWorkout';
import { generateRotation } from './generateRotation';
import type { PlanContext } from './planContext';
import { rankSlots } from './slotPriority';
import { listExercises, toWorkoutExercises } from './slots';
import { applyDaySwaps, applyPreferences, findUsableExercise } from './substitution';
import { orderSlots } from './workoutOrder';
import { dropUnbalancedFlexion, isMain, MAX_EXERCISE_COUNT } from './workoutRules';

function arrangeSlots(slots: readonly RankedSlot[]): RankedSlot[] {
  return dropUnbalancedFlexion(orderSlots(slots));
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
  completedWorkoutCount: number,
  context: PlanContext,
): RankedSlot[] {
  const slots = rankSlots(rotation, completedWorkoutCount % rotation.length, context);
  const resolved = arrangeSlots(applyPreferences(slots, context.answers.areas, context));
  return arrangeSlots(restoreCoverage(resolved, context));
}

/** Returns the plan's next workout with the permanent preferences applied, not yet fitted. */
export function getUnfittedSlots(plan: Plan, context: PlanContext): RankedSlot[] {
  const slots = resolveWorkout(plan.rotation, plan.completedWorkoutCount, context);
  // A stored rotation can predate exclusions that remove all of its main exercises.
  return listExercises(slots).some(isMain)
    ? slots
    : resolveWorkout(generateRotation(context), plan.completedWorkoutCount, context);
}

/** Returns the plan's next workout as it is played on `date`, within the session length. */
export function getPlanWorkout(
  plan: Plan,
  date: CalendarDate,
  context: PlanContext,
): WorkoutExercise[] {
  // Day swaps refer to the fitted workout, which is the one that the user saw when swapping.
  const fitted = fitWorkout(getUnfittedSlots(plan, context), context);
  const swapped = arrangeSlots(applyDaySwaps(fitted, date, context));
  return toWorkoutExercises(fitWorkout(swapped, context), context);
}
