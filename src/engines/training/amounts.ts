import type { Exercise } from '@/types/catalog';
import type { Catalog } from '@/types/catalogInterface';
import type { TrainingState } from '@/types/training';

export const UNCHANGED_PERCENT = 100;

export interface AmountChange {
  exerciseId: string;
  from: number;
  to: number;
}

function clampAmount(exercise: Exercise, amount: number): number {
  return Math.min(exercise.maxAmount, Math.max(exercise.minAmount, amount));
}

/** The result is clamped, since a catalog update can narrow the limits of a stored amount. */
export function getCurrentAmount(training: TrainingState, exercise: Exercise): number {
  return clampAmount(exercise, training.amounts[exercise.id] ?? exercise.baseAmount);
}

/** Returns `percent` of `amount` within the limits. An increase rounds up, a decrease down. */
export function scaleAmount(exercise: Exercise, amount: number, percent: number): number {
  const roundAmount = percent > UNCHANGED_PERCENT ? Math.ceil : Math.floor;
  return clampAmount(exercise, roundAmount((amount * percent) / 100));
}

/** Returns the exercises whose amount differs, in the order of `exerciseIds`. */
export function listAmountChanges(
  before: TrainingState,
  after: TrainingState,
  exerciseIds: readonly string[],
  catalog: Catalog,
): AmountChange[] {
  return exerciseIds
    .flatMap((exerciseId) => catalog.findExercise(exerciseId) ?? [])
    .map((exercise) => ({
      exerciseId: exercise.id,
      from: getCurrentAmount(before, exercise),
      to: getCurrentAmount(after, exercise),
    }))
    .filter(({ from, to }) => from !== to);
}
