import { execFileSync } from 'node:child_process';

/** About 165 words a minute; the voice's default rate is 1. */
const SPEECH_RATE = 0.85;

/**
 * Overrides for words that Festival mispronounces. Each value lists the syllables as
 * `((phones) stress)` in Festival's US English phone set.
 */
const PRONUNCIATIONS: Record<string, string> = {
  forearm: '((f ao r) 1) ((aa r m) 0)',
  forearms: '((f ao r) 1) ((aa r m z) 0)',
  thirteen: '((th er t) 1) ((t iy n) 1)',
  triceps: '((t r ay) 1) ((s eh p s) 0)',
};

const SETUP_EXPRESSION = `(begin
  (voice_cmu_us_slt_arctic_hts)
  (set! hts_engine_params (append hts_engine_params (list (list "-r" ${SPEECH_RATE}))))
  ${Object.entries(PRONUNCIATIONS)
    .map(([word, syllables]) => `(lex.add.entry '("${word}" nil (${syllables})))`)
    .join('\n')})`;

export function synthesizeSpeech(text: string, outputPath: string): void {
  // Festival reads bytes, so a typographic apostrophe would be spelled out.
  const input = text.replaceAll('’', "'");
  execFileSync('text2wave', ['-o', outputPath, '-eval', SETUP_EXPRESSION], { input });
}
