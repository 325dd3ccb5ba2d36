// Usage: npm run voice:check [-- <clip key>...]
import { clips, getClip, type Clip } from './clips';
import { transcribeClips } from './pocketSphinx';
import { countWordErrors, splitWords } from './wordErrors';
import { COACH_VOICES } from '../../../../src/types/coach';

interface Recognition {
  clip: Clip;
  transcript: string;
  wordCount: number;
  errorCount: number;
}

/** A general language model rarely predicts a lone number or an exercise's name. */
const IDENTIFIED_KINDS = ['bundled', 'name'];

function recognizeClips(selectedClips: Clip[], phrases?: string[]): Recognition[] {
  return transcribeClips(selectedClips, phrases).map((transcript, index) => {
    const clip = selectedClips[index];
    const expectedWords = splitWords(clip.text);
    const errorCount = countWordErrors(expectedWords, splitWords(transcript));
    return { clip, transcript, wordCount: expectedWords.length, errorCount };
  });
}

function printMismatches(recognitions: Recognition[]): void {
  for (const { clip, transcript } of recognitions.filter(({ errorCount }) => errorCount > 0)) {
    console.log(`${clip.key}\n  expected:   ${clip.text}\n  recognized: ${transcript}`);
  }
}

function checkWordErrorRate(label: string, selectedClips: Clip[]): void {
  const recognitions = recognizeClips(selectedClips);
  const wordCount = recognitions.reduce((sum, item) => sum + item.wordCount, 0);
  const errorCount = recognitions.reduce((sum, item) => sum + item.errorCount, 0);
  const percent = ((100 * errorCount) / wordCount).toFixed(1);
  printMismatches(recognitions);
  console.log(`Word error rate, ${label}: ${percent}% (${errorCount} of ${wordCount} words)`);
}

function checkIdentification(label: string, selectedClips: Clip[], phrases: string[]): void {
  const recognitions = recognizeClips(selectedClips, phrases);
  const correctCount = recognitions.filter(({ errorCount }) => errorCount === 0).length;
  printMismatches(recognitions);
  console.log(`Identified, ${label}: ${correctCount} of ${recognitions.length}`);
}

const spokenClips = clips.filter(({ text }) => text !== '');
const keys = process.argv.slice(2);
const checkedClips = keys.length > 0 ? keys.map(getClip) : spokenClips;

for (const voice of COACH_VOICES) {
  const voiceClips = checkedClips.filter((clip) => clip.voice === voice);
  for (const kind of new Set(voiceClips.map((clip) => clip.kind))) {
    const label = `${voice} voice, ${kind} clips`;
    const selectedClips = voiceClips.filter((clip) => clip.kind === kind);
    if (IDENTIFIED_KINDS.includes(kind)) {
      const texts = spokenClips.filter((clip) => clip.kind === kind).map(({ text }) => text);
      checkIdentification(label, selectedClips, [...new Set(texts)]);
    } else {
      checkWordErrorRate(label, selectedClips);
    }
  }
}
