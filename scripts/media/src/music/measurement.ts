import { execFileSync, spawnSync } from 'node:child_process';

export const SAMPLE_RATE = 32_000;
const SEAM_WINDOW_SAMPLES = SAMPLE_RATE;

export interface Loudness {
  integratedLufs: number;
  /** The loudest 3 s. */
  maxShortTermLufs: number;
  peakDbfs: number;
}

export function measureLoudness(filePath: string): Loudness {
  const options = ['-nostats', '-i', filePath, '-af', 'ebur128=peak=true', '-f', 'null', '-'];
  const log = spawnSync('ffmpeg', options, { encoding: 'utf8' }).stderr;
  const listValues = (pattern: RegExp): number[] =>
    [...log.matchAll(pattern)].map((match) => Number(match[1]));
  return {
    integratedLufs: listValues(/^ +I: +(\S+) LUFS/gm)[0],
    maxShortTermLufs: Math.max(...listValues(/ S: *(-?[\d.]+)/g)),
    peakDbfs: listValues(/^ +Peak: +(\S+) dBFS/gm)[0],
  };
}

/** Returns the samples of `filePath`, mixed to mono. */
export function decodeSamples(filePath: string): Float32Array {
  const pcm = execFileSync(
    'ffmpeg',
    ['-v', 'error', '-i', filePath, '-ac', '1', '-f', 'f32le', '-'],
    { maxBuffer: Infinity },
  );
  return new Float32Array(new Uint8Array(pcm).buffer);
}

/** Returns the step from the last sample to the first ÷ the largest step near it. Above 1 is a click. */
export function getSeamRatio(samples: Float32Array): number {
  const getLargestStep = (window: Float32Array): number =>
    window
      .subarray(1)
      .reduce((largest, sample, index) => Math.max(largest, Math.abs(sample - window[index])), 0);
  const seamStep = Math.abs(samples[0] - samples[samples.length - 1]);
  return (
    seamStep /
    Math.max(
      getLargestStep(samples.subarray(0, SEAM_WINDOW_SAMPLES)),
      getLargestStep(samples.subarray(-SEAM_WINDOW_SAMPLES)),
    )
  );
}
