export function splitWords(text: string): string[] {
  return (
    text
      .toLowerCase()
      .replaceAll('’', "'")
      .match(/[a-z']+/g) ?? []
  );
}

/** Returns the Levenshtein distance: the substituted, deleted and inserted words. */
export function countWordErrors(expectedWords: string[], actualWords: string[]): number {
  let previousRow = Array.from({ length: actualWords.length + 1 }, (_, index) => index);
  for (const [rowIndex, expectedWord] of expectedWords.entries()) {
    const row = [rowIndex + 1];
    for (const [columnIndex, actualWord] of actualWords.entries()) {
      const substitution = previousRow[columnIndex] + (expectedWord === actualWord ? 0 : 1);
      row.push(Math.min(substitution, previousRow[columnIndex + 1] + 1, row[columnIndex] + 1));
    }
    previousRow = row;
  }
  return previousRow[actualWords.length];
}
