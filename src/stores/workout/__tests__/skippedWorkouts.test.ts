import { catalog } from '@/catalog/catalog';
import { isLoadedFlexion } from '@/engines/exercises/traits';
import { findOpenWorkout } from '@/engines/workout/openWorkouts';
import { endTrack } from '@dev/scenarios/simulation';
import { listIds } from '@dev/testing/programmeFixtures';
import { createTestRuntime } from '@dev/testing/testEnvironment';
import {
  completeWorkout,
  createPlanRuntime,
  listNextIds,
  playExercises,
} from '@dev/testing/workoutHelpers';

import { changeRating, rateWorkout } from '../ratingActions';
import { expireWorkouts, restartWorkout } from '../workoutActions';

/** The scenario's next workout is strong, and introduces the target. */
function playThreeExercises() {
  const environment = createTestRuntime({ scenario: 'history-six-weeks' });
  const workout = playExercises(environment.runtime, 3);
  endTrack(environment.runtime, workout.id);
  return { ...environment, workout };
}

function endDay({ runtime, switches }) {
  switches.setState({ dayOffset: switches.getState().dayOffset + 1 });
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

  it('lowers the amounts that Start over plays', () => {
    const { runtime, workout } = playThreeExercises();
    rateWorkout(runtime, workout.id, 'tooHard');

    const restarted = restartWorkout(
      runtime,
      findOpenWorkout(runtime.records.getState(), workout.id),
    );

    expect(restarted.exercises).toEqual(
      workout.exercises.map((item) => ({ ...item, amount: Math.floor(item.amount * 0.85) })),
    );
  });

  it('eases the next workout when she answers on the next day', () => {
    const { runtime, switches, workout } = playThreeExercises();

    endDay({ runtime, switches });
    rateWorkout(runtime, workout.id, 'tooHard');

    expect(runtime.records.getState().plan.nextWorkout.name.effort).toBe('normal');
  });
});

describe('a rating that is given before the day of an unfinished workout ends', () => {
  function rateFirstExercise(rating) {
    const { runtime, switches } = createTestRuntime();
    const workout = playExercises(runtime, 1);
    endTrack(runtime, workout.id);
    rateWorkout(runtime, workout.id, rating);
    endDay({ runtime, switches });
    return runtime;
  }

  it.each([
    ['tooEasy', 2],
    ['justRight', 1],
    ['tooHard', 0],
  ])('%s gives a new exercise %i points', (rating, expected) => {
    const { training } = rateFirstExercise(rating).records.getState();

    expect(Object.values(training.points)).toEqual([expected]);
  });

  it('case 36: can be changed on the next day', () => {
    const { amounts, points } = rateFirstExercise('tooEasy').records.getState().training;
    const runtime = rateFirstExercise('tooHard');

    changeRating(runtime, 'tooEasy');

    expect(runtime.records.getState().training).toMatchObject({ amounts, points });
  });
});

describe('a skipped plan workout', () => {
  it("does not end a beginner's gentle start, although it is rated", () => {
    const environment = createPlanRuntime({
      goal: 'belly',
      areas: ['belly', 'back'],
      level: 'new',
    });
    const { runtime } = environment;

    for (const rating of ['tooHard', 'justRight']) {
      const workout = playExercises(runtime, 1);
      endTrack(runtime, workout.id);
      rateWorkout(runtime, workout.id, rating);
      endDay(environment);
    }

    expect(listNextIds(runtime).map(catalog.getExercise).filter(isLoadedFlexion)).toHaveLength(1);
  });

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
