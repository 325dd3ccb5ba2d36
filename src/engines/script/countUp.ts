import { INTRODUCTION_SECONDS } from '@/engines/workout/durations';
import type { Catalog } from '@/types/catalogInterface';
import { MAX_CHECK_IN_SECONDS } from '@/types/checkIns';
import type { CoachVoice } from '@/types/coach';

import {
  createClipLine,
  createCountLine,
  createLine,
  createSpeaker,
  type Line,
  type Speaker,
} from './line';
import { getSetUpClipId } from './mediaKeys';
import { addLeadUp, addLine, createSchedule } from './schedule';
import { createScript, type Script } from './script';

const COUNT_INTERVAL_SECONDS = 5;
/** The time after the limit in which the coach says it, and the exit. */
const ENDING_SECONDS = 4;

/** Within a minute the count starts again: "fifty-five", "One minute", "five". */
function createElapsedLine(speaker: Speaker, elapsedSeconds: number): Line {
  const minuteText = speaker.coach.phrases.countUp.minutes[elapsedSeconds / 60 - 1];
  return minuteText
    ? createLine(speaker, 'progress', minuteText)
    : createCountLine(speaker, elapsedSeconds % 60);
}

/** Returns the script of a hold that lasts until she stops. The hold starts at `INTRODUCTION_SECONDS`. */
export function buildCountUpScript(
  exerciseId: string,
  voice: CoachVoice,
  catalog: Catalog,
): Script {
  const exercise = catalog.getExercise(exerciseId);
  const { setUp, sideCues = [], entry, exit } = catalog.coach.getTexts(exerciseId);
  if (!entry || !exit)
    throw new Error(`exerciseId must name a static hold, received "${exerciseId}"`);
  const speaker = createSpeaker(catalog.coach, voice);

  const introduction = createSchedule(
    speaker,
    { startSeconds: 0, endSeconds: INTRODUCTION_SECONDS },
    exerciseId,
  );
  addLeadUp(introduction, [
    { line: createLine(speaker, 'name', exercise.name), priority: 1 },
    { line: sideCues[0] ? createLine(speaker, 'side', sideCues[0]) : undefined, priority: 0 },
    { line: createClipLine(speaker, 'setUp', [getSetUpClipId(exercise)], setUp), priority: 0 },
    { line: createLine(speaker, 'amount', catalog.coach.phrases.countUp.instruction), priority: 0 },
  ]);

  const startSeconds = INTRODUCTION_SECONDS;
  const limitSeconds = startSeconds + MAX_CHECK_IN_SECONDS;
  const hold = createSchedule(
    speaker,
    { startSeconds, endSeconds: limitSeconds + ENDING_SECONDS },
    exerciseId,
  );
  addLine(hold, createLine(speaker, 'entry', entry), startSeconds);
  for (
    let elapsed = COUNT_INTERVAL_SECONDS;
    elapsed <= MAX_CHECK_IN_SECONDS;
    elapsed += COUNT_INTERVAL_SECONDS
  ) {
    addLine(hold, createElapsedLine(speaker, elapsed), startSeconds + elapsed);
  }
  addLine(hold, createLine(speaker, 'exit', exit), limitSeconds);
  return createScript(voice, [...introduction.cues, ...hold.cues], hold.endSeconds);
}
