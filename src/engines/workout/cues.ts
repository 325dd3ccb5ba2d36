import { COUNTDOWN_SECONDS, type Cue } from '@/engines/script/cue';
import type { CoachMode } from '@/types/profile';

import { REP_SECONDS } from './durations';
import type { ExerciseSegment, Interval, Segment, TimelineExercise } from './segments';

const PHRASE_SECONDS = 3;
const CLOSING_PHRASE_SECONDS = 4;
const MAX_SINGLE_CLIP_NUMBER = 20;

/** Offsets within a 20 s rest. Each slot ends where the next one starts. */
const REST_OFFSETS = { name: 0.25, instruction: 3.75, setNumber: 10.75, amount: 13.75 };

const SET_CLIP_IDS: Record<number, string[]> = { 2: ['set-two'], 3: ['set-three'] };

function createCue(startSeconds: number, slotSeconds: number, clipIds: string[]): Cue {
  return {
    startSeconds,
    endSeconds: startSeconds + slotSeconds,
    clipIds,
    kind: 'count',
    text: clipIds.join(' '),
  };
}

function createPhraseCue(startSeconds: number, clipId: string): Cue {
  return { ...createCue(startSeconds, PHRASE_SECONDS, [clipId]), kind: 'progress' };
}

/** Returns ['20', '4'] for 24. */
function listNumberClipIds(value: number): string[] {
  const ones = value % 10;
  if (value <= MAX_SINGLE_CLIP_NUMBER || ones === 0) return [String(value)];
  return [String(value - ones), String(ones)];
}

function listCountdownCues({ endSeconds }: Interval): Cue[] {
  return Array.from({ length: COUNTDOWN_SECONDS }, (_, index) => {
    const remainingSeconds = COUNTDOWN_SECONDS - index;
    return createCue(endSeconds - remainingSeconds, 1, listNumberClipIds(remainingSeconds));
  });
}

function createAmountCue(restStartSeconds: number, { exercise, amount }: TimelineExercise): Cue {
  return createCue(restStartSeconds + REST_OFFSETS.amount, PHRASE_SECONDS, [
    ...listNumberClipIds(amount),
    exercise.mode === 'reps' ? 'reps' : 'seconds',
    ...(exercise.sides === 2 ? ['each-side'] : []),
  ]);
}

function listIntroductionCues(segment: ExerciseSegment, mode: CoachMode): Cue[] {
  const { startSeconds, item } = segment;
  const { name, instruction, amount } = REST_OFFSETS;
  const nameCue = createCue(startSeconds + name, instruction - name, [
    startSeconds === 0 ? 'get-ready' : 'next-up',
    item.exercise.nameAudioKey,
  ]);
  const instructionCue = createCue(startSeconds + instruction, amount - instruction, [
    item.exercise.cueAudioKey,
  ]);
  return [
    nameCue,
    ...(mode === 'full' ? [instructionCue] : []),
    createAmountCue(startSeconds, item),
    ...listCountdownCues(segment),
  ];
}

function listRestCues(segment: ExerciseSegment): Cue[] {
  const { startSeconds, item, setNumber } = segment;
  return [
    createPhraseCue(startSeconds + REST_OFFSETS.name, 'rest'),
    // The previous set ended on the second side.
    ...(item.exercise.sides === 2
      ? [createPhraseCue(startSeconds + REST_OFFSETS.instruction, 'switch-sides')]
      : []),
    createCue(startSeconds + REST_OFFSETS.setNumber, PHRASE_SECONDS, [
      ...(SET_CLIP_IDS[setNumber] ?? []),
      ...(setNumber === item.sets ? ['last-set'] : []),
    ]),
    createAmountCue(startSeconds, item),
    ...listCountdownCues(segment),
  ];
}

function listRepetitionCues({ startSeconds, item }: ExerciseSegment, mode: CoachMode): Cue[] {
  return Array.from({ length: item.amount }, (_, repIndex) => {
    const saysLastOne = mode === 'full' && repIndex === item.amount - 1;
    const cue = createCue(startSeconds + repIndex * REP_SECONDS, REP_SECONDS, [
      // Separates the countdown's "one" from the first count.
      ...(repIndex === 0 ? ['begin'] : []),
      ...listNumberClipIds(repIndex + 1),
      ...(saysLastOne ? ['last-one'] : []),
    ]);
    return saysLastOne ? { ...cue, kind: 'progress' } : cue;
  });
}

function isOverlapping(first: Interval, second: Interval): boolean {
  return first.startSeconds < second.endSeconds && second.startSeconds < first.endSeconds;
}

/** A reminder is left out when a more important cue holds its slot, as in a short hold. */
function listHoldCues(segment: ExerciseSegment, mode: CoachMode): Cue[] {
  const { startSeconds, endSeconds, item } = segment;
  const getOffset = (fraction: number): number => startSeconds + Math.floor(item.amount * fraction);
  const progressCues = [
    createPhraseCue(getOffset(1 / 2), 'halfway'),
    ...(item.amount > 20 ? [createPhraseCue(endSeconds - 10, 'ten-seconds-left')] : []),
  ];
  const breathingCues = [
    createPhraseCue(getOffset(1 / 4), 'breathe-in-out'),
    createPhraseCue(getOffset(2 / 3), 'keep-breathing'),
  ];

  const cues = [createCue(startSeconds, PHRASE_SECONDS, ['begin']), ...listCountdownCues(segment)];
  for (const reminder of mode === 'full' ? [...progressCues, ...breathingCues] : progressCues) {
    if (!cues.some((cue) => isOverlapping(cue, reminder))) cues.push(reminder);
  }
  return cues.sort((first, second) => first.startSeconds - second.startSeconds);
}

/** Returns the cues of `segment` in order of time. */
export function listCues(segment: Segment, mode: CoachMode): Cue[] {
  switch (segment.kind) {
    case 'introduction':
      return listIntroductionCues(segment, mode);
    case 'rest':
      return listRestCues(segment);
    case 'work':
      return segment.item.exercise.mode === 'reps'
        ? listRepetitionCues(segment, mode)
        : listHoldCues(segment, mode);
    case 'sideSwitch':
      return [createPhraseCue(segment.startSeconds, 'switch-sides'), ...listCountdownCues(segment)];
    case 'closing':
      return [createCue(segment.startSeconds, CLOSING_PHRASE_SECONDS, ['closing'])];
  }
}
