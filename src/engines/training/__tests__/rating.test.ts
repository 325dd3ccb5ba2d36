import { catalog, createCatalog } from '@/catalog/catalog';
import { DEFAULT_TRAINING } from '@/types/training';

import { getCurrentAmount, listAmountChanges } from '../amounts';
import { applyRating } from '../rating';
import { recordWorkout } from '../recordWorkout';

const bridge = { ...catalog.getExercise('bridge'), minAmount: 5, baseAmount: 10, maxAmount: 60 };
const testCatalog = createCatalog([bridge, catalog.getExercise('clam')], []);

/** She finishes the bridge and skips the clam. */
const WORKOUT = {
  id: 'workout',
  source: { kind: 'plan' },
  status: 'completed',
  exercises: [
    { exerciseId: 'bridge', amount: 10, sets: 2 },
    { exerciseId: 'clam', amount: 8, sets: 1 },
  ],
  finishedExerciseIds: ['bridge'],
};

function playAndRate(changes, ratings) {
  return ratings.reduce(
    (training, rating) => {
      const recorded = recordWorkout(training, WORKOUT);
      return rating ? applyRating(recorded, WORKOUT, rating, testCatalog) : recorded;
    },
    { ...DEFAULT_TRAINING, ...changes },
  );
}

describe('amounts', () => {
  it.each([
    [10, ['tooEasy'], 12],
    [20, ['tooEasy'], 23],
    [10, ['tooHard'], 8],
    [20, ['tooHard'], 17],
    [5, ['tooHard'], 5],
    [58, ['tooEasy'], 60],
    [10, ['justRight'], 10],
    [10, ['justRight', 'justRight'], 11],
    [10, ['justRight', undefined, 'justRight'], 11],
    [20, ['justRight', 'justRight', 'justRight'], 21],
    [20, ['justRight', 'justRight', 'justRight', 'justRight'], 23],
    [20, ['justRight', 'tooEasy', 'justRight'], 23],
  ])('change from %i after %j to %i', (amount, ratings, expected) => {
    expect(playAndRate({ amounts: { bridge: amount } }, ratings).amounts.bridge).toBe(expected);
  });

  it('acceptance check 5: stay at maxAmount after Too easy', () => {
    expect(playAndRate({ amounts: { bridge: 60 } }, ['tooEasy']).amounts.bridge).toBe(60);
  });

  it('change for a skipped exercise of the workout too', () => {
    expect(playAndRate({}, ['tooEasy']).amounts.clam).toBe(10);
  });

  it('ignore an id that is not in the catalog', () => {
    const workout = { ...WORKOUT, exercises: [{ exerciseId: 'gone' }] };

    expect(applyRating(DEFAULT_TRAINING, workout, 'tooEasy', testCatalog).amounts).toEqual({});
  });

  it('are clamped when a stored one is outside the limits', () => {
    expect(getCurrentAmount({ ...DEFAULT_TRAINING, amounts: { bridge: 2 } }, bridge)).toBe(5);
  });

  it('are listed as changed only where they differ', () => {
    const after = { ...DEFAULT_TRAINING, amounts: { bridge: 12 } };

    expect(listAmountChanges(DEFAULT_TRAINING, after, ['clam', 'bridge'], testCatalog)).toEqual([
      { exerciseId: 'bridge', from: 10, to: 12 },
    ]);
  });
});

describe('points', () => {
  it.each([
    [['tooEasy'], 2],
    [['justRight'], 1],
    [[undefined], 1],
    [['tooHard'], 0],
    [['tooEasy', 'tooEasy', 'tooHard'], 3],
  ])('after %j are %i, for the finished exercise only', (ratings, expected) => {
    expect(playAndRate({}, ratings).points).toEqual({ bridge: expected });
  });
});

describe('recent workouts', () => {
  it('leave out a workout that was not completed', () => {
    const training = recordWorkout(DEFAULT_TRAINING, { ...WORKOUT, status: 'skipped' });

    expect(training).toMatchObject({ points: { bridge: 1 }, recentWorkouts: [] });
  });

  it('keep the plan workouts however many challenge days follow', () => {
    const challengeDays = Array(20).fill({ ...WORKOUT, source: { kind: 'challenge' } });

    const { recentWorkouts } = [WORKOUT, ...challengeDays].reduce(recordWorkout, DEFAULT_TRAINING);

    expect(recentWorkouts.map(({ isPlanWorkout }) => isPlanWorkout)).toEqual([
      ...Array(12).fill(false),
      true,
    ]);
  });
});
