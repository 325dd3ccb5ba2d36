// The app's catalog tests import this module too, so it uses no Node API.
import type { Exercise } from '../../../../src/types/catalog';

/** A span of the workout track in which the clips of `clipIds` play in sequence. */
export interface Slot {
  clipIds: string[];
  maxSeconds: number;
}

const COUNTDOWN_SECONDS = 0.9;
const NUMBER_SECONDS = 1.1;
const AMOUNT_SECONDS = 3;
const ANNOUNCEMENT_SECONDS = 3.5;
const EXERCISE_CUE_SECONDS = 10;
const CLOSING_SECONDS = 4;
const GENERIC_CUE_SECONDS = 2.5;

function getGenericCueMaxSeconds(cueId: string): number {
  if (/^[1-3]$/.test(cueId)) {
    return COUNTDOWN_SECONDS;
  }
  if (/^\d+$/.test(cueId)) {
    return NUMBER_SECONDS;
  }
  return cueId === 'closing' ? CLOSING_SECONDS : GENERIC_CUE_SECONDS;
}

function getAmountClipIds(exercise: Exercise, amount: number): string[] {
  const units = amount % 10;
  const numbers = amount <= 20 || units === 0 ? [amount] : [amount - units, units];
  return [
    ...numbers.map(String),
    exercise.mode === 'reps' ? 'reps' : 'seconds',
    ...(exercise.sides === 2 ? ['each-side'] : []),
  ];
}

function listExerciseSlots(exercise: Exercise): Slot[] {
  const slots: Slot[] = [
    { clipIds: ['get-ready', `${exercise.id}.name`], maxSeconds: ANNOUNCEMENT_SECONDS },
    { clipIds: ['next-up', `${exercise.id}.name`], maxSeconds: ANNOUNCEMENT_SECONDS },
    { clipIds: [`${exercise.id}.cue`], maxSeconds: EXERCISE_CUE_SECONDS },
  ];
  for (let amount = exercise.minAmount; amount <= exercise.maxAmount; amount += 1) {
    slots.push({ clipIds: getAmountClipIds(exercise, amount), maxSeconds: AMOUNT_SECONDS });
  }
  return slots;
}

export function listSlots(genericCueIds: string[], exercises: readonly Exercise[]): Slot[] {
  return [
    ...genericCueIds.map((id) => ({ clipIds: [id], maxSeconds: getGenericCueMaxSeconds(id) })),
    ...exercises.flatMap(listExerciseSlots),
  ];
}

/** Returns one message for each distinct clip sequence that is longer than its slot. */
export function findSlotOverruns(
  slots: Slot[],
  getClipSeconds: (clipId: string) => number,
): string[] {
  const messages = slots.flatMap(({ clipIds, maxSeconds }) => {
    const seconds = clipIds.reduce((sum, clipId) => sum + getClipSeconds(clipId), 0);
    return seconds > maxSeconds
      ? [`${clipIds.join(' + ')} lasts ${seconds.toFixed(2)} s, maximum ${maxSeconds} s`]
      : [];
  });
  return [...new Set(messages)];
}
