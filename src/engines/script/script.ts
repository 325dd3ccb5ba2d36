import type { CoachVoice } from '@/types/coach';

import type { Cue } from './cue';

/** What a track is composed from. */
export interface Script {
  voice: CoachVoice;
  /** In order of time. No two overlap. */
  cues: Cue[];
  /** Every clip that a cue plays, once, in order of first use. */
  clipIds: string[];
  durationSeconds: number;
}

export function createScript(voice: CoachVoice, cues: Cue[], durationSeconds: number): Script {
  return {
    voice,
    cues,
    clipIds: [...new Set(cues.flatMap((cue) => cue.clipIds))],
    durationSeconds,
  };
}
