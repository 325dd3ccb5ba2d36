/** Returns functions that draw the same values for the same `seed`. */
export function createRandom(seed: number) {
  let state = seed;
  /** The Park-Miller generator. Returns a number between 0 and 1. */
  function getNumber(): number {
    state = (state * 48_271) % 2_147_483_647;
    return state / 2_147_483_647;
  }
  return {
    getNumber,
    pickOne: <Item>(items: readonly Item[]) =>
      items[Math.floor(getNumber() * items.length)] as Item,
    pickSome: <Item>(items: readonly Item[], share: number) =>
      items.filter(() => getNumber() < share),
  };
}
