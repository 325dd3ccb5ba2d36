import type { Cue } from '@/engines/script/cue';
import type { TimelineRequest } from '@/engines/script/request';
import type { Catalog } from '@/types/catalog';
import type { CoachVoice } from '@/types/coach';

import type { Breath } from './breaths';
import { listCues } from './cues';
import { listSegments, type Segment, type TimelineExercise } from './segments';

/** What a track is composed from. */
export interface Script {
  voice: CoachVoice;
  /** In order of time. No two overlap. */
  cues: Cue[];
  /** Every clip that a cue plays, once, in order of first use. */
  clipIds: string[];
  durationSeconds: number;
}

export interface Timeline extends Script {
  items: TimelineExercise[];
  segments: Segment[];
  breaths: Breath[];
}

export function buildTimeline(request: TimelineRequest, catalog: Catalog): Timeline {
  const segments = listSegments(request, catalog);
  const cues = segments.flatMap((segment) => listCues(segment, request.mode));
  return {
    voice: request.voice,
    items: segments.flatMap((segment) => (segment.kind === 'introduction' ? [segment.item] : [])),
    segments,
    breaths: [],
    cues,
    clipIds: [...new Set(cues.flatMap((cue) => cue.clipIds))],
    durationSeconds: Math.max(...segments.map(({ endSeconds }) => endSeconds)),
  };
}
