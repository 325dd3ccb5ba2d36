import { CAUTIONS } from '@/types/catalog';

import type { PlanContext } from '../planContext';
import { getShortfall } from '../shortfall';
import {
  createContext,
  createProgression,
  createProgressionAtLimit,
  createTestPlan,
  listAreaExerciseIds,
} from './planFixtures';

function getNewPlanShortfall(context: PlanContext) {
  return getShortfall(createTestPlan(context), context);
}

describe('getShortfall', () => {
  it('returns undefined for a workout of full length', () => {
    expect(getNewPlanShortfall(createContext({}, { cautions: ['wrists'] }))).toBeUndefined();
  });

  it('names the cautions when they leave too few exercises', () => {
    const context = createContext(
      { areas: ['belly'], sessionMinutes: 20 },
      { cautions: [...CAUTIONS] },
    );

    expect(getNewPlanShortfall(context)).toEqual({
      reason: 'cautions',
      isShorter: true,
      uncoveredAreas: [],
    });
  });

  it('names an area whose exercises are all hidden', () => {
    const context = createContext(
      { areas: ['glutes', 'arms'] },
      { hiddenExerciseIds: listAreaExerciseIds('arms') },
    );

    expect(getNewPlanShortfall(context)).toEqual({
      reason: 'hiddenExercises',
      isShorter: false,
      uncoveredAreas: ['arms'],
    });
  });

  it('names both when cautions and hidden exercises limit the pool', () => {
    const context = createContext(
      { areas: ['belly'] },
      { cautions: [...CAUTIONS], hiddenExerciseIds: ['heel-slides'] },
    );

    expect(getNewPlanShortfall(context)?.reason).toBe('cautionsAndHiddenExercises');
  });

  it('names lowered amounts, not a caution that costs no time', () => {
    const context = createContext({}, { cautions: ['wrists'] });
    const progression = createProgressionAtLimit('minAmount');

    const shortfall = getShortfall(createTestPlan(context), { ...context, progression });

    expect(shortfall?.reason).toBe('lowerAmounts');
  });

  it('names grown amounts when a long exercise had to be dropped', () => {
    const context = createContext(
      { areas: ['glutes'] },
      {},
      createProgression({ amounts: { clam: 16 } }),
    );
    const workout = ['clam', 'bridge', 'bridge-hold'].map((exerciseId) => ({
      exerciseId,
      sets: 3,
    }));

    const shortfall = getShortfall({ ...createTestPlan(context), rotation: [workout] }, context);

    expect(shortfall?.reason).toBe('higherAmounts');
  });
});
