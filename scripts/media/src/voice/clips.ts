/** Lists every clip of every voice from the catalog's texts. */
import { join } from 'node:path';

import exerciseTexts from '../../../../src/catalog/coaching/exerciseTexts.json';
import lessons from '../../../../src/catalog/coaching/lessons.json';
import phrases from '../../../../src/catalog/coaching/phrases.json';
import exercises from '../../../../src/catalog/exercises.json';
import {
  getClipId,
  getClipKey,
  getSetUpClipId,
  TONE_CLIP_ID,
} from '../../../../src/engines/script/mediaKeys';
import { COACH_VOICES, type CoachVoice } from '../../../../src/types/coach';
import type { ExerciseTexts } from '../../../../src/types/coaching';
import { REPOSITORY_DIRECTORY } from '../output/paths';

export interface Phrase {
  id: string;
  kind: 'bundled' | 'name' | 'setUp' | 'other';
  /** Empty for the tone. */
  text: string;
}

export interface Clip extends Phrase {
  voice: CoachVoice;
  key: string;
  filePath: string;
}

export const BUNDLED_DIRECTORY = join(REPOSITORY_DIRECTORY, 'assets/voice');
export const DOWNLOADED_DIRECTORY = join(REPOSITORY_DIRECTORY, 'server/media');

/** Returns every string in `value`, at any depth. */
function listStrings(value: unknown): string[] {
  if (typeof value === 'string') return [value];
  return value ? Object.values(value).flatMap(listStrings) : [];
}

function createPhrases(kind: Phrase['kind'], texts: unknown): Phrase[] {
  return listStrings(texts).map((text) => ({ id: getClipId(text), kind, text }));
}

function listExercisePhrases(exercise: (typeof exercises)[number]): Phrase[] {
  const { setUp, phases, ...otherTexts } = (exerciseTexts as Record<string, ExerciseTexts>)[
    exercise.id
  ];
  return [
    ...createPhrases('name', exercise.name),
    { id: getSetUpClipId(exercise), kind: 'setUp', text: setUp },
    ...createPhrases('other', [phases.map(({ text }) => text), otherTexts]),
  ];
}

/** Returns each phrase once. Throws if two texts differ only in punctuation or case. */
export function removeDuplicates(allPhrases: Phrase[]): Phrase[] {
  const phrasesById = new Map<string, Phrase>();
  for (const phrase of allPhrases) {
    const first = phrasesById.get(phrase.id) ?? phrase;
    if (first.text !== phrase.text) {
      throw new Error(
        `clip id "${phrase.id}" must have one text, received "${first.text}" and "${phrase.text}"`,
      );
    }
    phrasesById.set(phrase.id, first);
  }
  return [...phrasesById.values()];
}

function createClip(phrase: Phrase, voice: CoachVoice): Clip {
  const key = getClipKey(phrase.id, voice);
  const directory = phrase.kind === 'bundled' ? BUNDLED_DIRECTORY : DOWNLOADED_DIRECTORY;
  return { ...phrase, voice, key, filePath: join(directory, key) };
}

const lessonTexts = lessons.flatMap(({ parts }) =>
  parts.flatMap(({ lines }) => lines.map(({ text }) => text)),
);

export const clips: Clip[] = removeDuplicates([
  { id: TONE_CLIP_ID, kind: 'bundled', text: '' },
  ...createPhrases('bundled', phrases.bundled),
  ...createPhrases('other', phrases.downloaded),
  ...exercises.flatMap(listExercisePhrases),
  ...createPhrases('other', lessonTexts),
]).flatMap((phrase) => COACH_VOICES.map((voice) => createClip(phrase, voice)));

export function getClip(key: string): Clip {
  const clip = clips.find((candidate) => candidate.key === key);
  if (!clip)
    throw new Error(`key must be a clip's file name, such as bridge.cue.mp3, received "${key}"`);
  return clip;
}
