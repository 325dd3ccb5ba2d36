import { voiceCueTexts, type VoiceCueId } from '@/catalog/voiceCues';
import type { Timeline } from '@/engines/workout/timeline';
import { layOutTrack, type TrackLayout } from '@/engines/workout/trackLayout';
import { findWavSamples } from '@/engines/workout/wav';
import type { Runtime } from '@/stores/runtime';

export function isBundledClip(clipId: string): clipId is VoiceCueId {
  return clipId in voiceCueTexts;
}

/** Returns the media keys of the clips that `timeline` needs from the server. */
export function listVoiceKeys(timeline: Timeline): string[] {
  return timeline.clipIds.filter((clipId) => !isBundledClip(clipId));
}

/** Resolves to undefined for a clip that has not been downloaded. */
export async function readDeviceClip(
  runtime: Runtime,
  clipId: string,
): Promise<Uint8Array | undefined> {
  const { coachAudio, mediaCache } = runtime.services;
  if (isBundledClip(clipId)) return coachAudio.readBundledClip(clipId);
  const file = runtime.media.getState().files[clipId];
  // A file can be replaced while it is read. The workout then goes on without that clip.
  return file && mediaCache.readBytes(file).catch(() => undefined);
}

/** Lays out the track with the clips that `readClip` finds in the track's format. */
export async function composeTrack(
  timeline: Timeline,
  readClip: (clipId: string) => Promise<Uint8Array | undefined>,
): Promise<TrackLayout> {
  const samplesByClipId = new Map<string, Uint8Array>();
  await Promise.all(
    timeline.clipIds.map(async (clipId) => {
      const file = await readClip(clipId);
      const samples = file && findWavSamples(file);
      if (samples) samplesByClipId.set(clipId, samples);
    }),
  );
  return layOutTrack(timeline, samplesByClipId);
}
