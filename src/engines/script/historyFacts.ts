import { createLine, listNumberTexts, type Line, type Speaker } from './line';
import type { TimelineRequest } from './request';

const MAX_FACT_COUNT = 2;

/** Until she has finished an exercise this often, its introduction teaches it in full. */
export const FULL_SET_UP_COUNT = 2;

/** Returns a fact by exercise id, for the amounts that are new bests or have grown the most. */
export function chooseHistoryFacts(speaker: Speaker, request: TimelineRequest): Map<string, Line> {
  // The part before a resume may have had its facts already.
  if (request.mode !== 'full' || request.opening.kind === 'resume') return new Map();

  const { phrases } = speaker.coach;
  const candidates = request.exercises.flatMap(({ exerciseId, amount }) => {
    const history = request.history[exerciseId];
    if (!history || history.finishedCount < FULL_SET_UP_COUNT || amount <= history.firstAmount)
      return [];
    const isBest = amount > history.bestAmount;
    return [{ exerciseId, history, isBest, growth: amount / history.firstAmount }];
  });
  candidates.sort(
    (first, second) => Number(second.isBest) - Number(first.isBest) || second.growth - first.growth,
  );
  return new Map(
    candidates.slice(0, MAX_FACT_COUNT).map(({ exerciseId, history, isBest }, index) => [
      exerciseId,
      // The second fact is worded differently where it can be.
      isBest && index > 0
        ? createLine(speaker, 'history', phrases.highestAmount)
        : createLine(
            speaker,
            'history',
            phrases.beganWith,
            ...listNumberTexts(speaker, history.firstAmount),
          ),
    ]),
  );
}
