import { sortByScore } from '@/engines/builder/ranking';
import type { Exercise } from '@/types/catalog';
import type { PlanExercise } from '@/types/plan';

import { createScorer } from './exerciseScore';
import type { RankedSlot } from './fitWorkout';
import type { PlanContext } from './planContext';
import { listExercises } from './slots';
import { isExtension, isLoadedFlexion, isMain, keepsCoverage } from './workoutRules';

/** The number of core exercises that outrank a workout's last rotating exercise. */
const PROTECTED_CORE_COUNT = 2;

function includesExercise(workout: readonly PlanExercise[], exercise: Exercise): boolean {
  return workout.some((item) => item.exerciseId === exercise.id);
}

/** Returns the core exercises, in drop order, that neither coverage nor the spine rules need. */
function listSpareExercises(core: readonly Exercise[], context: PlanContext): Exercise[] {
  let remaining = [...core];
  for (const exercise of core) {
    const others = remaining.filter((other) => other !== exercise);
    const isSpare =
      others.length >= PROTECTED_CORE_COUNT &&
      keepsCoverage(core, others, context.answers.areas) &&
      (!isExtension(exercise) || others.some(isExtension));
    if (isSpare) {
      remaining = others;
    }
  }
  return core.filter((exercise) => !remaining.includes(exercise));
}

/**
 * Returns the slots of one workout of `rotation` with their priorities. Rotating exercises are
 * dropped first, and core exercises in the same order in every workout, so that shortened workouts
 * still share half of their exercises. One rotating exercise is kept longer, so that they differ.
 */
export function rankSlots(
  rotation: readonly PlanExercise[][],
  workoutIndex: number,
  context: PlanContext,
): RankedSlot[] {
  const { catalog } = context;
  // An id that a catalog update removed is skipped.
  const slots = (rotation[workoutIndex] ?? []).flatMap(({ exerciseId, sets }) => {
    const exercise = catalog.findExercise(exerciseId);
    return exercise === undefined ? [] : [{ exercise, sets }];
  });
  const exercises = listExercises(slots);
  // Replacements are left out of the score, so that a swap does not change which slots are dropped.
  const getScore = createScorer([], {
    ...context,
    preferences: { ...context.preferences, replacements: {} },
  });
  const mains = sortByScore(
    catalog.exercises.filter((exercise) => isMain(exercise) && exercises.includes(exercise)),
    (exercise) => -getScore(exercise),
  );
  const core = mains.filter((main) => rotation.every((other) => includesExercise(other, main)));
  const previousWorkout = rotation.at(workoutIndex - 1) ?? [];
  // The exercise that is kept longer is new today, and needs no extension exercise beside it.
  const rotating = sortByScore(
    mains.filter((main) => !core.includes(main)),
    (main) => (includesExercise(previousWorkout, main) || isLoadedFlexion(main) ? 1 : 0),
  );
  const spareCore = listSpareExercises(core, context);
  const dropOrder = [
    ...rotating.slice(0, -1),
    ...spareCore,
    ...rotating.slice(-1),
    ...core.filter((main) => !spareCore.includes(main)),
  ];
  return slots.map((slot) => ({ ...slot, priority: dropOrder.indexOf(slot.exercise) }));
}
