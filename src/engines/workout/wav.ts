/** Every clip and track is mono 16-bit PCM at this rate. */
const SAMPLE_RATE = 16_000;
export const BYTES_PER_SAMPLE = 2;
export const WAV_HEADER_BYTES = 44;

const RIFF_HEADER_BYTES = 12;
const CHUNK_HEADER_BYTES = 8;
const FORMAT_BYTES = 16;
const FORMAT_OFFSET = RIFF_HEADER_BYTES + CHUNK_HEADER_BYTES;
const PCM_FORMAT_TAG = 1;

/** Returns the length in bytes of `seconds` of audio, in whole samples. */
export function getAudioByteCount(seconds: number): number {
  return Math.round(seconds * SAMPLE_RATE) * BYTES_PER_SAMPLE;
}

export function createWavHeader(dataByteCount: number): Uint8Array {
  const header = new Uint8Array(WAV_HEADER_BYTES);
  const view = new DataView(header.buffer);
  const setText = (offset: number, text: string): void =>
    header.set(new TextEncoder().encode(text), offset);

  setText(0, 'RIFF');
  view.setUint32(4, WAV_HEADER_BYTES - CHUNK_HEADER_BYTES + dataByteCount, true);
  setText(8, 'WAVEfmt ');
  view.setUint32(16, FORMAT_BYTES, true);
  view.setUint16(20, PCM_FORMAT_TAG, true);
  view.setUint16(22, 1, true); // Channel count.
  view.setUint32(24, SAMPLE_RATE, true);
  view.setUint32(28, SAMPLE_RATE * BYTES_PER_SAMPLE, true);
  view.setUint16(32, BYTES_PER_SAMPLE, true);
  view.setUint16(34, BYTES_PER_SAMPLE * 8, true);
  setText(36, 'data');
  view.setUint32(40, dataByteCount, true);
  return header;
}

const TRACK_FORMAT = createWavHeader(0).subarray(FORMAT_OFFSET, FORMAT_OFFSET + FORMAT_BYTES);

function readChunkId(file: Uint8Array, offset: number): string {
  return String.fromCharCode(...file.subarray(offset, offset + 4));
}

function findChunk(file: Uint8Array, chunkId: string): Uint8Array | undefined {
  const view = new DataView(file.buffer, file.byteOffset, file.byteLength);
  let offset = RIFF_HEADER_BYTES;
  while (offset + CHUNK_HEADER_BYTES <= file.length) {
    const bodyOffset = offset + CHUNK_HEADER_BYTES;
    const size = view.getUint32(offset + 4, true);
    if (readChunkId(file, offset) === chunkId) return file.subarray(bodyOffset, bodyOffset + size);
    // Chunks are padded to an even length.
    offset = bodyOffset + size + (size % 2);
  }
  return undefined;
}

/** Returns a view of the sample bytes, or undefined when `file` is not in the track's format. */
export function findWavSamples(file: Uint8Array): Uint8Array | undefined {
  if (readChunkId(file, 0) !== 'RIFF' || readChunkId(file, 8) !== 'WAVE') return undefined;
  const format = findChunk(file, 'fmt ');
  if (!TRACK_FORMAT.every((byte, index) => format?.[index] === byte)) return undefined;
  const samples = findChunk(file, 'data');
  return samples?.subarray(0, samples.length - (samples.length % BYTES_PER_SAMPLE));
}
