// Usage: npm run music
import { execFileSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { decodeSamples, getSeamRatio, measureLoudness, SAMPLE_RATE } from './measurement';
import { createMidiFile } from './midi';
import { getLoopSeconds, type Score } from './score';
import { SCORES } from './scores';
import { getMusicKey } from '../../../../src/engines/script/mediaKeys';
import { MUSIC_LOOP_IDS } from '../../../../src/types/coach';
import { DOWNLOADED_DIRECTORY } from '../voice/clips';

/** The location in Debian's fluid-soundfont-gm package. */
const SOUND_FONT_PATH = '/usr/share/sounds/sf2/FluidR3_GM.sf2';
/** The chorus is off because its oscillator would not be in phase at the seam. */
const SYNTHESIZER_OPTIONS = `-niq -C 0 -g 0.6 -O float -r ${SAMPLE_RATE} -o synth.reverb.room-size=0.7 -o synth.reverb.level=0.8`;
const AAC_OPTIONS = '-c:a aac -b:a 76k -movflags +faststart -bitexact';
const TARGET_LUFS = -30;
/** 15 LU below the voice. */
const MAX_LUFS = -29;
const MAX_PEAK_DBFS = -1;

/** Keeps the second of two passes, which starts with the notes that ring on from the first. */
function renderLoop(score: Score, directory: string, outputPath: string): void {
  const [midiPath, passesPath, loopPath] = ['score.mid', 'passes.wav', 'loop.wav'].map((name) =>
    join(directory, name),
  );
  const seconds = String(getLoopSeconds(score));
  writeFileSync(midiPath, createMidiFile(score, 2));
  execFileSync('fluidsynth', [
    ...SYNTHESIZER_OPTIONS.split(' '),
    '-F',
    passesPath,
    SOUND_FONT_PATH,
    midiPath,
  ]);
  execFileSync('sox', ['-V1', passesPath, loopPath, 'trim', seconds, seconds]);
  const gain = `volume=${TARGET_LUFS - measureLoudness(loopPath).integratedLufs}dB`;
  execFileSync('ffmpeg', [
    '-v',
    'error',
    '-y',
    '-i',
    loopPath,
    '-af',
    gain,
    ...AAC_OPTIONS.split(' '),
    outputPath,
  ]);
}

/** Measures the encoded file, and fails the run when it misses a limit. */
function checkLoop(score: Score, filePath: string): void {
  const loudness = measureLoudness(filePath);
  const samples = decodeSamples(filePath);
  const seconds = samples.length / SAMPLE_RATE;
  const seamRatio = getSeamRatio(samples);
  const isValid =
    seconds === getLoopSeconds(score) &&
    seamRatio <= 1 &&
    loudness.integratedLufs <= MAX_LUFS &&
    loudness.peakDbfs <= MAX_PEAK_DBFS;
  console.log(isValid ? 'Passed' : 'Failed', filePath, { seconds, seamRatio, ...loudness });
  if (!isValid) process.exitCode = 1;
}

const directory = mkdtempSync(join(tmpdir(), 'matwell-music-'));
try {
  for (const loopId of MUSIC_LOOP_IDS) {
    const filePath = join(DOWNLOADED_DIRECTORY, getMusicKey(loopId));
    renderLoop(SCORES[loopId], directory, filePath);
    checkLoop(SCORES[loopId], filePath);
  }
} finally {
  rmSync(directory, { recursive: true });
}
