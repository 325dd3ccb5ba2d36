import { CLOSING_SECONDS } from '@/engines/workout/durations';
import type { TimelineExercise } from '@/engines/workout/segments';

import { chooseHistoryFacts } from './historyFacts';
import { createLine, type Line, type Speaker } from './line';
import { listOpeningLines } from './opening';
import type { TimelineRequest } from './request';

/** Halfway is announced at an introduction within this fraction of the track from its middle. */
const HALFWAY_TOLERANCE = 0.1;

/** What an introduction says about the workout, besides its own exercise. */
export interface Announcements {
  item: TimelineExercise;
  /** Before the exercise's name. */
  leadingLines: Line[];
  /** Names the new exercise that comes later. It is spoken in the first introduction that has time. */
  previewLine?: Line;
  /** After its amount. */
  historyLine?: Line;
}

function findHalfwayItem(
  items: readonly TimelineExercise[],
  durationSeconds: number,
): TimelineExercise | undefined {
  const getDistance = ({ startSeconds }: TimelineExercise): number =>
    Math.abs(startSeconds / durationSeconds - 1 / 2);
  return items
    .filter((item) => getDistance(item) <= HALFWAY_TOLERANCE)
    .sort((first, second) => getDistance(first) - getDistance(second))[0];
}

/** Returns the announcements of each of `items`, in the same order. */
export function listAnnouncements(
  speaker: Speaker,
  request: TimelineRequest,
  items: readonly TimelineExercise[],
): Announcements[] {
  const { phrases } = speaker.coach;
  const { mode, opening, stillnessSeconds = 0 } = request;
  const durationSeconds = (items.at(-1)?.endSeconds ?? 0) + CLOSING_SECONDS + stillnessSeconds;
  const newItem =
    mode === 'full' && opening.kind === 'plan'
      ? items.find(({ exercise }) => exercise.id === opening.newExerciseId)
      : undefined;
  const facts = chooseHistoryFacts(speaker, request);
  const halfwayItem =
    mode === 'full' && opening.kind !== 'resume'
      ? findHalfwayItem(items, durationSeconds)
      : undefined;

  return items.map((item, index) => {
    const leadingLines: Line[] = [];
    if (index === 0) {
      const exercises = items.map(({ exercise }) => exercise);
      leadingLines.push(...listOpeningLines(speaker, request, exercises, durationSeconds));
    } else if (index === items.length - 1) {
      if (mode !== 'countsOnly')
        leadingLines.push(createLine(speaker, 'progress', phrases.lastExercise));
    } else if (item === halfwayItem) {
      leadingLines.push(createLine(speaker, 'progress', phrases.workoutHalfway));
    }
    if (item === newItem) leadingLines.push(createLine(speaker, 'progress', phrases.newExercise));
    const previewLine =
      newItem && item.startSeconds < newItem.startSeconds
        ? createLine(speaker, 'opening', phrases.newToday, newItem.exercise.name)
        : undefined;
    return { item, leadingLines, previewLine, historyLine: facts.get(item.exercise.id) };
  });
}
