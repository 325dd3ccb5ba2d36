import { isMain } from '@/engines/exercises/traits';
import type { BodyPosition, Exercise, ExerciseRole } from '@/types/catalog';

import type { Item } from './items';

const ROLE_RANKS: Record<ExerciseRole, number> = { warmUp: 0, main: 1, coolDown: 2 };
/** Adjacent positions are one easy movement apart. */
const POSITION_RANKS: Record<BodyPosition, number> = {
  supine: 0,
  sideLying: 1,
  prone: 2,
  allFours: 3,
  seated: 4,
};

/** Warm-ups end supine. So do cool-downs, which start in the position of the last main exercise. */
function getPositionRank({ role, position }: Exercise, lastMainRank: number): number {
  const rank = POSITION_RANKS[position];
  if (role === 'main') return rank;
  if (position === 'supine') return Object.keys(POSITION_RANKS).length;
  return role === 'coolDown' && rank === lastMainRank ? -1 : rank;
}

/** Returns `items` in playing order: by role, then position, then difficulty. */
export function orderItems(items: readonly Item[]): Item[] {
  const lastMainRank = items.reduce(
    (rank, { exercise }) =>
      isMain(exercise) ? Math.max(rank, POSITION_RANKS[exercise.position]) : rank,
    0,
  );
  return [...items].sort(
    ({ exercise: first }, { exercise: second }) =>
      ROLE_RANKS[first.role] - ROLE_RANKS[second.role] ||
      getPositionRank(first, lastMainRank) - getPositionRank(second, lastMainRank) ||
      first.difficulty - second.difficulty ||
      (first.stepIndex ?? 0) - (second.stepIndex ?? 0),
  );
}

export function countPositionChanges(orderedItems: readonly Item[]): number {
  return orderedItems.filter(
    (item, index) =>
      index > 0 && item.exercise.position !== orderedItems[index - 1]?.exercise.position,
  ).length;
}
