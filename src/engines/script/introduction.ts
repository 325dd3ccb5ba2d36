import type { Announcements } from './announcements';
import {
  createAmountLine,
  createSideLine,
  pickTip,
  pickVariant,
  type ExerciseContext,
} from './exerciseContext';
import { FULL_SET_UP_COUNT } from './historyFacts';
import { createClipLine, createLine, hasSpoken, type Line } from './line';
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

/** Every other time, a tip stands in for the refinement, so that it is not heard every time. */
function createAdviceLine(context: ExerciseContext): Line | undefined {
  const { speaker, mode, texts, finishedCount } = context;
  if (mode !== 'full') return undefined;
  if (isLearning(context)) return pickVariant(context, 'easierOption', [texts.easierOption]);
  if (finishedCount % 2 === 0) return createLine(speaker, 'refinement', texts.refinement);
  // The tip that the sets reach last.
  return pickTip(context, 'refinement', texts.tips.length - 1);
}

function createLeadInLine(
  context: ExerciseContext,
  { leadingLines }: Announcements,
): Line | undefined {
  const hasLeadIn =
    context.mode === 'full' && leadingLines.length === 0 && context.item.startSeconds > 0;
  return hasLeadIn
    ? pickVariant(context, 'progress', context.speaker.coach.phrases.leadIns)
    : undefined;
}

/** Returns the lines about the exercise, in the order in which she needs them. */
function listExerciseEntries(
  context: ExerciseContext,
  historyLine: Line | undefined,
): LeadUpEntry[] {
  const { name, position, isAlternating } = context.item.exercise;
  const nameEntry = {
    line: createLine(context.speaker, 'name', name),
    priority: PRIORITIES.instruction,
  };
  const sideEntry = { line: createSideLine(context, 1), priority: PRIORITIES.instruction };
  const movementEntries = [
    { line: createSetUpLine(context), priority: PRIORITIES.instruction },
    { line: createAdviceLine(context), priority: PRIORITIES.advice },
  ];
  const amountEntries = [
    { line: createAmountLine(context), priority: PRIORITIES.instruction },
    { line: historyLine, priority: PRIORITIES.announcement },
  ];
  if (isAlternating) return [nameEntry, ...movementEntries, ...amountEntries, sideEntry];
  // The side says which way to lie down, so it comes before the rest of the position.
  if (position === 'sideLying') return [nameEntry, sideEntry, ...movementEntries, ...amountEntries];
  return [nameEntry, ...movementEntries, sideEntry, ...amountEntries];
}

export function addIntroduction(
  schedule: Schedule,
  context: ExerciseContext,
  announcements: Announcements,
): void {
  const { leadingLines, previewLine } = announcements;
  const isPreviewDue = previewLine !== undefined && !hasSpoken(context.speaker, previewLine);
  const openingLines = isPreviewDue ? [...leadingLines, previewLine] : leadingLines;
  const omittedLines = addLeadUp(schedule, [
    ...openingLines.map((line) => ({ line, priority: PRIORITIES.announcement })),
    { line: createLeadInLine(context, announcements), priority: PRIORITIES.leadIn },
    ...listExerciseEntries(context, announcements.historyLine),
  ]);
  context.deferredLine = omittedLines.find(({ kind }) => kind === 'easierOption');
}
