import type { Announcements } from './announcements';
import {
  createAmountLine,
  createSideLine,
  pickVariant,
  type ExerciseContext,
} from './exerciseContext';
import { FULL_SET_UP_COUNT } from './historyFacts';
import { createClipLine, createLine, pickLine, type Line } from './line';
import { getSetUpClipId } from './mediaKeys';
import { addLeadUp, type LeadUpEntry, type Schedule } from './schedule';

const PRIORITIES = { instruction: 0, announcement: 1, advice: 2, leadIn: 3 };

function isLearning({ mode, finishedCount }: ExerciseContext): boolean {
  return mode === 'full' && finishedCount < FULL_SET_UP_COUNT;
}

function createSetUpLine(context: ExerciseContext): Line | undefined {
  const { speaker, mode, item, texts } = context;
  if (mode === 'countsOnly') return undefined;
  return isLearning(context)
    ? createClipLine(speaker, 'setUp', [getSetUpClipId(item.exercise)], texts.setUp)
    : createLine(speaker, 'setUp', texts.briefSetUp);
}

/** Returns the name, the set-up, the side and the amount, in the order in which she needs them. */
function listInstructionLines(context: ExerciseContext): (Line | undefined)[] {
  const { speaker, item } = context;
  const { name, position, isAlternating } = item.exercise;
  const nameLine = createLine(speaker, 'name', name);
  const setUpLine = createSetUpLine(context);
  const sideLine = createSideLine(context, 1);
  const amountLine = createAmountLine(context);
  if (isAlternating) {
    return [
      nameLine,
      setUpLine,
      amountLine,
      createLine(speaker, 'side', speaker.coach.phrases.takingTurns),
      sideLine,
    ];
  }
  // The side says which way to lie down, so it comes before the rest of the position.
  return position === 'sideLying'
    ? [nameLine, sideLine, setUpLine, amountLine]
    : [nameLine, setUpLine, sideLine, amountLine];
}

/** Every other time, a tip stands in for the refinement, so that it is not heard every time. */
function createAdviceLine(context: ExerciseContext): Line | undefined {
  const { speaker, mode, texts, finishedCount } = context;
  if (mode !== 'full') return undefined;
  if (isLearning(context)) return pickVariant(context, 'easierOption', [texts.easierOption]);
  return finishedCount % 2 === 0
    ? createLine(speaker, 'refinement', texts.refinement)
    : pickLine(speaker, 'refinement', texts.tips, finishedCount + texts.tips.length - 1);
}

export function addIntroduction(
  schedule: Schedule,
  context: ExerciseContext,
  { leadingLines, historyLine }: Announcements,
): void {
  const hasLeadIn =
    context.mode === 'full' && leadingLines.length === 0 && schedule.startSeconds > 0;
  const adviceLine = createAdviceLine(context);
  const instructionEntries = listInstructionLines(context).flatMap((line): LeadUpEntry[] => [
    { line, priority: PRIORITIES.instruction },
    ...(line?.kind === 'amount' ? [{ line: historyLine, priority: PRIORITIES.announcement }] : []),
  ]);
  const omittedLines = addLeadUp(schedule, [
    ...leadingLines.map((line) => ({ line, priority: PRIORITIES.announcement })),
    {
      line: hasLeadIn
        ? pickVariant(context, 'progress', context.speaker.coach.phrases.leadIns)
        : undefined,
      priority: PRIORITIES.leadIn,
    },
    ...instructionEntries,
    { line: adviceLine, priority: PRIORITIES.advice },
  ]);
  context.deferredLine = omittedLines.find(({ kind }) => kind === 'easierOption');
}
