import { execFileSync } from 'node:child_process';
import { statSync } from 'node:fs';

const SAMPLE_RATE = 16_000;
const BYTES_PER_SAMPLE = 2;
const WAV_HEADER_BYTES = 44;
const TARGET_RMS_DBFS = -18;
const PEAK_LIMIT_DBFS = -1;
const LOUDNESS_WINDOW_SAMPLES = 320;
/** Windows this far below the loudest one are pauses, which do not count towards loudness. */
const PAUSE_GATE_DB = -30;

const PCM_FORMAT = ['-r', String(SAMPLE_RATE), '-c', '1', '-b', '16', '-e', 'signed-integer'];
const RAW_STREAM = ['-t', 'raw', ...PCM_FORMAT, '-'];
// The threshold is low enough to keep a quiet "f" or "th"; the fade prevents a click at the cut.
const TRIM_START = ['silence', '1', '0.005', '-54d', 'fade', '0.005'];
const TRIM_BOTH_ENDS = [...TRIM_START, 'reverse', ...TRIM_START, 'reverse'];

function convertToDecibels(amplitude: number): number {
  return 20 * Math.log10(amplitude / 2 ** 15);
}

function getRms(values: number[]): number {
  return Math.sqrt(values.reduce((sum, value) => sum + value ** 2, 0) / values.length);
}

/** Returns the gain that brings the speech in `samples` to the target RMS without clipping. */
export function getLevelingGainDb(samples: number[]): number {
  const windowLevels: number[] = [];
  for (let start = 0; start < samples.length; start += LOUDNESS_WINDOW_SAMPLES) {
    windowLevels.push(getRms(samples.slice(start, start + LOUDNESS_WINDOW_SAMPLES)));
  }
  const gateDb = convertToDecibels(Math.max(...windowLevels)) + PAUSE_GATE_DB;
  const speechRms = getRms(windowLevels.filter((level) => convertToDecibels(level) >= gateDb));
  const peak = samples.reduce((maximum, sample) => Math.max(maximum, Math.abs(sample)), 0);
  return Math.min(
    TARGET_RMS_DBFS - convertToDecibels(speechRms),
    PEAK_LIMIT_DBFS - convertToDecibels(peak),
  );
}

/** Trims and levels `inputPath`, and writes it as mono 16-bit PCM WAV with a 44-byte header. */
export function writeClipFile(inputPath: string, outputPath: string): void {
  // Normalizing first makes the trim threshold relative to the peak. Without dither (-D), equal
  // input gives equal bytes.
  const effects = ['gain', '-n', '-3', 'highpass', '80', ...TRIM_BOTH_ENDS];
  const pcm = execFileSync('sox', ['-D', inputPath, ...RAW_STREAM, ...effects]);
  if (pcm.length === 0) {
    throw new Error(`inputPath must contain sound, received the silent file "${inputPath}"`);
  }
  const samples = Array.from({ length: pcm.length / BYTES_PER_SAMPLE }, (_, index) =>
    pcm.readInt16LE(index * BYTES_PER_SAMPLE),
  );
  const gainDb = getLevelingGainDb(samples).toFixed(2);
  execFileSync('sox', ['-D', ...RAW_STREAM, outputPath, 'gain', gainDb], { input: pcm });
}

/** Returns the duration of a file that `writeClipFile` wrote. */
export function readDurationSeconds(filePath: string): number {
  return (statSync(filePath).size - WAV_HEADER_BYTES) / BYTES_PER_SAMPLE / SAMPLE_RATE;
}
