/**
 * Every clip and track is MPEG-2 Layer III, mono, 24 kHz, 48 kbit/s, with no bit reservoir and no
 * tags. All frames then have the same header and length, and none depends on another.
 */
const FRAME_HEADER = 0xfff364c4;
export const FRAME_BYTES = 144;
export const FRAME_SECONDS = 0.024;

/** Returns the offset of the frame that starts nearest to `seconds`. */
export function getFrameOffset(seconds: number): number {
  return Math.round(seconds / FRAME_SECONDS) * FRAME_BYTES;
}

/** Returns a file of silent frames, each of which is the header followed by zeros. */
export function createSilence(seconds: number): Uint8Array<ArrayBuffer> {
  const file = new Uint8Array(getFrameOffset(seconds));
  new DataView(file.buffer).setUint32(0, FRAME_HEADER);
  for (let filledBytes = FRAME_BYTES; filledBytes < file.length; filledBytes *= 2) {
    file.copyWithin(filledBytes, 0, filledBytes);
  }
  return file;
}

/** Returns whether `file` consists of whole frames in the track's format, and nothing else. */
export function isValidClip(file: Uint8Array): boolean {
  const { length } = file;
  if (length === 0 || length % FRAME_BYTES !== 0) return false;
  const view = new DataView(file.buffer, file.byteOffset, length);
  for (let offset = 0; offset < length; offset += FRAME_BYTES) {
    if (view.getUint32(offset) !== FRAME_HEADER) return false;
  }
  return true;
}
