import type { Catalog } from '@/types/catalog';
import type { CoachMode } from '@/types/profile';
import type { WorkoutExercise } from '@/types/workout';

import { listCues, type Cue } from './cues';
import { getWorkoutSeconds } from './durations';
import { listSegments, type Segment, type TimelineExercise } from './segments';

export interface Timeline {
  items: TimelineExercise[];
  segments: Segment[];
  cues: Cue[];
  /** Every clip that a cue plays, once, in order of first use. */
  clipIds: string[];
  durationSeconds: number;
}

export function buildTimeline(
  exercises: readonly WorkoutExercise[],
  catalog: Catalog,
  coachMode: CoachMode,
): Timeline {
  const segments = listSegments(exercises, catalog);
  const cues = segments.flatMap((segment) => listCues(segment, coachMode));
  return {
    items: segments.flatMap((segment) => (segment.kind === 'introduction' ? [segment.item] : [])),
    segments,
    cues,
    clipIds: [...new Set(cues.flatMap((cue) => cue.clipIds))],
    durationSeconds: getWorkoutSeconds(exercises, catalog),
  };
}
