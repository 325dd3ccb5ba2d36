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

export function createSideLine(
  { speaker, texts }: ExerciseContext,
  sideNumber: number,
): Line | undefined {
  const text = texts.sideCues?.[sideNumber - 1];
  return text === undefined ? undefined : createLine(speaker, 'side', text);
}

export function createAmountLine({ speaker, item }: ExerciseContext): Line {
  const { phrases } = speaker.coach;
  const { mode, sides } = item.exercise;
  return createLine(
    speaker,
    'amount',
    ...listNumberTexts(speaker, item.amount),
    mode === 'reps' ? phrases.reps : phrases.seconds,
    ...(sides === 2 ? [phrases.eachSide] : []),
  );
}
