import { CAUTIONS } from '@/types/catalog';
import { playProgramme } from '@dev/testing/playProgramme';
import { createTestPlan, createUser } from '@dev/testing/programmeFixtures';

import { suggestSecondArea } from '../secondArea';
import { suggestTargetArea } from '../target';

const BEGINNER = { goal: 'belly', areas: ['belly'], level: 'new' };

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

describe('suggestTargetArea', () => {
  it('suggests nothing when a class taught her the target and her own area has another', () => {
    const plan = createTestPlan(createUser(BEGINNER));
    const user = createUser(BEGINNER, {}, { points: { 'roll-up': 1 } });

    expect(suggestTargetArea(plan, user)).toBeUndefined();
  });
});
