// Usage: npm run voice:check [-- <clip id>...]
import { clips, getClip, type Clip } from './clips';
import { transcribeClips } from './pocketSphinx';
import { countWordErrors, splitWords } from './wordErrors';

interface Recognition {
  clip: Clip;
  transcript: string;
  wordCount: number;
  errorCount: number;
}

function recognizeClips(selectedClips: Clip[], phrases?: string[]): Recognition[] {
  return transcribeClips(selectedClips, phrases).map((transcript, index) => {
    const clip = selectedClips[index];
    const expectedWords = splitWords(clip.text);
    const errorCount = countWordErrors(expectedWords, splitWords(transcript));
    return { clip, transcript, wordCount: expectedWords.length, errorCount };
  });
}

function printWordErrorRate(label: string, recognitions: Recognition[]): void {
  const wordCount = recognitions.reduce((sum, item) => sum + item.wordCount, 0);
  const errorCount = recognitions.reduce((sum, item) => sum + item.errorCount, 0);
  const percent = ((100 * errorCount) / wordCount).toFixed(1);
  console.log(`Word error rate, ${label}: ${percent}% (${errorCount} of ${wordCount} words)`);
}

function printMismatches(recognitions: Recognition[]): void {
  for (const { clip, transcript } of recognitions.filter(({ errorCount }) => errorCount > 0)) {
    console.log(`${clip.id}\n  expected:   ${clip.text}\n  recognized: ${transcript}`);
  }
}

/**
 * A general language model rarely predicts an isolated number or exercise name, so these clips
 * are also recognized against the texts of all clips of their kind.
 */
function checkIdentification(kind: Clip['kind'], selectedClips: Clip[]): void {
  const phrases = clips.filter((clip) => clip.kind === kind).map(({ text }) => text);
  const recognitions = recognizeClips(selectedClips, phrases);
  const correctCount = recognitions.filter(({ errorCount }) => errorCount === 0).length;
  printMismatches(recognitions);
  console.log(
    `Identified among ${phrases.length} ${kind} texts: ${correctCount} of ${recognitions.length}`,
  );
}

const clipIds = process.argv.slice(2);
const checkedClips = clipIds.length > 0 ? clipIds.map(getClip) : clips;
const transcriptions = recognizeClips(checkedClips);

printMismatches(transcriptions);
printWordErrorRate('all clips', transcriptions);
for (const kind of new Set(checkedClips.map((clip) => clip.kind))) {
  printWordErrorRate(
    `${kind} clips`,
    transcriptions.filter(({ clip }) => clip.kind === kind),
  );
  if (kind !== 'cue') {
    checkIdentification(
      kind,
      checkedClips.filter((clip) => clip.kind === kind),
    );
  }
}
