import { listItems, type ExerciseSegment, type Segment } from '@/engines/workout/segments';
import type { Catalog } from '@/types/catalogInterface';

import { listAnnouncements, type Announcements } from './announcements';
import { addClosing } from './closing';
import { addCountedSet } from './countedSet';
import type { Cue } from './cue';
import type { ExerciseContext } from './exerciseContext';
import { addIntroduction } from './introduction';
import { createSpeaker } from './line';
import type { TimelineRequest } from './request';
import { addSetRest, addSideSwitch } from './rests';
import { createSchedule } from './schedule';
import { addTimedSet } from './timedSet';

function listSegmentCues(
  segment: ExerciseSegment,
  context: ExerciseContext,
  announcements: Announcements,
): Cue[] {
  const { exercise } = context.item;
  const schedule = createSchedule(context.speaker, segment, exercise.id);
  if (segment.kind === 'introduction') addIntroduction(schedule, context, announcements);
  else if (segment.kind === 'rest') addSetRest(schedule, context, segment.setNumber);
  else if (segment.kind === 'sideSwitch') addSideSwitch(schedule, context);
  else if (exercise.mode === 'reps') addCountedSet(schedule, context, segment);
  else addTimedSet(schedule, context);
  return schedule.cues;
}

/** Returns everything that the coach says, in order. No cue crosses the end of its segment. */
export function listWorkoutCues(
  request: TimelineRequest,
  segments: readonly Segment[],
  catalog: Catalog,
): Cue[] {
  const speaker = createSpeaker(catalog.coach, request.voice);
  const cues: Cue[] = [];
  for (const announcements of listAnnouncements(speaker, request, listItems(segments))) {
    const { item } = announcements;
    const context: ExerciseContext = {
      speaker,
      mode: request.mode,
      item,
      texts: catalog.coach.getTexts(item.exercise.id),
      finishedCount: request.history[item.exercise.id]?.finishedCount ?? 0,
      tipCount: 0,
    };
    for (const segment of segments) {
      if (segment.item === item) cues.push(...listSegmentCues(segment, context, announcements));
    }
  }
  for (const segment of segments.filter(({ kind }) => kind === 'closing')) {
    const schedule = createSchedule(speaker, segment);
    addClosing(schedule, request);
    cues.push(...schedule.cues);
  }
  return cues;
}
