import { sortByScore } from '@/engines/builder/ranking';
import type { Area, Catalog, Exercise } from '@/types/catalog';

interface ExerciseQuery {
  text: string;
  area?: Area;
}

/** Returns lower-case words without accents; an apostrophe does not end a word. */
function splitWords(text: string): string[] {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f'‘’ʼ`]/g, '')
    .split(/[\s!-/:-@[-_{-~\u2010-\u2015“”]+/)
    .filter((word) => word !== '');
}

/** A final "s" is optional, so that "bridges" finds "Bridge". */
function toSingular(word: string): string {
  return word.length > 2 ? word.replace(/s$/, '') : word;
}

/** Each query word has to start at a word of the name, and can continue into the next ones. */
function matchesName(queryWords: readonly string[], name: string): boolean {
  const nameWords = splitWords(name);
  const suffixes = nameWords.map((_, wordIndex) => nameWords.slice(wordIndex).join(''));
  const isFound = (word: string): boolean =>
    suffixes.some((suffix) => suffix.startsWith(toSingular(word)));
  return queryWords.every(isFound) || isFound(queryWords.join(''));
}

/** Returns the matching exercises in alphabetical order, after those that start with the text. */
export function searchExercises({ text, area }: ExerciseQuery, catalog: Catalog): Exercise[] {
  const queryWords = splitWords(text);
  const matches = catalog.exercises
    .filter((exercise) => area === undefined || exercise.areas.includes(area))
    .filter((exercise) => matchesName(queryWords, exercise.name))
    .sort((first, second) => first.name.localeCompare(second.name, 'en'));
  return sortByScore(matches, (exercise) =>
    splitWords(exercise.name).join('').startsWith(queryWords.join('')) ? 1 : 0,
  );
}
