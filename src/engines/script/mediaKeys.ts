// The clip pipeline in scripts/media imports this module, so it imports only types.
import type { Exercise } from '@/types/catalog';
import type { CoachVoice, MusicLoopId } from '@/types/coach';

const CLIP_EXTENSION = '.mp3';
const VOICE_SUFFIXES: Record<CoachVoice, string> = { female: '', male: '.male' };

export const TONE_CLIP_ID = 'tone';

/** Returns `ribs-stay-down` for "Ribs stay down.", so that equal words share one clip. */
export function getClipId(text: string): string {
  return (
    text
      .toLowerCase()
      .replaceAll('’', '')
      .match(/[a-z0-9]+/g) ?? []
  ).join('-');
}

/** The full set-up is the clip whose media key, in the first voice, is `cueAudioKey`. */
export function getSetUpClipId({ cueAudioKey }: Pick<Exercise, 'cueAudioKey'>): string {
  return cueAudioKey.slice(0, -CLIP_EXTENSION.length);
}

/** Returns the file name of a clip, which is also the media key of a downloaded one. */
export function getClipKey(clipId: string, voice: CoachVoice): string {
  return `${clipId}${VOICE_SUFFIXES[voice]}${CLIP_EXTENSION}`;
}

export function getMusicKey(loopId: MusicLoopId): string {
  return `${loopId}.music.m4a`;
}
