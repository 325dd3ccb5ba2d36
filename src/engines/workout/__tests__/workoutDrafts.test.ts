import { getTargetPath } from '@/engines/programme/path';
import { countProgrammeWorkouts } from '@/engines/programme/position';
import { playNextWorkout } from '@dev/testing/playProgramme';
import { createTestPlan, createUser } from '@dev/testing/programmeFixtures';

import { getPlanDraft, getQuickDraft } from '../workoutDrafts';

function playQuickWorkout({ plan, user }) {
  const { exercises } = getQuickDraft(getPlanDraft({ plan, profile: user.answers }), plan, user);
  const nextWorkout = { ...plan.nextWorkout, exercises };
  return playNextWorkout({ plan: { ...plan, nextWorkout }, user }, 'justRight');
}

describe('getQuickDraft', () => {
  it('reaches the target when she plays only 5-minute versions', () => {
    const user = createUser({ areas: ['glutes', 'arms', 'thighs'] });
    let state = { plan: createTestPlan(user), user };

    for (let index = 0; index < countProgrammeWorkouts(user.answers); index++) {
      state = playQuickWorkout(state);
    }

    expect(getTargetPath(state.plan, state.user).isReached).toBe(true);
  });
});
