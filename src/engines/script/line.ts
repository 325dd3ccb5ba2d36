import type { CoachVoice } from '@/types/coach';
import type { CoachCatalog } from '@/types/coaching';

import type { CueKind } from './cue';
import { getClipId } from './mediaKeys';

/** A phrase that has been spoken this often in one script is no longer picked. */
const MAX_PHRASE_USES = 5;
const MAX_SINGLE_CLIP_NUMBER = 20;

/** Words that have no time yet. */
export interface Line {
  kind: CueKind;
  clipIds: string[];
  text: string;
  seconds: number;
}

/** The coach of one script, who remembers how often each clip has been spoken. */
export interface Speaker {
  coach: CoachCatalog;
  voice: CoachVoice;
  useCounts: Map<string, number>;
}

export function createSpeaker(coach: CoachCatalog, voice: CoachVoice): Speaker {
  return { coach, voice, useCounts: new Map() };
}

export function createClipLine(
  speaker: Speaker,
  kind: CueKind,
  clipIds: string[],
  text: string,
): Line {
  const seconds = clipIds.reduce(
    (sum, clipId) => sum + speaker.coach.getClipSeconds(clipId, speaker.voice),
    0,
  );
  return { kind, clipIds, text, seconds };
}

/** Returns one sentence from `texts`, each of which has the words of one clip. */
export function createLine(speaker: Speaker, kind: CueKind, ...texts: string[]): Line {
  const words = texts.join(' ').replaceAll(' ,', ',');
  const sentence =
    words.charAt(0).toUpperCase() + words.slice(1) + (words.endsWith('.') ? '' : '.');
  return createClipLine(speaker, kind, texts.map(getClipId), sentence);
}

/** Returns the least used of `variants`, with ties broken from index `rotation` onwards. */
export function pickLine(
  speaker: Speaker,
  kind: CueKind,
  variants: readonly string[],
  rotation = 0,
): Line | undefined {
  const startIndex = rotation % variants.length;
  let pickedText: string | undefined;
  let lowestUseCount = MAX_PHRASE_USES;
  for (const text of [...variants.slice(startIndex), ...variants.slice(0, startIndex)]) {
    const useCount = speaker.useCounts.get(getClipId(text)) ?? 0;
    if (useCount < lowestUseCount) [pickedText, lowestUseCount] = [text, useCount];
  }
  return pickedText === undefined ? undefined : createLine(speaker, kind, pickedText);
}

export function hasSpoken({ useCounts }: Speaker, { clipIds }: Line): boolean {
  return clipIds.every((clipId) => useCounts.has(clipId));
}

/** Returns ['twenty', 'four'] for 24. */
export function listNumberTexts({ coach }: Speaker, value: number): string[] {
  const ones = value % 10;
  const parts = value <= MAX_SINGLE_CLIP_NUMBER || ones === 0 ? [value] : [value - ones, ones];
  return parts.map((part) => {
    const text = coach.phrases.numbers[part];
    if (!text) throw new Error(`value must be an integer from 1 to 69, received ${value}`);
    return text;
  });
}

export function createCountLine(speaker: Speaker, count: number): Line {
  return createLine(speaker, 'count', ...listNumberTexts(speaker, count));
}
