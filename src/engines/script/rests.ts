import {
  createAmountLine,
  createSideLine,
  pickVariant,
  type ExerciseContext,
} from './exerciseContext';
import { createLine, type Line } from './line';
import { addLeadUp, type Schedule } from './schedule';

function createSetLine({ speaker, item }: ExerciseContext, setNumber: number): Line | undefined {
  const { lastSet, secondSet } = speaker.coach.phrases;
  if (setNumber === item.sets) return createLine(speaker, 'amount', lastSet);
  return setNumber === 2 ? createLine(speaker, 'amount', secondSet) : undefined;
}

/** Writes the rest before set `setNumber`. */
export function addSetRest(schedule: Schedule, context: ExerciseContext, setNumber: number): void {
  addLeadUp(schedule, [
    { line: pickVariant(context, 'progress', context.speaker.coach.phrases.rests), priority: 1 },
    { line: createSetLine(context, setNumber), priority: 1 },
    { line: createSideLine(context, 1), priority: 0 },
    { line: createAmountLine(context), priority: 2 },
  ]);
}

export function addSideSwitch(schedule: Schedule, context: ExerciseContext): void {
  const { speaker } = context;
  addLeadUp(schedule, [
    { line: createLine(speaker, 'side', speaker.coach.phrases.switchSides), priority: 1 },
    { line: createSideLine(context, 2), priority: 0 },
  ]);
}
