/** Returns `items` by descending score. Equal scores keep their order. */
export function sortByScore<Item>(
  items: readonly Item[],
  getScore: (item: Item) => number,
): Item[] {
  return items
    .map((item, index) => ({ item, index, score: getScore(item) }))
    .sort((first, second) => second.score - first.score || first.index - second.index)
    .map(({ item }) => item);
}

/** Returns the first item with the highest score, or undefined when `items` is empty. */
export function findBest<Item>(
  items: readonly Item[],
  getScore: (item: Item) => number,
): Item | undefined {
  const scores = items.map(getScore);
  return items[scores.indexOf(Math.max(...scores))];
}
