import { findBest, sortByScore } from '@/engines/builder/ranking';
import type { BodyPosition, Catalog } from '@/types/catalog';

import type { Slot } from './slots';

/** Adjacent positions, the last and the first included, are one easy movement apart. */
const POSITION_CYCLE: readonly BodyPosition[] = [
  'supine',
  'sideLying',
  'prone',
  'allFours',
  'seated',
];

/** The cost of any change of position, in steps along the cycle. */
const POSITION_CHANGE_COST = 2;

/** Every traversal of the cycle: each start position, in both directions. */
const POSITION_SEQUENCES = [POSITION_CYCLE, [...POSITION_CYCLE].reverse()].flatMap((cycle) =>
  cycle.map((_, startIndex) => [...cycle.slice(startIndex), ...cycle.slice(0, startIndex)]),
);

function getTransitionCost(positions: readonly BodyPosition[]): number {
  const cycleIndexes = positions.map((position) => POSITION_CYCLE.indexOf(position));
  return cycleIndexes.reduce((sum, cycleIndex, index) => {
    const distance = Math.abs(cycleIndex - (cycleIndexes[index - 1] ?? cycleIndex));
    const stepCount = Math.min(distance, POSITION_CYCLE.length - distance);
    return stepCount === 0 ? sum : sum + POSITION_CHANGE_COST + stepCount;
  }, 0);
}

function listPositions(slots: readonly Slot[]): BodyPosition[] {
  return slots.map((slot) => slot.exercise.position);
}

/**
 * Returns warm-ups, main exercises and cool-downs, with the main exercises grouped by position in
 * the sequence that has the lowest transition cost. Each group is in catalog order,
 * which is the teaching order.
 */
export function orderSlots<Item extends Slot>(items: readonly Item[], catalog: Catalog): Item[] {
  const slots = sortByScore(items, (slot) => -catalog.exercises.indexOf(slot.exercise));
  const warmUps = slots.filter((slot) => slot.exercise.role === 'warmUp');
  const mains = slots.filter((slot) => slot.exercise.role === 'main');
  const coolDowns = slots.filter((slot) => slot.exercise.role === 'coolDown');
  const warmUpPositions = listPositions(warmUps);
  const mainPositions = listPositions(mains);
  const coolDownPositions = listPositions(coolDowns);

  const sequence = findBest(
    POSITION_SEQUENCES.map((all) => all.filter((position) => mainPositions.includes(position))),
    (positions) => -getTransitionCost([...warmUpPositions, ...positions, ...coolDownPositions]),
  );
  const groupedMains = (sequence ?? POSITION_CYCLE).flatMap((position) =>
    mains.filter((slot) => slot.exercise.position === position),
  );
  return [...warmUps, ...groupedMains, ...coolDowns];
}
