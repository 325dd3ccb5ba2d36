import type { TimelineRequest } from '@/engines/script/request';
import { createScript, type Script } from '@/engines/script/script';
import { listWorkoutCues } from '@/engines/script/workoutCues';
import type { Catalog } from '@/types/catalogInterface';

import { listBreaths, type Breath } from './breaths';
import { listItems, listSegments, type Segment, type TimelineExercise } from './segments';

export interface Timeline extends Script {
  items: TimelineExercise[];
  segments: Segment[];
  breaths: Breath[];
}

export function buildTimeline(request: TimelineRequest, catalog: Catalog): Timeline {
  const segments = listSegments(request, catalog);
  const durationSeconds = Math.max(...segments.map(({ endSeconds }) => endSeconds));
  return {
    ...createScript(request.voice, listWorkoutCues(request, segments, catalog), durationSeconds),
    items: listItems(segments),
    segments,
    breaths: segments.flatMap((segment) => listBreaths(segment, catalog.coach)),
  };
}
