import { catalog, createCatalog } from '@/catalog/catalog';
import type { Rating } from '@/types/workout';

import { applyRating, getCurrentAmount, listAmountChanges } from '../rating';
import { createProgression } from './planFixtures';

const exercise = { ...catalog.getExercise('bridge'), minAmount: 5, baseAmount: 10, maxAmount: 60 };
const testCatalog = createCatalog([exercise, catalog.getExercise('clam')], []);

function applyRatings(amount: number, ratings: Rating[]) {
  return ratings.reduce(
    (progression, rating) => applyRating(progression, ['bridge'], rating, testCatalog),
    createProgression({ amounts: { bridge: amount } }),
  );
}

describe('getCurrentAmount', () => {
  it('returns baseAmount for an unrated exercise', () => {
    expect(getCurrentAmount(createProgression(), exercise)).toBe(10);
  });

  it('clamps a stored amount that is outside the limits', () => {
    expect(getCurrentAmount(createProgression({ amounts: { bridge: 99 } }), exercise)).toBe(60);
  });
});

describe('applyRating', () => {
  it.each<[number, Rating[], number]>([
    [10, ['tooEasy'], 12],
    [20, ['tooEasy'], 23],
    [10, ['tooHard'], 8],
    [20, ['tooHard'], 17],
    [5, ['tooHard'], 5],
    [58, ['tooEasy'], 60],
    [10, ['justRight'], 10],
    [10, ['justRight', 'justRight'], 11],
    [20, ['justRight', 'justRight', 'justRight'], 21],
    [20, ['justRight', 'justRight', 'justRight', 'justRight'], 23],
    [20, ['justRight', 'tooEasy', 'justRight'], 23],
  ])('changes %i after %j to %i', (amount, ratings, expected) => {
    expect(applyRatings(amount, ratings).amounts.bridge).toBe(expected);
  });

  it('changes an exercise once when it is listed twice', () => {
    const rated = applyRating(createProgression(), ['bridge', 'bridge'], 'tooEasy', testCatalog);

    expect(rated.amounts).toEqual({ bridge: 12 });
  });

  it('skips an id that is not in the catalog', () => {
    expect(applyRating(createProgression(), ['gone'], 'tooEasy', testCatalog).amounts).toEqual({});
  });

  it('does not mutate the progression', () => {
    const progression = createProgression({ limitStreaks: { bridge: 1 } });

    applyRating(progression, ['bridge'], 'tooEasy', testCatalog);

    expect(progression).toEqual(createProgression({ limitStreaks: { bridge: 1 } }));
  });

  it.each<[number, Rating[], number | undefined]>([
    [60, ['tooEasy', 'tooEasy'], 2],
    [5, ['tooHard', 'tooHard'], 2],
    [58, ['tooEasy', 'tooEasy'], 1],
    [60, ['tooEasy', 'justRight'], undefined],
    [60, ['tooEasy', 'tooHard'], undefined],
  ])('from %i after %j has a limit streak of %s', (amount, ratings, expected) => {
    expect(applyRatings(amount, ratings).limitStreaks.bridge).toBe(expected);
  });

  it('keeps the limit streak of an exercise that was not in the workout', () => {
    const progression = createProgression({ limitStreaks: { clam: 1 } });

    const rated = applyRating(progression, ['bridge'], 'tooHard', testCatalog);

    expect(rated.limitStreaks).toEqual({ clam: 1 });
  });
});

describe('listAmountChanges', () => {
  it('lists only the exercises whose amount differs', () => {
    const after = createProgression({ amounts: { bridge: 12 } });

    expect(listAmountChanges(createProgression(), after, ['clam', 'bridge'], testCatalog)).toEqual([
      { exerciseId: 'bridge', from: 10, to: 12 },
    ]);
  });
});
