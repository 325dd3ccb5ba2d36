import type { CoachVoice, MusicLoopId } from '@/types/coach';

const VOICE_SUFFIXES: Record<CoachVoice, string> = { female: '', male: '.male' };

/** Returns the file name of a clip, which is also the media key of a downloaded one. */
export function getClipKey(clipId: string, voice: CoachVoice): string {
  return `${clipId}${VOICE_SUFFIXES[voice]}.mp3`;
}

export function getMusicKey(loopId: MusicLoopId): string {
  return `${loopId}.music.m4a`;
}
