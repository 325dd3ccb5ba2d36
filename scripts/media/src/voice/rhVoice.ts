import { execFileSync } from 'node:child_process';

import type { SpeechJob } from './festival';

/** A percentage of the voice's default rate. */
const SPEECH_RATE = '92';

/** Other spellings for words that RHVoice mispronounces. */
const RESPELLINGS: Record<string, string> = { close: 'cloze' };

export function synthesizeWithRhVoice(jobs: SpeechJob[]): void {
  for (const { text, outputPath } of jobs) {
    const input = text.replace(/[a-z]+/gi, (word) => RESPELLINGS[word.toLowerCase()] ?? word);
    execFileSync('RHVoice-test', ['-p', 'bdl', '-q', 'max', '-r', SPEECH_RATE, '-o', outputPath], {
      input,
    });
  }
}
