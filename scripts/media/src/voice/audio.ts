/** Turns speech into a clip: trimmed, levelled, and encoded as bare MP3 frames. */
import { execFileSync } from 'node:child_process';
import { statSync } from 'node:fs';

import { FRAME_BYTES } from '../../../../src/engines/track/mp3';

const SAMPLE_RATE = 24_000;
const BYTES_PER_SAMPLE = 2;
/** The limiter takes the result down to about -14 LUFS. */
const TARGET_RMS_DBFS = -11;
const LOUDNESS_WINDOW_SAMPLES = 480;
/** Windows this far below the loudest one are pauses, which do not count towards loudness. */
const PAUSE_GATE_DB = -30;
const MAX_PEAK_DBFS = -1.2;
/** Limiter ceilings, tried in order, because a decoded MP3 overshoots its source. */
const PEAK_LIMITS = [0.74, 0.66, 0.58, 0.5];

const RAW_STREAM = `-t raw -r ${SAMPLE_RATE} -c 1 -b 16 -e signed-integer -`.split(' ');
// The threshold is low enough to keep a quiet "f" or "th"; the fade prevents a click at the cut.
const TRIM_START = 'silence 1 0.005 -54d fade 0.005';
// Normalizing first makes the trim threshold relative to the peak.
const TRIM = `gain -n -3 highpass 80 ${TRIM_START} reverse ${TRIM_START} reverse`;
const PRESENCE = 'gain -6 equalizer 250 1q -2 equalizer 3200 0.8q 3 gain -n -3';
// The all-pass filters spread each pitch pulse, which lowers the peaks.
const COMPRESSION =
  'gain -3 allpass 180 1q allpass 400 1q compand 0.003,0.08 6:-70,-70,-24,-24,0,-12 0 -20 0.003 gain -n -6';
/** The weighting of ITU-R BS.1770, whose own meter needs 400 ms, longer than some counts. */
const K_WEIGHTING = 'highpass 38 0.5q treble 4 1682 0.707q';
const TONE = 'synth 0.3 sine 660 fade h 0.02 0.3 0.26 gain -12';

/** Without the bit reservoir and the headers, no frame depends on another. */
const MP3_OPTIONS = '-c:a libmp3lame -b:a 48k -reservoir 0 -write_xing 0 -id3v2_version 0';

function convertToDecibels(amplitude: number): number {
  return 20 * Math.log10(amplitude / 2 ** 15);
}

function getRms(values: number[]): number {
  return Math.sqrt(values.reduce((sum, value) => sum + value ** 2, 0) / values.length);
}

/** Returns the gain that brings the speech in `samples` to the target RMS. */
export function getLevelingGainDb(samples: number[]): number {
  const windowLevels: number[] = [];
  for (let start = 0; start < samples.length; start += LOUDNESS_WINDOW_SAMPLES) {
    windowLevels.push(getRms(samples.slice(start, start + LOUDNESS_WINDOW_SAMPLES)));
  }
  const gateDb = convertToDecibels(Math.max(...windowLevels)) + PAUSE_GATE_DB;
  const speechRms = getRms(windowLevels.filter((level) => convertToDecibels(level) >= gateDb));
  return TARGET_RMS_DBFS - convertToDecibels(speechRms);
}

/** Without dither (-D), equal input gives equal bytes. */
function runSox(source: string[], effects: string, input?: Buffer): Buffer {
  return execFileSync('sox', ['-D', ...source, ...RAW_STREAM, ...effects.split(' ')], { input });
}

function readSamples(pcm: Buffer): number[] {
  return Array.from({ length: pcm.length / BYTES_PER_SAMPLE }, (_, index) =>
    pcm.readInt16LE(index * BYTES_PER_SAMPLE),
  );
}

function readPeakDbfs(filePath: string): number {
  const samples = readSamples(
    execFileSync('ffmpeg', ['-v', 'error', '-i', filePath, '-f', 's16le', '-']),
  );
  return convertToDecibels(samples.reduce((peak, sample) => Math.max(peak, Math.abs(sample)), 0));
}

function encodeMp3(pcm: Buffer, gainDb: number, outputPath: string): void {
  for (const limit of PEAK_LIMITS) {
    const filters = `volume=${gainDb.toFixed(2)}dB,alimiter=limit=${limit}:level=false:latency=true`;
    const options = `-v error -y -f s16le -ar ${SAMPLE_RATE} -ac 1 -i - -af ${filters} ${MP3_OPTIONS}`;
    execFileSync('ffmpeg', [...options.split(' '), outputPath], { input: pcm });
    if (readPeakDbfs(outputPath) <= MAX_PEAK_DBFS) return;
  }
  throw new Error(`outputPath "${outputPath}" peaks above ${MAX_PEAK_DBFS} dBFS at every limit`);
}

export function writeSpeechClip(inputPath: string, outputPath: string): void {
  const pcm = runSox([inputPath], `${TRIM} ${PRESENCE} ${COMPRESSION}`);
  if (pcm.length === 0) {
    throw new Error(`inputPath must contain sound, received the silent file "${inputPath}"`);
  }
  const weightedSamples = readSamples(runSox(RAW_STREAM, K_WEIGHTING, pcm));
  encodeMp3(pcm, getLevelingGainDb(weightedSamples), outputPath);
}

export function writeToneClip(outputPath: string): void {
  encodeMp3(runSox(['-n'], TONE), 0, outputPath);
}

export function readFrameCount(filePath: string): number {
  return statSync(filePath).size / FRAME_BYTES;
}
