import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import type { Clip } from './clips';
import { splitWords } from './wordErrors';

/** The location in Debian's pocketsphinx-en-us package. */
const MODEL_DIRECTORY = '/usr/share/pocketsphinx/model/en-us';
const DICTIONARY_PATH = join(MODEL_DIRECTORY, 'cmudict-en-us.dict');
const GENERAL_ENGLISH_OPTIONS = {
  '-lm': join(MODEL_DIRECTORY, 'en-us.lm.bin'),
  '-dict': DICTIONARY_PATH,
  // A tenth of the default search width, which keeps a full check to minutes.
  '-maxhmmpf': '3000',
};
const SAMPLE_RATE = '16000';
/** The recognizer expects the silence that trimming removed. */
const PADDING_FILTER = 'adelay=300,apad=pad_dur=0.3';

/** Words of exercise names that the recognizer's dictionary lacks, with their phones. */
const EXTRA_DICTIONARY_ENTRIES = [
  'breaststroke B R EH S T S T R OW K',
  'flexor F L EH K S ER',
  'glute G L UW T',
];

/** Writes the files that restrict recognition to `phrases`, and returns their options. */
function writeGrammarFiles(directory: string, phrases: string[]): Record<string, string> {
  const grammarPath = join(directory, 'phrases.gram');
  const alternatives = phrases.map((phrase) => splitWords(phrase).join(' ')).join(' | ');
  writeFileSync(grammarPath, `#JSGF V1.0;\ngrammar phrases;\npublic <phrase> = ${alternatives};\n`);
  const dictionaryPath = join(directory, 'phrases.dict');
  const dictionary = readFileSync(DICTIONARY_PATH, 'utf8');
  writeFileSync(dictionaryPath, `${dictionary}${EXTRA_DICTIONARY_ENTRIES.join('\n')}\n`);
  return { '-jsgf': grammarPath, '-dict': dictionaryPath };
}

/**
 * Returns the recognized text of each clip, in the order of `clips`, which share one voice. With `phrases`, the
 * recognizer chooses among them; without, it uses its general English language model.
 */
export function transcribeClips(clips: Clip[], phrases?: string[]): string[] {
  const directory = mkdtempSync(join(tmpdir(), 'matwell-voice-'));
  try {
    for (const { id, filePath } of clips) {
      const paddedPath = join(directory, `${id}.raw`);
      const options = ['-af', PADDING_FILTER, '-ar', SAMPLE_RATE, '-f', 's16le'];
      execFileSync('ffmpeg', ['-v', 'error', '-i', filePath, ...options, paddedPath]);
    }
    const controlPath = join(directory, 'clips.txt');
    const hypothesisPath = join(directory, 'hypotheses.txt');
    writeFileSync(controlPath, clips.map(({ id }) => `${id}\n`).join(''));
    const options = {
      '-hmm': join(MODEL_DIRECTORY, 'en-us'),
      ...(phrases ? writeGrammarFiles(directory, phrases) : GENERAL_ENGLISH_OPTIONS),
      '-adcin': 'yes',
      '-dither': 'yes',
      '-seed': '1',
      '-cepdir': directory,
      '-cepext': '.raw',
      '-ctl': controlPath,
      '-hyp': hypothesisPath,
      '-logfn': join(directory, 'log.txt'),
    };
    execFileSync('pocketsphinx_batch', Object.entries(options).flat());
    // Each line is "<words> (<clip id> <score>)".
    const lines = readFileSync(hypothesisPath, 'utf8').trimEnd().split('\n');
    return lines.map((line) => line.slice(0, line.lastIndexOf('(')).trim());
  } finally {
    rmSync(directory, { recursive: true });
  }
}
