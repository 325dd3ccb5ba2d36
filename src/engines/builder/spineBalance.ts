import { isExtension, isLoadedFlexion } from '@/engines/exercises/traits';

import type { Item } from './items';

const MAX_FLEXION_RUN_LENGTH = 2;

/** Drops all loaded flexion when there is no extension, and otherwise each third in a row. */
export function dropUnbalancedFlexion(orderedItems: readonly Item[]): Item[] {
  const hasExtension = orderedItems.some((item) => isExtension(item.exercise));
  const maxRunLength = hasExtension ? MAX_FLEXION_RUN_LENGTH : 0;
  let runLength = 0;
  return orderedItems.filter(({ exercise }) => {
    runLength = isLoadedFlexion(exercise) ? runLength + 1 : 0;
    return runLength <= maxRunLength;
  });
}

export function isSpineBalanced(orderedItems: readonly Item[]): boolean {
  return dropUnbalancedFlexion(orderedItems).length === orderedItems.length;
}
