import { playProgramme } from '@dev/testing/playProgramme';
import { createUser } from '@dev/testing/programmeFixtures';

import { getRecap } from '../recap';

const BEGINNER = { goal: 'belly', areas: ['belly'], level: 'new' };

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
