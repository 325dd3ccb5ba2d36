import type { TimelineExercise } from '@/engines/workout/segments';
import type { ExerciseTexts } from '@/types/coaching';
import type { CoachMode } from '@/types/profile';

import { createLine, listNumberTexts, pickLine, type Line, type Speaker } from './line';

/** What the script knows while it writes the segments of one exercise. */
export interface ExerciseContext {
  speaker: Speaker;
  mode: CoachMode;
  item: TimelineExercise;
  texts: ExerciseTexts;
  /** It also rotates tips and encouragement, so that a repeated workout is worded differently. */
  finishedCount: number;
  /** The tips that its sets have had so far. */
  tipCount: number;
  /** The easier option, while the introduction had no time for it and no set has had either. */
  deferredLine?: Line;
}

/** Returns the variant of a phrase that is next for this exercise. */
export function pickVariant(
  context: ExerciseContext,
  kind: Line['kind'],
  variants: readonly string[],
): Line | undefined {
  return pickLine(context.speaker, kind, variants, context.finishedCount);
}

/** Returns the tip at `index` of today's rotation, or another when that one has been overused. */
export function pickTip(
  context: ExerciseContext,
  kind: Line['kind'],
  index: number,
): Line | undefined {
  const { tips } = context.texts;
  const tipIndex = (context.finishedCount + index) % tips.length;
  return (
    pickVariant(context, kind, tips.slice(tipIndex, tipIndex + 1)) ??
    pickVariant(context, kind, tips)
  );
}

export function createSideLine(
  { speaker, texts }: ExerciseContext,
  sideNumber: number,
): Line | undefined {
  const text = texts.sideCues?.[sideNumber - 1];
  return text === undefined ? undefined : createLine(speaker, 'side', text);
}

/** Returns whether the exercise is a movement that repeats until its time is up. */
export function isFlowing({ item, texts }: ExerciseContext): boolean {
  return item.exercise.mode === 'hold' && !texts.entry;
}

export function createAmountLine(context: ExerciseContext): Line {
  const { speaker, item } = context;
  const { phrases } = speaker.coach;
  const { mode, sides, isAlternating } = item.exercise;
  const texts = [
    ...listNumberTexts(speaker, item.amount),
    mode === 'reps' ? phrases.reps : phrases.seconds,
    ...(sides === 2 ? [phrases.eachSide] : []),
  ];
  if (isAlternating) texts.push(', ' + phrases.takingTurns);
  if (isFlowing(context)) texts.push(', ' + phrases.keepFlowing);
  return createLine(speaker, 'amount', ...texts);
}
