import { catalog } from '@/catalog/catalog';
import { createUser } from '@dev/testing/programmeFixtures';

import { applyStepBack, findStepBack, isUnlocked } from '../steps';

const BEGINNER = { areas: ['belly', 'glutes'], level: 'new' };
const marchingBridge = catalog.getExercise('marching-bridge');

describe('isUnlocked', () => {
  it.each([
    ['within her level', 'bridge-hold', {}, {}, true],
    ['that is cautioned', 'pelvic-curl', { cautions: ['neck'] }, {}, false],
    ['that is known', 'teaser', {}, { teaser: 0 }, true],
    ['whose previous step has 2 points', 'marching-bridge', {}, { 'bridge-hold': 2 }, false],
    ['whose previous step has 3 points', 'marching-bridge', {}, { 'bridge-hold': 3 }, true],
    [
      'two difficulties above a step with 5 points',
      'roll-up',
      { hiddenExerciseIds: ['assisted-roll-up'] },
      { 'half-roll-back': 5 },
      false,
    ],
    [
      'two difficulties above a step with 6 points',
      'roll-up',
      { hiddenExerciseIds: ['assisted-roll-up'] },
      { 'half-roll-back': 6 },
      true,
    ],
  ])('decides for an exercise %s', (_, id, preferences, points, expected) => {
    expect(isUnlocked(catalog.getExercise(id), createUser(BEGINNER, preferences, { points }))).toBe(
      expected,
    );
  });

  it('does not wait for a step outside her areas', () => {
    const user = createUser(
      { areas: ['back'], level: 'new' },
      {},
      { points: { 'pelvic-curl': 3 } },
    );

    expect(isUnlocked(marchingBridge, user)).toBe(true);
  });
});

describe('a step back', () => {
  const points = { bridge: 9, 'bridge-hold': 5, 'marching-bridge': 4, 'single-leg-bridge': 1 };
  const user = createUser({}, {}, { points });
  const training = applyStepBack(marchingBridge, user);

  it('resets the previous step, the step and the later ones', () => {
    expect(training.points).toEqual({
      bridge: 9,
      'bridge-hold': 0,
      'marching-bridge': 0,
      'single-leg-bridge': 0,
    });
  });

  it('locks the step and the later ones, although they are known', () => {
    const unlocked = catalog
      .listSteps(marchingBridge)
      .filter((step) => isUnlocked(step, { ...user, training }));

    expect(unlocked.at(-1).id).toBe('bridge-hold');
  });

  it('ends when the previous step has its points again', () => {
    const earned = { ...training, points: { ...training.points, 'bridge-hold': 3 } };

    expect(isUnlocked(marchingBridge, { ...user, training: earned })).toBe(true);
  });

  it('is not offered for the first step', () => {
    expect(findStepBack(catalog.getExercise('bridge'), user)).toBeUndefined();
  });
});
