import type { Cue } from '@/engines/script/cue';

import type { Timeline } from './timeline';
import { BYTES_PER_SAMPLE, createWavHeader, getAudioByteCount, WAV_HEADER_BYTES } from './wav';

export interface TrackChunk {
  offset: number;
  bytes: Uint8Array;
}

/** A WAV file as its non-silent parts. Every byte between them is zero. */
export type TrackLayout = TrackChunk[];

function getFileOffset(seconds: number): number {
  return WAV_HEADER_BYTES + getAudioByteCount(seconds);
}

function listCueChunks(cue: Cue, samplesByClipId: ReadonlyMap<string, Uint8Array>): TrackChunk[] {
  const endOffset = getFileOffset(cue.endSeconds);
  let offset = getFileOffset(cue.startSeconds);
  const chunks: TrackChunk[] = [];
  for (const clipId of cue.clipIds) {
    const bytes = samplesByClipId.get(clipId)?.subarray(0, endOffset - offset);
    if (!bytes?.length) continue;
    chunks.push({ offset, bytes });
    offset += bytes.length;
  }
  return chunks;
}

/** Places each clip at its cue without copying it. A clip that is absent leaves silence. */
export function layOutTrack(
  timeline: Timeline,
  samplesByClipId: ReadonlyMap<string, Uint8Array>,
): TrackLayout {
  const fileByteCount = getFileOffset(timeline.durationSeconds);
  return [
    { offset: 0, bytes: createWavHeader(fileByteCount - WAV_HEADER_BYTES) },
    // The last sample gives a sparse file its full length, so that no later write has to extend it.
    { offset: fileByteCount - BYTES_PER_SAMPLE, bytes: new Uint8Array(BYTES_PER_SAMPLE) },
    ...timeline.cues.flatMap((cue) => listCueChunks(cue, samplesByClipId)),
  ];
}
