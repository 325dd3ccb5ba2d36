import fc from 'fast-check';

/** Generates `stepCount` pairs of an action's name and an index that selects the action's input. */
export function createStepsArbitrary(actionNames: string[], stepCount: number) {
  return fc.array(fc.tuple(fc.constantFrom(...actionNames), fc.nat(1000)), {
    minLength: stepCount,
    maxLength: stepCount,
  });
}

export function selectItem<Item>(items: readonly Item[], index: number) {
  return items[index % items.length];
}
