import { catalog } from '@/catalog/catalog';
import { createTestPlan, createUser } from '@dev/testing/programmeFixtures';

import { getProgressionPath, getTargetPath } from '../path';

const BEGINNER = { goal: 'belly', areas: ['belly'], level: 'new' };

describe('paths', () => {
  const listStatuses = ({ steps }) =>
    steps.map(({ exercise, status }) => `${exercise.id} ${status}`);

  it('lead up to the target and no further', () => {
    const user = createUser(BEGINNER);

    expect(listStatuses(getTargetPath(createTestPlan(user), user))).toEqual([
      'half-roll-back next',
      'assisted-roll-up locked',
      'roll-up locked',
    ]);
  });

  it('mark the hardest finished step, and call no step done that she has not finished', () => {
    const user = createUser(
      {},
      { cautions: ['neck'] },
      { points: { bridge: 3, 'marching-bridge': 1 } },
    );

    expect(listStatuses(getProgressionPath(catalog.getExercise('bridge'), user))).toEqual([
      'bridge done',
      'bridge-hold skipped',
      'marching-bridge current',
      'single-leg-bridge next',
    ]);
  });
});
