import type { Cue } from '@/engines/script/cue';
import { findCaptionCue } from '@/engines/workout/playbackState';

/** Text of this length fits two lines of the player. */
const SHORT_CAPTION_LENGTH = 52;

function listSentences(text: string): string[] {
  if (text.length <= SHORT_CAPTION_LENGTH) return [text];
  return text.match(/[^.?!]+[.?!]*\s*/g) ?? [text];
}

/**
 * Returns the words that are being spoken. A long cue is shown a sentence at a time, and each
 * sentence's share of the time is estimated from its length.
 */
export function findCaption(
  spokenCues: readonly Cue[],
  positionSeconds: number,
): string | undefined {
  const cue = findCaptionCue(spokenCues, positionSeconds);
  if (!cue) return undefined;
  const spokenFraction = (positionSeconds - cue.startSeconds) / (cue.endSeconds - cue.startSeconds);
  const sentences = listSentences(cue.text);
  let endIndex = 0;
  for (const sentence of sentences) {
    endIndex += sentence.length;
    if (spokenFraction * cue.text.length < endIndex) return sentence.trim();
  }
  return sentences.at(-1)?.trim();
}
