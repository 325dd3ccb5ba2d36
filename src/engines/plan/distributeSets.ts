import type { Exercise } from '@/types/catalog';

import type { PlanContext } from './planContext';
import { createSlot, getSetSeconds, getTotalSeconds, type Slot } from './slots';
import { getMaxSeconds, getMinSeconds, isMain, MAX_SET_COUNT } from './workoutRules';

/** Below 100, so that amounts can grow before an exercise has to be dropped. */
const TARGET_DURATION_PERCENT = 90;

export function getTargetSeconds({ answers }: PlanContext): number {
  return (getMaxSeconds(answers) * TARGET_DURATION_PERCENT) / 100;
}

/**
 * Adds second and then third sets to the main exercises, in the order of `exercises`, until the
 * workout reaches its target duration.
 */
export function distributeSets(exercises: readonly Exercise[], context: PlanContext): Slot[] {
  const slots = exercises.map(createSlot);
  const mainSlots = slots.filter((slot) => isMain(slot.exercise));
  let totalSeconds = getTotalSeconds(slots, context);

  for (let setCount = 2; setCount <= MAX_SET_COUNT; setCount += 1) {
    // Set counts differ by more than one only when the minimum duration requires it.
    const isPreviousRoundComplete = mainSlots.every((slot) => slot.sets === setCount - 1);
    const targetSeconds = isPreviousRoundComplete
      ? getTargetSeconds(context)
      : getMinSeconds(context.answers);

    for (const slot of mainSlots) {
      const extendedSeconds = totalSeconds + getSetSeconds(slot.exercise, context);
      if (totalSeconds < targetSeconds && extendedSeconds <= getMaxSeconds(context.answers)) {
        slot.sets += 1;
        totalSeconds = extendedSeconds;
      }
    }
  }
  return slots;
}
