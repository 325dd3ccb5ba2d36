import { catalog } from '@/catalog/catalog';

import { acceptOffer, dismissOffer, listDifficultyOffers } from '../difficultyOffers';
import { getPlanWorkout } from '../planWorkout';
import { createContext, createProgression, createTestPlan, listIds, TODAY } from './planFixtures';

function createLimitContext(
  exerciseId: string,
  limit: 'minAmount' | 'maxAmount',
  preferences = {},
  streak = 2,
) {
  const progression = createProgression({
    amounts: { [exerciseId]: catalog.getExercise(exerciseId)[limit] },
    limitStreaks: { [exerciseId]: streak },
  });
  return createContext({ level: 'new' }, preferences, progression);
}

const harderOffer = {
  direction: 'harder',
  exerciseId: 'bridge',
  offeredExerciseId: 'marching-bridge',
} as const;

describe('listDifficultyOffers', () => {
  it('offers the harder version after two ratings at the maximum', () => {
    expect(listDifficultyOffers(createLimitContext('bridge', 'maxAmount'))).toEqual([harderOffer]);
  });

  it('offers nothing after one rating at the maximum', () => {
    expect(listDifficultyOffers(createLimitContext('bridge', 'maxAmount', {}, 1))).toEqual([]);
  });

  it('offers nothing for an exercise without a harder version', () => {
    expect(listDifficultyOffers(createLimitContext('glute-squeeze', 'maxAmount'))).toEqual([]);
  });

  it.each([
    ['the harder version is cautioned', { cautions: ['lowerBack'] }],
    ['the harder version is hidden', { hiddenExerciseIds: ['marching-bridge'] }],
    ['the exercise itself is hidden', { hiddenExerciseIds: ['bridge'] }],
  ])('offers nothing when %s', (_, preferences) => {
    expect(listDifficultyOffers(createLimitContext('bridge', 'maxAmount', preferences))).toEqual(
      [],
    );
  });

  it('offers the predecessor after two ratings at the minimum', () => {
    expect(listDifficultyOffers(createLimitContext('fire-hydrant', 'minAmount'))).toEqual([
      { direction: 'easier', exerciseId: 'fire-hydrant', offeredExerciseId: 'clam' },
    ]);
  });

  it('offers another easier exercise when the predecessor is hidden', () => {
    const context = createLimitContext('fire-hydrant', 'minAmount', {
      hiddenExerciseIds: ['clam'],
    });

    const [{ offeredExerciseId }] = listDifficultyOffers(context);

    expect(offeredExerciseId).not.toBe('clam');
    expect(catalog.getExercise(offeredExerciseId).difficulty).toBe(1);
  });

  it('offers nothing easier than difficulty 1', () => {
    expect(listDifficultyOffers(createLimitContext('clam', 'minAmount'))).toEqual([]);
  });
});

describe('dismissOffer', () => {
  it('resets the streak and keeps the amount', () => {
    const { progression } = createLimitContext('bridge', 'maxAmount');

    expect(dismissOffer(progression, harderOffer)).toEqual({ ...progression, limitStreaks: {} });
  });
});

describe('acceptOffer', () => {
  const context = createLimitContext('bridge', 'maxAmount');
  const accepted = { ...context, ...acceptOffer(harderOffer, context) };

  it('ends the offer', () => {
    expect(listDifficultyOffers(accepted)).toEqual([]);
  });

  it('replaces the exercise in the current plan', () => {
    const plan = { ...createTestPlan(context), rotation: [[{ exerciseId: 'bridge', sets: 2 }]] };

    expect(getPlanWorkout(plan, TODAY, accepted)).toContainEqual(
      expect.objectContaining({ exerciseId: 'marching-bridge', sets: 2 }),
    );
  });

  it('keeps a harder version above the level in a new plan', () => {
    expect(listIds(createTestPlan(accepted).rotation[0])).toContain('marching-bridge');
  });

  it('reverses a harder version through its easier offer', () => {
    const minimumContext = createLimitContext('marching-bridge', 'minAmount', accepted.preferences);

    const { preferences } = acceptOffer(listDifficultyOffers(minimumContext)[0], minimumContext);

    expect(preferences.replacements).toEqual({ 'marching-bridge': 'bridge' });
  });
});
