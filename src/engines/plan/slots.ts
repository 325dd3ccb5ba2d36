import { getExerciseSeconds, getWorkoutSeconds } from '@/engines/workout/durations';
import type { Exercise } from '@/types/catalog';
import type { PlanExercise } from '@/types/plan';
import type { WorkoutExercise } from '@/types/workout';

import type { PlanContext } from './planContext';
import { getCurrentAmount } from './rating';

/** An exercise of a workout that is being assembled. Its amount is read from the progression. */
export interface Slot {
  exercise: Exercise;
  sets: number;
}

export function createSlot(exercise: Exercise): Slot {
  return { exercise, sets: 1 };
}

export function listExercises(slots: readonly Slot[]): Exercise[] {
  return slots.map((slot) => slot.exercise);
}

export function toSlots(items: readonly WorkoutExercise[], { catalog }: PlanContext): Slot[] {
  return items.map(({ exerciseId, sets }) => ({ exercise: catalog.getExercise(exerciseId), sets }));
}

export function toPlanExercise({ exercise, sets }: Slot): PlanExercise {
  return { exerciseId: exercise.id, sets };
}

export function toWorkoutExercise({ exercise, sets }: Slot, context: PlanContext): WorkoutExercise {
  return { exerciseId: exercise.id, amount: getCurrentAmount(context.progression, exercise), sets };
}

export function toWorkoutExercises(
  slots: readonly Slot[],
  context: PlanContext,
): WorkoutExercise[] {
  return slots.map((slot) => toWorkoutExercise(slot, context));
}

/** Returns the duration of one set at the current amount, with its rest. */
export function getSetSeconds(exercise: Exercise, context: PlanContext): number {
  return getExerciseSeconds(toWorkoutExercise(createSlot(exercise), context), context.catalog);
}

/** Returns the duration of the whole track at the current amounts. */
export function getTotalSeconds(slots: readonly Slot[], context: PlanContext): number {
  return getWorkoutSeconds(toWorkoutExercises(slots, context), context.catalog);
}
