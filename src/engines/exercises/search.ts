import type { Area, Exercise } from '@/types/catalog';
import type { Catalog } from '@/types/catalogInterface';

import { isMain } from './traits';

const MATCH_SCORES = { nameStart: 3, name: 2, keyword: 1, none: 0 };

/** By a word of a name, an area or a role. */
const SYNONYMS = new Map([
  ['hundred', ['100']],
  ['belly', ['abs', 'core', 'tummy', 'stomach']],
  ['glutes', ['bum', 'bottom']],
  ['thighs', ['legs']],
  ['coolDown', ['stretches']],
]);

const compareNames = new Intl.Collator('en').compare;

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

/** Each query word has to start at one of `words`, and can continue into the next ones. */
function matchesWords(queryWords: readonly string[], words: readonly string[]): boolean {
  const suffixes = words.map((_, wordIndex) => words.slice(wordIndex).join(''));
  const isFound = (word: string): boolean =>
    suffixes.some((suffix) => suffix.startsWith(toSingular(word)));
  return queryWords.every(isFound) || isFound(queryWords.join(''));
}

/** Returns the words beside its name by which people look for `exercise`. */
function listKeywords(exercise: Exercise, nameWords: readonly string[]): string[] {
  return [...nameWords, ...exercise.areas, ...(isMain(exercise) ? [] : [exercise.role])].flatMap(
    (word) => [word.toLowerCase(), ...(SYNONYMS.get(word) ?? [])],
  );
}

function getMatchScore(exercise: Exercise, queryWords: readonly string[]): number {
  const nameWords = splitWords(exercise.name);
  if (nameWords.join('').startsWith(queryWords.join(''))) return MATCH_SCORES.nameStart;
  if (matchesWords(queryWords, nameWords)) return MATCH_SCORES.name;
  const keywords = listKeywords(exercise, nameWords);
  return matchesWords(queryWords, keywords) ? MATCH_SCORES.keyword : MATCH_SCORES.none;
}

/** Returns the exercises whose name, area or role matches: best match first, then alphabetically. */
export function searchExercises({ text, area }: ExerciseQuery, catalog: Catalog): Exercise[] {
  const queryWords = splitWords(text);
  return catalog.exercises
    .filter((exercise) => area === undefined || exercise.areas.includes(area))
    .map((exercise) => ({ exercise, score: getMatchScore(exercise, queryWords) }))
    .filter(({ score }) => score > MATCH_SCORES.none)
    .sort(
      (first, second) =>
        second.score - first.score || compareNames(first.exercise.name, second.exercise.name),
    )
    .map(({ exercise }) => exercise);
}
