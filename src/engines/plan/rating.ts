import type { Catalog, Exercise } from '@/types/catalog';
import type { Progression } from '@/types/plan';
import type { Rating } from '@/types/workout';

const TOO_EASY_PERCENT = 115;
const TOO_HARD_PERCENT = 85;
const JUST_RIGHT_PERCENT = 105;
const UNCHANGED_PERCENT = 100;

export interface AmountChange {
  exerciseId: string;
  from: number;
  to: number;
}

function clampAmount(exercise: Exercise, amount: number): number {
  return Math.min(exercise.maxAmount, Math.max(exercise.minAmount, amount));
}

/** The result is clamped, since a catalog update can narrow the limits of a stored amount. */
export function getCurrentAmount(progression: Progression, exercise: Exercise): number {
  return clampAmount(exercise, progression.amounts[exercise.id] ?? exercise.baseAmount);
}

/** Returns `percent` of `amount` within the limits. An increase rounds up, a decrease down. */
export function scaleAmount(exercise: Exercise, amount: number, percent: number): number {
  const roundAmount = percent > UNCHANGED_PERCENT ? Math.ceil : Math.floor;
  return clampAmount(exercise, roundAmount((amount * percent) / 100));
}

function getRatingPercent(rating: Rating, justRightStreak: number): number {
  switch (rating) {
    case 'tooEasy':
      return TOO_EASY_PERCENT;
    case 'tooHard':
      return TOO_HARD_PERCENT;
    case 'justRight':
      return justRightStreak % 2 === 0 ? JUST_RIGHT_PERCENT : UNCHANGED_PERCENT;
  }
}

/** Skips duplicates, and ids that a catalog update removed after the workout was stored. */
function listRatedExercises(exerciseIds: readonly string[], catalog: Catalog): Exercise[] {
  return [...new Set(exerciseIds)].flatMap((exerciseId) => catalog.findExercise(exerciseId) ?? []);
}

export function applyRating(
  progression: Progression,
  exerciseIds: readonly string[],
  rating: Rating,
  catalog: Catalog,
): Progression {
  const justRightStreak = rating === 'justRight' ? progression.justRightStreak + 1 : 0;
  const percent = getRatingPercent(rating, justRightStreak);
  const amounts = { ...progression.amounts };
  const limitStreaks = { ...progression.limitStreaks };

  for (const exercise of listRatedExercises(exerciseIds, catalog)) {
    const currentAmount = getCurrentAmount(progression, exercise);
    const nextAmount = scaleAmount(exercise, currentAmount, percent);
    amounts[exercise.id] = nextAmount;
    if (rating !== 'justRight' && nextAmount === currentAmount) {
      limitStreaks[exercise.id] = (limitStreaks[exercise.id] ?? 0) + 1;
    } else {
      delete limitStreaks[exercise.id];
    }
  }
  return { ...progression, amounts, justRightStreak, limitStreaks };
}

/** Returns the exercises whose amount differs, in the order of `exerciseIds`. */
export function listAmountChanges(
  before: Progression,
  after: Progression,
  exerciseIds: readonly string[],
  catalog: Catalog,
): AmountChange[] {
  return listRatedExercises(exerciseIds, catalog)
    .map((exercise) => ({
      exerciseId: exercise.id,
      from: getCurrentAmount(before, exercise),
      to: getCurrentAmount(after, exercise),
    }))
    .filter(({ from, to }) => from !== to);
}
