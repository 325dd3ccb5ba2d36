import type { Interval } from '@/engines/workout/segments';

import { COUNTDOWN_SECONDS, type Cue } from './cue';
import { createClipLine, type Line, type Speaker } from './line';
import { TONE_CLIP_ID } from './mediaKeys';

/** More than one MP3 frame, so that cues stay apart when their starts are rounded to frames. */
const MIN_GAP_SECONDS = 0.05;
const MIN_SENTENCE_GAP_SECONDS = 0.2;
const MAX_SENTENCE_GAP_SECONDS = 0.7;

/** The cues of one span of the track, in order of time. Lines added first get their time first. */
export interface Schedule extends Interval {
  speaker: Speaker;
  exerciseId?: string;
  cues: Cue[];
}

/** When time is short, lines are kept in order of `priority`, from 0. */
export interface LeadUpEntry {
  line: Line | undefined;
  priority: number;
}

export function createSchedule(
  speaker: Speaker,
  { startSeconds, endSeconds }: Interval,
  exerciseId?: string,
): Schedule {
  return { speaker, startSeconds, endSeconds, exerciseId, cues: [] };
}

/** Adds `line` in the first free gap of the given span, and returns whether there was one. */
export function addLine(
  schedule: Schedule,
  line: Line | undefined,
  earliestStartSeconds: number,
  latestEndSeconds = Infinity,
): boolean {
  if (!line) return false;
  const { cues, speaker, exerciseId } = schedule;
  let startSeconds = earliestStartSeconds;
  let index = 0;
  for (const cue of cues) {
    if (startSeconds + line.seconds + MIN_GAP_SECONDS <= cue.startSeconds) break;
    startSeconds = Math.max(startSeconds, cue.endSeconds + MIN_GAP_SECONDS);
    index++;
  }
  const endSeconds = startSeconds + line.seconds;
  if (endSeconds > Math.min(latestEndSeconds, schedule.endSeconds - MIN_GAP_SECONDS)) return false;

  const { kind, clipIds, text } = line;
  cues.splice(index, 0, { startSeconds, endSeconds, kind, clipIds, text, exerciseId });
  for (const clipId of clipIds)
    speaker.useCounts.set(clipId, (speaker.useCounts.get(clipId) ?? 0) + 1);
  return true;
}

/**
 * Fills the pause before a set: the lines of `entries` in their order, then three tones. Returns
 * the lines for which there was no time.
 */
export function addLeadUp(schedule: Schedule, entries: LeadUpEntry[]): Line[] {
  const tonesStartSeconds = schedule.endSeconds - COUNTDOWN_SECONDS;
  let spareSeconds = tonesStartSeconds - schedule.startSeconds - MIN_SENTENCE_GAP_SECONDS;
  const omittedLines: Line[] = [];
  for (const { line } of [...entries].sort((first, second) => first.priority - second.priority)) {
    if (!line) continue;
    const neededSeconds = line.seconds + MIN_SENTENCE_GAP_SECONDS;
    if (neededSeconds <= spareSeconds) spareSeconds -= neededSeconds;
    else omittedLines.push(line);
  }

  const lines = entries.flatMap(({ line }) => (line && !omittedLines.includes(line) ? [line] : []));
  const gapSeconds = Math.min(
    MAX_SENTENCE_GAP_SECONDS,
    MIN_SENTENCE_GAP_SECONDS + spareSeconds / lines.length,
  );
  let startSeconds = schedule.startSeconds + MIN_SENTENCE_GAP_SECONDS;
  for (const line of lines) {
    addLine(schedule, line, startSeconds);
    startSeconds += line.seconds + gapSeconds;
  }

  const tone = createClipLine(schedule.speaker, 'tone', [TONE_CLIP_ID], '');
  for (let index = 0; index < COUNTDOWN_SECONDS; index++)
    addLine(schedule, tone, tonesStartSeconds + index);
  return omittedLines;
}
