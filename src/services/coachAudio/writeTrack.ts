import type { TrackLayout } from '@/engines/workout/trackLayout';

/** The part of a file handle that a sparse write needs. */
export interface SeekableFile {
  offset: number | null;
  writeBytes(bytes: Uint8Array): void;
  close(): void;
}

/** Writes only the chunks, then closes `file`. The file system reads the gaps as zeros. */
export function writeTrack(file: SeekableFile, layout: TrackLayout): void {
  try {
    for (const { offset, bytes } of layout) {
      file.offset = offset;
      file.writeBytes(bytes);
    }
  } finally {
    file.close();
  }
}
