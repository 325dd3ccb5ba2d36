import { execFileSync } from 'node:child_process';

export interface SpeechJob {
  text: string;
  outputPath: string;
}

/** The voice's default rate is 1. */
const SPEECH_RATE = 0.88;
/** The strength of the post-filter, which sharpens the formants. */
const POST_FILTER = 0.2;

/**
 * Overrides for words that Festival mispronounces. Each value lists the syllables as
 * `((phones) stress)` in Festival's US English phone set.
 */
const PRONUNCIATIONS: Record<string, string> = {
  a: '((ax) 0)',
  close: '((k l ow z) 1)',
  collarbones: '((k aa) 1) ((l er) 0) ((b ow n z) 1)',
  forearm: '((f ao r) 1) ((aa r m) 0)',
  forearms: '((f ao r) 1) ((aa r m z) 0)',
  thirteen: '((th er t) 1) ((t iy n) 1)',
  triceps: '((t r ay) 1) ((s eh p s) 0)',
};

const SETUP_EXPRESSION = `(begin
  (voice_cmu_us_slt_arctic_hts)
  (set! hts_engine_params (append hts_engine_params (list (list "-r" ${SPEECH_RATE}) (list "-b" ${POST_FILTER}))))
  ${Object.entries(PRONUNCIATIONS)
    .map(([word, syllables]) => `(lex.add.entry '("${word}" nil (${syllables})))`)
    .join('\n')})`;

/** One process speaks all `jobs`, so that the voice loads once. */
export function synthesizeWithFestival(jobs: SpeechJob[]): void {
  const commands = jobs.map(
    ({ text, outputPath }) =>
      `(utt.save.wave (SynthText ${JSON.stringify(text)}) ${JSON.stringify(outputPath)} 'riff)`,
  );
  execFileSync('festival', ['--pipe'], { input: [SETUP_EXPRESSION, ...commands].join('\n') });
}
