import { getCycleSeconds } from '@/engines/workout/breaths';
import { getSideSeconds } from '@/engines/workout/durations';
import { getRepetitionAt } from '@/engines/workout/repetitions';
import type { ExerciseSegment } from '@/engines/workout/segments';

import { pickVariant, type ExerciseContext } from './exerciseContext';
import { createCountLine } from './line';
import { addLine, type Schedule } from './schedule';
import { addDeferredLine, addPhaseCues, addTip, fillQuietStretches } from './setCues';

const CUED_REPETITION_COUNT = 2;
const MIN_REPETITIONS_FOR_TWO_MORE = 6;

/** "Two more" ends the last repetition but two, so that exactly two are left when she hears it. */
function addFinalCues(schedule: Schedule, context: ExerciseContext, repSeconds: number): void {
  const { twoMore, lastRepetitions } = context.speaker.coach.phrases;
  const { startSeconds, endSeconds } = schedule;
  addLine(schedule, pickVariant(context, 'progress', lastRepetitions), endSeconds - repSeconds);
  if (endSeconds - startSeconds < MIN_REPETITIONS_FOR_TWO_MORE * repSeconds) return;
  const lastTwoStartSeconds = endSeconds - 2 * repSeconds;
  addLine(
    schedule,
    pickVariant(context, 'progress', twoMore),
    lastTwoStartSeconds - repSeconds / 2,
    lastTwoStartSeconds,
  );
}

export function addCountedSet(
  schedule: Schedule,
  context: ExerciseContext,
  segment: ExerciseSegment,
): void {
  const { speaker, mode, item, texts } = context;
  const { startSeconds, endSeconds } = segment;
  const repSeconds = getSideSeconds(item.exercise, 1);
  for (let seconds = startSeconds; seconds < endSeconds; seconds += repSeconds) {
    addLine(schedule, createCountLine(speaker, getRepetitionAt(segment, seconds).count), seconds);
  }
  if (mode === 'countsOnly') return;

  // The last repetition is never cued, so that the shortest set has time for a tip.
  const cuedEndSeconds = Math.min(
    startSeconds + CUED_REPETITION_COUNT * repSeconds,
    endSeconds - repSeconds,
  );
  addTip(schedule, context, cuedEndSeconds, endSeconds);
  if (mode === 'brief') return;

  const cycleSeconds = getCycleSeconds(texts.phases);
  for (let seconds = startSeconds; seconds < cuedEndSeconds; seconds += cycleSeconds) {
    addPhaseCues(schedule, context, seconds);
  }
  addDeferredLine(
    schedule,
    context,
    Math.min(cuedEndSeconds + repSeconds, endSeconds - repSeconds),
  );
  addFinalCues(schedule, context, repSeconds);
  fillQuietStretches(schedule, context, endSeconds);
}
