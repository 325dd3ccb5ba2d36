import { catalog } from '@/catalog/catalog';
import { CAUTIONS } from '@/types/catalog';
import { playProgramme } from '@dev/testing/playProgramme';
import { createTestPlan, createUser } from '@dev/testing/programmeFixtures';

import { getProgressionPath, getTargetPath } from '../path';
import { getRecap } from '../recap';
import { suggestSecondArea } from '../secondArea';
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

describe('getRecap', () => {
  it('has the totals and the reached target after a whole programme', () => {
    const { plan, user } = playProgramme(createUser(BEGINNER), ['justRight']).end;

    const recap = getRecap(plan, user);

    expect(recap).toMatchObject({
      completedCount: 30,
      isTargetReached: true,
      furthestStep: { id: 'roll-up' },
    });
    expect(recap.minutes).toBeGreaterThan(255);
    expect(recap.learnedExercises).toHaveLength(Object.keys(user.training.points).length);
  });

  it('claims no target for a user who always answered "Too hard"', () => {
    const { plan, user } = playProgramme(createUser(BEGINNER), ['tooHard']).end;

    expect(getRecap(plan, user)).toMatchObject({
      isTargetReached: false,
      furthestStep: { id: 'half-roll-back' },
    });
  });
});

describe('suggestSecondArea', () => {
  it.each([
    ['nothing while one area has exercises left to learn', createUser(BEGINNER), undefined],
    ['nothing for two areas', createUser({}, { cautions: [...CAUTIONS] }), undefined],
    [
      "the goal's area when cautions leave few",
      createUser({ areas: ['arms'] }, { cautions: ['shoulders'] }),
      'glutes',
    ],
    [
      'a related area once she knows them all',
      playProgramme(createUser({ areas: ['glutes'], level: 'new', sessionMinutes: 20 }), [
        'justRight',
      ]).end.user,
      'thighs',
    ],
  ])('suggests %s', (_, user, expected) => {
    expect(suggestSecondArea(user)).toBe(expected);
  });
});
