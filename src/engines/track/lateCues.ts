import type { Cue } from '@/engines/script/cue';

/** Replacing the track takes a moment, so it starts this long before a late cue is due. */
const LEAD_SECONDS = 1.5;
/** The replacement interrupts the sound, which is not heard in a silence of this length. */
const MIN_SILENCE_SECONDS = 0.5;

interface LateCues {
  /** The omitted cues whose clips have arrived since the track was composed. */
  arrivedCues: readonly Cue[];
  /** Whether more cues are still being downloaded. */
  expectsMoreCues: boolean;
  spokenCues: readonly Cue[];
  positionSeconds: number;
  isPlaying: boolean;
}

/** Returns whether to compose the track again now. It keeps the replacements few and inaudible. */
export function shouldAddLateCues(lateCues: LateCues): boolean {
  const { arrivedCues, expectsMoreCues, spokenCues, positionSeconds, isPlaying } = lateCues;
  const hasCueWithin = (cues: readonly Cue[], seconds: number): boolean =>
    cues.some(
      (cue) => cue.endSeconds > positionSeconds && cue.startSeconds < positionSeconds + seconds,
    );

  if (arrivedCues.length === 0) return false;
  if (hasCueWithin(arrivedCues, LEAD_SECONDS)) return true;
  return !expectsMoreCues && !(isPlaying && hasCueWithin(spokenCues, MIN_SILENCE_SECONDS));
}
