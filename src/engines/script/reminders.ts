/** The breath cues, tips and encouragement that counted sets and holds share. */
import { getCycleSeconds } from '@/engines/workout/breaths';

import { pickVariant, type ExerciseContext } from './exerciseContext';
import { createLine } from './line';
import { addLine, type Schedule } from './schedule';

/** The demonstrator pauses this long at each end of a movement, so a cue may run over by as much. */
const PHASE_OVERRUN_SECONDS = 0.3;
/** In full coaching, a reminder comes before she has heard only counts for this long. */
const MAX_QUIET_SECONDS = 9;
/** A reminder ends this soon after its time: before the next count, or the next breath but one. */
const REMINDER_SECONDS = 3;
const REMINDER_KINDS = ['tip', 'encouragement', 'tip', 'breath'] as const;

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

/** Adds the next tip in the first gap from `earliestStartSeconds`. */
export function addTip(
  schedule: Schedule,
  context: ExerciseContext,
  earliestStartSeconds: number,
): void {
  addLine(schedule, pickVariant(context, 'tip', context.texts.tips), earliestStartSeconds);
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

/** Adds a reminder at the start of each cycle without which the set would be quiet for too long. */
export function fillQuietStretches(
  schedule: Schedule,
  context: ExerciseContext,
  encouragements: readonly string[],
): void {
  const cycleSeconds = getCycleSeconds(context.texts.phases);
  const variants = { tip: context.texts.tips, encouragement: encouragements };
  let reminderCount = 0;
  for (
    let seconds = schedule.startSeconds;
    seconds < schedule.endSeconds;
    seconds += cycleSeconds
  ) {
    if (getQuietSeconds(schedule, seconds, seconds + cycleSeconds) <= MAX_QUIET_SECONDS) continue;
    const kind = REMINDER_KINDS[reminderCount++ % REMINDER_KINDS.length] ?? 'breath';
    const line = kind === 'breath' ? undefined : pickVariant(context, kind, variants[kind]);
    if (!addLine(schedule, line, seconds, seconds + REMINDER_SECONDS))
      addPhaseCues(schedule, context, seconds);
  }
}
