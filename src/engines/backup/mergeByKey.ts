function isRankHigher(rank: readonly number[], otherRank: readonly number[]): boolean {
  const differences = rank.map((value, index) => value - (otherRank[index] ?? 0));
  return (differences.find((difference) => difference !== 0) ?? 0) > 0;
}

/**
 * Returns one entry for each key, in order of first appearance: the one with the highest rank, and
 * of equal ones the first. Ranks are compared value by value.
 */
export function mergeByKey<Entry>(
  entries: readonly Entry[],
  getKey: (entry: Entry) => string,
  getRank: (entry: Entry) => number[] = () => [],
): Entry[] {
  const entriesByKey = new Map<string, Entry>();
  for (const entry of entries) {
    const kept = entriesByKey.get(getKey(entry));
    if (!kept || isRankHigher(getRank(entry), getRank(kept)))
      entriesByKey.set(getKey(entry), entry);
  }
  return [...entriesByKey.values()];
}
