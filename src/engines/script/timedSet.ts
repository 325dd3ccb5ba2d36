import { getCycleSeconds } from '@/engines/workout/breaths';

import { isFlowing, pickVariant, type ExerciseContext } from './exerciseContext';
import { createCountLine, createLine } from './line';
import { addLine, type Schedule } from './schedule';
import { addDeferredLine, addPhaseCues, addTip, fillQuietStretches } from './setCues';

/** The exit takes the place of "two, one". */
const COUNTED_LAST_SECONDS = [5, 4, 3];
const WARNING_SECONDS = 5;
/** The exit ends this long before the set does. */
const EXIT_MARGIN_SECONDS = 0.1;
const MIN_SECONDS_FOR_HALFWAY = 15;
const MIN_SECONDS_FOR_TEN_LEFT = 40;
/** A statement about the time ends within this long of the moment that it names. */
const PROGRESS_SECONDS = 3;
/** The time that she has to get into a hold before the first tip. */
const ENTRY_SECONDS = 2.5;

/** An effort is counted down; a stretch or a flowing movement gets one calm warning. */
function addEnding(schedule: Schedule, context: ExerciseContext): void {
  const { speaker, item, texts } = context;
  const { phrases } = speaker.coach;
  const { endSeconds } = schedule;
  const exitLine =
    pickVariant(context, 'exit', texts.exit ? [texts.exit] : []) ??
    pickVariant(context, 'exit', phrases.exits);
  if (exitLine) addLine(schedule, exitLine, endSeconds - exitLine.seconds - EXIT_MARGIN_SECONDS);

  if (item.exercise.role === 'main' && texts.entry) {
    for (const count of COUNTED_LAST_SECONDS) {
      addLine(
        schedule,
        createCountLine(speaker, count),
        endSeconds - count,
        endSeconds - count + 1,
      );
    }
  } else {
    addLine(
      schedule,
      createLine(speaker, 'amount', phrases.fiveSecondsLeft),
      endSeconds - WARNING_SECONDS,
    );
  }
}

function addProgressCues(schedule: Schedule, context: ExerciseContext): void {
  const { speaker, item } = context;
  const { halfway, tenSecondsLeft } = speaker.coach.phrases;
  if (item.amount >= MIN_SECONDS_FOR_HALFWAY) {
    const seconds = schedule.startSeconds + item.amount / 2;
    addLine(
      schedule,
      pickVariant(context, 'progress', halfway),
      seconds,
      seconds + PROGRESS_SECONDS,
    );
  }
  if (item.amount >= MIN_SECONDS_FOR_TEN_LEFT) {
    const seconds = schedule.endSeconds - 10;
    addLine(
      schedule,
      createLine(speaker, 'amount', tenSecondsLeft),
      seconds,
      seconds + PROGRESS_SECONDS,
    );
  }
}

function addEntry(schedule: Schedule, context: ExerciseContext): void {
  const { entry } = context.texts;
  const { begin, entries } = context.speaker.coach.phrases;
  const line = entry
    ? (pickVariant(context, 'entry', [entry]) ?? pickVariant(context, 'entry', entries))
    : createLine(context.speaker, 'entry', begin);
  addLine(schedule, line, schedule.startSeconds);
}

/** Writes a hold, or a movement that flows through its phases until the time is up. */
export function addTimedSet(schedule: Schedule, context: ExerciseContext): void {
  const { mode, texts } = context;
  const { startSeconds, endSeconds } = schedule;

  addEnding(schedule, context);
  if (mode !== 'full') {
    addEntry(schedule, context);
    addProgressCues(schedule, context);
    return;
  }

  if (isFlowing(context)) addPhaseCues(schedule, context, startSeconds);
  else addEntry(schedule, context);
  const cycleSeconds = getCycleSeconds(texts.phases);
  const endingStartSeconds = endSeconds - WARNING_SECONDS;
  const hasSecondCycle = startSeconds + 2 * cycleSeconds <= endingStartSeconds;
  if (hasSecondCycle) addPhaseCues(schedule, context, startSeconds + cycleSeconds);
  addProgressCues(schedule, context);

  const cuedSeconds = hasSecondCycle ? 2 * cycleSeconds : cycleSeconds;
  const adviceSeconds = startSeconds + (isFlowing(context) ? cuedSeconds : ENTRY_SECONDS);
  addDeferredLine(schedule, context, adviceSeconds);
  addTip(schedule, context, adviceSeconds, endingStartSeconds);
  fillQuietStretches(schedule, context, endingStartSeconds);
}
