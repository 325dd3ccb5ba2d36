import { hideExercise, restoreExercises, setCaution } from '@/stores/exercises/preferenceActions';
import { rateWorkout } from '@/stores/workout/ratingActions';
import { createTestRuntime } from '@dev/testing/testEnvironment';
import { createPlanRuntime, completeWorkout } from '@dev/testing/workoutHelpers';

import { startNextProgramme } from '../planActions';

function getTargetId(runtime) {
  return runtime.records.getState().plan.targetExerciseId;
}

/** Returns a runtime whose finished programme has reached the roll-up. */
function createRollUpRuntime(hiddenExerciseIds = []) {
  const { runtime } = createPlanRuntime({ goal: 'belly', areas: ['belly'], level: 'new' });
  for (const exerciseId of hiddenExerciseIds) hideExercise(runtime, exerciseId);
  for (let index = 0; index < 30; index++) completeWorkout(runtime);
  return runtime;
}

describe('after an exclusion ends', () => {
  it('the target returns in place of an easier one that she knows', () => {
    const { runtime } = createTestRuntime({ scenario: 'history-six-weeks' });
    setCaution(runtime, 'lowerBack', true);
    expect(getTargetId(runtime)).toBe('marching-bridge');

    setCaution(runtime, 'lowerBack', false);

    expect(getTargetId(runtime)).toBe('shoulder-bridge');
  });

  it('a reached target returns in place of one that she does not know', () => {
    const runtime = createRollUpRuntime();
    hideExercise(runtime, 'roll-up');

    restoreExercises(runtime, ['roll-up']);

    expect(getTargetId(runtime)).toBe('roll-up');
  });

  it('a reached target stays when the exercise that returns was never the target', () => {
    const runtime = createRollUpRuntime(['leg-pull-front']);

    restoreExercises(runtime, ['leg-pull-front']);

    expect(getTargetId(runtime)).toBe('roll-up');
  });
});

describe('the next programme', () => {
  it("leads to another chosen area's target when she knows those of her goal", () => {
    const { runtime } = createPlanRuntime({ areas: ['glutes', 'back'] });
    for (let index = 0; index < 27; index++) completeWorkout(runtime);

    startNextProgramme(runtime);

    expect(getTargetId(runtime)).toBe('double-leg-kick');
  });

  it('leads to the same target when she has not reached it', () => {
    const { runtime } = createPlanRuntime({ goal: 'belly', areas: ['belly'], level: 'new' });
    for (let index = 0; index < 30; index++) {
      rateWorkout(runtime, completeWorkout(runtime).id, 'tooHard');
    }

    startNextProgramme(runtime);

    expect(runtime.records.getState().plan).toMatchObject({
      completedWorkoutCount: 0,
      targetExerciseId: 'roll-up',
    });
  });
});
