/** The breath cues, tips and encouragement that counted sets and holds share. */
import { getCycleSeconds } from '@/engines/workout/breaths';

import { pickTip, pickVariant, type ExerciseContext } from './exerciseContext';
import { createLine, type Line } from './line';
import { addLine, type Schedule } from './schedule';

/** The demonstrator pauses this long at each end of a movement, so a cue may run over by as much. */
const PHASE_OVERRUN_SECONDS = 0.3;
/** In full coaching, a reminder comes before she has heard only counts for this long. */
const MAX_QUIET_SECONDS = 9;
/** A reminder ends this soon after the start of its cycle. */
const REMINDER_SECONDS = 3;
const REMINDER_KINDS = ['tip', 'encouragement', 'tip', 'breath'];

/** Cues each phase of the cycle that starts at `cycleStartSeconds`. */
export function addPhaseCues(
  schedule: Schedule,
  { speaker, texts }: ExerciseContext,
  cycleStartSeconds: number,
): void {
  let startSeconds = cycleStartSeconds;
  for (const { text, seconds } of texts.phases) {
    addLine(
      schedule,
      createLine(speaker, 'breath', text),
      startSeconds,
      startSeconds + seconds + PHASE_OVERRUN_SECONDS,
    );
    startSeconds += seconds;
  }
}

function pickNextTip(context: ExerciseContext): Line | undefined {
  return pickTip(context, 'tip', context.tipCount++);
}

/** Adds the next tip in the first free gap of the given span. */
export function addTip(
  schedule: Schedule,
  context: ExerciseContext,
  earliestStartSeconds: number,
  latestEndSeconds: number,
): void {
  addLine(schedule, pickNextTip(context), earliestStartSeconds, latestEndSeconds);
}

export function addDeferredLine(
  schedule: Schedule,
  context: ExerciseContext,
  earliestStartSeconds: number,
): void {
  if (addLine(schedule, context.deferredLine, earliestStartSeconds))
    context.deferredLine = undefined;
}

/** Returns the length of the stretch around `seconds` without words, cut off at `limitSeconds`. */
function getQuietSeconds(schedule: Schedule, seconds: number, limitSeconds: number): number {
  const cues = schedule.cues.filter(({ kind }) => kind !== 'count');
  const previousCue = cues.findLast(({ startSeconds }) => startSeconds < seconds);
  const nextCue = cues.find(({ startSeconds }) => startSeconds >= seconds);
  const endSeconds = Math.min(nextCue?.startSeconds ?? schedule.endSeconds, limitSeconds);
  return endSeconds - (previousCue?.endSeconds ?? schedule.startSeconds);
}

function pickEncouragement(context: ExerciseContext): Line | undefined {
  const { encouragements, holdEncouragements } = context.speaker.coach.phrases;
  return pickVariant(
    context,
    'encouragement',
    context.texts.entry ? holdEncouragements : encouragements,
  );
}

/**
 * Adds a reminder at the start of each cycle without which the set would be quiet for too long.
 * The last one ends by `latestEndSeconds`.
 */
export function fillQuietStretches(
  schedule: Schedule,
  context: ExerciseContext,
  latestEndSeconds: number,
): void {
  const cycleSeconds = getCycleSeconds(context.texts.phases);
  const lastStartSeconds = latestEndSeconds - REMINDER_SECONDS;
  let reminderCount = 0;
  for (let seconds = schedule.startSeconds; seconds <= lastStartSeconds; seconds += cycleSeconds) {
    const nextSeconds = seconds + cycleSeconds;
    const limitSeconds = nextSeconds <= lastStartSeconds ? nextSeconds : schedule.endSeconds;
    if (getQuietSeconds(schedule, seconds, limitSeconds) <= MAX_QUIET_SECONDS) continue;

    const kind = REMINDER_KINDS[reminderCount++ % REMINDER_KINDS.length];
    if (kind !== 'breath' || nextSeconds > latestEndSeconds) {
      const line = kind === 'tip' ? pickNextTip(context) : pickEncouragement(context);
      if (addLine(schedule, line, seconds, seconds + REMINDER_SECONDS)) continue;
    }
    addPhaseCues(schedule, context, seconds);
  }
}
