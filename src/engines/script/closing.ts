import { createLine, pickLine, type Line } from './line';
import type { TimelineRequest } from './request';
import { addLine, type Schedule } from './schedule';

/** A pause after the last repetition. */
const CLOSING_DELAY_SECONDS = 0.5;

function createClosingLine({ speaker }: Schedule, request: TimelineRequest): Line | undefined {
  const { closings } = speaker.coach.phrases;
  if (request.missingExerciseCount > 1)
    return createLine(speaker, 'closing', closings.severalMissing);
  if (request.missingExerciseCount === 1)
    return createLine(speaker, 'closing', closings.oneMissing);
  if (request.stillnessSeconds) return createLine(speaker, 'closing', closings.stillness);
  const rotation = request.history[request.exercises[0]?.exerciseId ?? '']?.finishedCount;
  return pickLine(speaker, 'closing', closings.completed, rotation);
}

export function addClosing(schedule: Schedule, request: TimelineRequest): void {
  addLine(
    schedule,
    createClosingLine(schedule, request),
    schedule.startSeconds + CLOSING_DELAY_SECONDS,
  );
}
