import { getClipId } from '@/engines/script/mediaKeys';
import { FRAME_SECONDS } from '@/engines/track/mp3';
import { COACH_VOICES } from '@/types/coach';
import type { CoachCatalog, ExerciseTexts } from '@/types/coaching';

import clipsJson from './coaching/clips.json';
import exerciseTextsJson from './coaching/exerciseTexts.json';
import phrasesJson from './coaching/phrases.json';

// JSON imports widen string literals; the catalog's tests validate the file against the type.
const textsByExerciseId = exerciseTextsJson as Partial<Record<string, ExerciseTexts>>;
/** The MP3 frames of each clip, in the order of `COACH_VOICES`. */
const bundledFrameCounts: Partial<Record<string, number[]>> = clipsJson.bundled;
const downloadedFrameCounts: Partial<Record<string, number[]>> = clipsJson.downloaded;

/** The bundled clip that lets her compare the voices. */
export const SAMPLE_CLIP_ID = getClipId(phrasesJson.bundled.sample);

export function isBundledClip(clipId: string): boolean {
  return clipId in bundledFrameCounts;
}

export const coachCatalog: CoachCatalog = {
  phrases: { ...phrasesJson.bundled, ...phrasesJson.downloaded },
  getTexts(exerciseId) {
    const texts = textsByExerciseId[exerciseId];
    if (!texts) throw new Error(`exerciseId must have coaching texts, received "${exerciseId}"`);
    return texts;
  },
  getClipSeconds(clipId, voice) {
    const frameCounts = bundledFrameCounts[clipId] ?? downloadedFrameCounts[clipId];
    const frameCount = frameCounts?.[COACH_VOICES.indexOf(voice)];
    if (!frameCount) throw new Error(`clipId must be synthesized, received "${clipId}"`);
    return frameCount * FRAME_SECONDS;
  },
};
