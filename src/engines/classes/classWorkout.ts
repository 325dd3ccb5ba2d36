import type { BuiltWorkout } from '@/engines/builder/buildWorkout';
import type { SwappableWorkout } from '@/engines/swaps/swapOptions';
import type { User } from '@/engines/training/user';
import { AREAS, type Area } from '@/types/catalog';
import type { ClassSelection } from '@/types/classes';
import type { WorkoutTarget } from '@/types/plan';

import { buildCustomWorkout } from './customWorkout';
import { READY_MADE_CLASSES } from './readyMadeClasses';
import { buildReadyMadeWorkout } from './readyMadeWorkout';

export type ClassWorkout = BuiltWorkout & Omit<SwappableWorkout, 'exercises'>;

export function getClassAreas(selection: ClassSelection): readonly Area[] {
  if (selection.kind === 'readyMade') return READY_MADE_CLASSES[selection.id].areas;
  return selection.focus === 'wholeBody' ? AREAS : [selection.focus];
}

/** Returns the silence at the end of a workout, which only a ready-made class can have. */
export function getStillnessSeconds(target: WorkoutTarget): number {
  if (target.kind !== 'class' || target.selection.kind !== 'readyMade') return 0;
  return READY_MADE_CLASSES[target.selection.id].stillnessSeconds ?? 0;
}

/** Returns a class as it is played on `user.date`. */
export function getClassWorkout(selection: ClassSelection, user: User): ClassWorkout {
  const areas = getClassAreas(selection);
  if (selection.kind === 'readyMade') {
    // Its length follows from its exercises, so no time limit applies to a swap.
    const workout = buildReadyMadeWorkout(READY_MADE_CLASSES[selection.id], user);
    return { ...workout, areas, minutes: Infinity };
  }
  const { minutes, effort } = selection;
  const workout = buildCustomWorkout({ areas, minutes, effort, pace: user.pace }, user);
  return { ...workout, areas, minutes };
}
