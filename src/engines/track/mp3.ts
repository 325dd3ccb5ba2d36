/**
 * Every clip and track is MPEG-2 Layer III, mono, 24 kHz, 48 kbit/s, with no bit reservoir and no
 * tags. All frames then have the same header and length, and none depends on another.
 */
const FRAME_HEADER = [0xff, 0xf3, 0x64, 0xc4];
export const FRAME_BYTES = 144;
const FRAME_SECONDS = 0.024;

/** Returns the offset of the frame that starts nearest to `seconds`. */
export function getFrameOffset(seconds: number): number {
  return Math.round(seconds / FRAME_SECONDS) * FRAME_BYTES;
}

/** Returns a file of silent frames, each of which is the header followed by zeros. */
export function createSilence(seconds: number): Uint8Array<ArrayBuffer> {
  const file = new Uint8Array(getFrameOffset(seconds));
  file.set(FRAME_HEADER);
  for (let filledBytes = FRAME_BYTES; filledBytes < file.length; filledBytes *= 2) {
    file.copyWithin(filledBytes, 0, filledBytes);
  }
  return file;
}

/** Returns whether `file` consists of whole frames in the track's format, and nothing else. */
export function isValidClip(file: Uint8Array): boolean {
  if (file.length === 0 || file.length % FRAME_BYTES !== 0) return false;
  for (let offset = 0; offset < file.length; offset += FRAME_BYTES) {
    for (let index = 0; index < FRAME_HEADER.length; index++) {
      if (file[offset + index] !== FRAME_HEADER[index]) return false;
    }
  }
  return true;
}
