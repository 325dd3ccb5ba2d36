import { endTrack } from '@dev/scenarios/simulation';
import { listIds } from '@dev/testing/programmeFixtures';
import { createTestRuntime } from '@dev/testing/testEnvironment';
import { completeWorkout, playExercises } from '@dev/testing/workoutHelpers';

import { rateWorkout } from '../ratingActions';
import { expireWorkouts } from '../workoutActions';

/** The scenario's next workout is strong, and introduces the target. */
function playThreeExercises() {
  const environment = createTestRuntime({ scenario: 'history-six-weeks' });
  const workout = playExercises(environment.runtime, 3);
  endTrack(environment.runtime, workout.id);
  return { ...environment, workout };
}

function endDay({ runtime, switches }) {
  switches.setState({ dayOffset: 1 });
  expireWorkouts(runtime);
}

describe('"Too hard" for a workout that she did not complete', () => {
  it('eases the next workout', () => {
    const { runtime, switches, workout } = playThreeExercises();

    rateWorkout(runtime, workout.id, 'tooHard');
    endDay({ runtime, switches });

    const { name, newExerciseId } = runtime.records.getState().plan.nextWorkout;
    expect(name.effort).toBe('normal');
    expect(newExerciseId).not.toBe('shoulder-bridge');
  });

  it('eases the next workout when she answers on the next day', () => {
    const { runtime, switches, workout } = playThreeExercises();

    endDay({ runtime, switches });
    rateWorkout(runtime, workout.id, 'tooHard');

    expect(runtime.records.getState().plan.nextWorkout.name.effort).toBe('normal');
  });
});

describe('a skipped plan workout', () => {
  it('leaves an earlier "Too hard" in effect when its rating is declined on the next day', () => {
    const { runtime, switches } = createTestRuntime({ scenario: 'history-six-weeks' });
    rateWorkout(runtime, completeWorkout(runtime).id, 'tooHard');
    const workout = playExercises(runtime, 1);
    endTrack(runtime, workout.id);
    endDay({ runtime, switches });

    rateWorkout(runtime, workout.id, undefined);

    expect(runtime.records.getState().plan.nextWorkout.name.effort).toBe('normal');
  });

  it("adds its new exercises to the programme's learned ones, and does not advance it", () => {
    const { runtime, switches } = createTestRuntime();
    const { exercises } = playExercises(runtime, 3);

    endDay({ runtime, switches });

    expect(runtime.records.getState().plan).toMatchObject({
      learnedExerciseIds: listIds(exercises.slice(0, 3)),
      completedWorkoutCount: 0,
    });
  });
});
