import { CAUTIONS } from '@/types/catalog';
import { createTestPlan, createUser } from '@dev/testing/programmeFixtures';

import { selectTarget } from '../target';

const BEGINNER = { goal: 'belly', areas: ['belly'], level: 'new' };

describe('selectTarget', () => {
  it.each([
    ['belly', 'new', [], 'roll-up'],
    ['belly', 'returning', [], 'teaser'],
    ['belly', 'new', ['neck'], 'leg-pull-front'],
    ['belly', 'new', ['lowerBack'], 'side-plank'],
    ['glutes', 'new', [], 'single-leg-bridge'],
    ['glutes', 'returning', [], 'shoulder-bridge'],
    ['glutes', 'returning', ['lowerBack'], 'marching-bridge'],
    ['back', 'new', [], 'swimming'],
    ['back', 'returning', [], 'double-leg-kick'],
    ['back', 'returning', ['shoulders'], 'marching-bridge'],
    ['posture', 'returning', [], 'breaststroke'],
    ['posture', 'new', ['shoulders'], 'saw'],
  ])('for %s, %s, with the cautions %j, is %s', (goal, level, cautions, expected) => {
    const plan = createTestPlan(createUser({ goal, areas: [goal], level }, { cautions }));

    expect(plan.targetExerciseId).toBe(expected);
  });

  it("follows the first chosen area when the goal's is not chosen", () => {
    expect(selectTarget(3, createUser({ goal: 'glutes', areas: ['arms'] })).id).toBe('side-bend');
  });

  it('moves past a target that she knows', () => {
    expect(selectTarget(3, createUser(BEGINNER, {}, { points: { 'roll-up': 4 } })).id).toBe(
      'teaser',
    );
  });

  it("takes the area's hardest allowed exercise when cautions exclude every listed one", () => {
    const target = selectTarget(3, createUser({ areas: ['thighs'] }, { cautions: [...CAUTIONS] }));

    expect(target).toMatchObject({ difficulty: 2, cautions: [] });
  });
});
