import type { Cue } from '@/engines/script/cue';

/** Text of this length fits two lines of the player. */
const SHORT_CAPTION_LENGTH = 52;

/** A caption stays this long after its speech, so that a short one can be read. */
const CAPTION_HOLD_SECONDS = 1.5;

/** Counts and tones have no caption. */
function findCaptionCue(cues: readonly Cue[], positionSeconds: number): Cue | undefined {
  const cue = cues.findLast(
    ({ kind, startSeconds }) =>
      startSeconds <= positionSeconds && kind !== 'count' && kind !== 'tone',
  );
  return cue && positionSeconds < cue.endSeconds + CAPTION_HOLD_SECONDS ? cue : undefined;
}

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
