import type { TrackLayout } from '@/engines/workout/trackLayout';

/** Returns the whole WAV file in memory, for the browser and tests, which have no sparse files. */
export function joinTrackChunks(layout: TrackLayout): Uint8Array<ArrayBuffer> {
  const file = new Uint8Array(
    Math.max(...layout.map(({ offset, bytes }) => offset + bytes.length)),
  );
  for (const { offset, bytes } of layout) file.set(bytes, offset);
  return file;
}
