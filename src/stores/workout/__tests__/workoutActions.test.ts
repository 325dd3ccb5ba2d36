import { createRuntime, startRuntime } from '@/stores/createRuntime';
import { createTestRuntime } from '@dev/testing/testEnvironment';
import { getNextPlanDraft, playExercises } from '@dev/testing/workoutHelpers';

import { rateWorkout } from '../ratingActions';
import { endWorkout, finishExercises, startWorkout } from '../workoutActions';
import { findWorkoutToRate } from '../workoutSelectors';

const TODAY = '2027-01-13';
const TEN_EXERCISES = [
  'pelvic-tilts',
  'bridge',
  'frog-bridge',
  'heel-slides',
  'knee-folds',
  'clam',
  'inner-thigh-lift',
  'prone-heel-squeeze',
  'donkey-kick',
  'knee-sways',
].map((exerciseId) => ({ exerciseId, amount: 6, sets: 1 }));

/** Starts a plan workout of ten exercises and finishes the first `finishedCount`. */
function playWorkout(finishedCount) {
  const { runtime, services } = createTestRuntime();
  const draft = { ...getNextPlanDraft(runtime), exercises: TEN_EXERCISES };
  const { id } = playExercises(runtime, finishedCount, draft);
  return { runtime, services, id, draft };
}

function listWorkouts(runtime) {
  return runtime.records.getState().history.getWeek(TODAY).workouts;
}

function relaunchOn(date, services) {
  jest.setSystemTime(new Date(`${date}T08:00`));
  const runtime = createRuntime(services);
  startRuntime(runtime)();
  return runtime;
}

describe('startWorkout', () => {
  it("resumes today's workout instead of starting a second", () => {
    const { runtime, id, draft } = playWorkout(3);

    expect(startWorkout(runtime, draft).id).toBe(id);
  });
});

describe('finishExercises', () => {
  it('counts an exercise that is played twice once', () => {
    const { runtime, id } = playWorkout(2);

    finishExercises(runtime, id, ['bridge']);

    expect(listWorkouts(runtime)[0].finishedExerciseIds).toEqual(['pelvic-tilts', 'bridge']);
  });
});

describe('endWorkout', () => {
  it.each([
    [8, 'left', 'completed', true],
    [7, 'left', 'inProgress', false],
    [7, 'trackEnded', 'inProgress', true],
    [10, 'trackEnded', 'completed', true],
  ])(
    'with %i of 10 and reason %s gives %s, rating offered: %s',
    (count, reason, status, isRatingPending) => {
      const { runtime, id } = playWorkout(count);

      endWorkout(runtime, id, reason);

      expect(listWorkouts(runtime)).toMatchObject([{ status, isRatingPending }]);
    },
  );

  it('advances the plan once, however often the end is reported', () => {
    const { runtime, id } = playWorkout(10);

    endWorkout(runtime, id, 'trackEnded');
    endWorkout(runtime, id, 'left');

    expect(runtime.records.getState().plan.completedWorkoutCount).toBe(1);
  });

  it('does not offer a second rating when a rated workout is resumed and completed', () => {
    const { runtime, id } = playWorkout(7);
    endWorkout(runtime, id, 'trackEnded');
    rateWorkout(runtime, id, 'tooHard');

    finishExercises(runtime, id, ['knee-sways']);
    endWorkout(runtime, id, 'trackEnded');

    expect(findWorkoutToRate(runtime.records.getState())).toBeUndefined();
  });
});

describe('on a later day', () => {
  it.each([
    [8, 'completed'],
    [7, 'skipped'],
  ])('a workout with %i of 10 finished becomes %s and keeps its logs', (count, status) => {
    const { services } = playWorkout(count);

    const [workout] = listWorkouts(relaunchOn('2027-01-14', services));

    expect([workout.status, workout.finishedExerciseIds.length]).toEqual([status, count]);
  });

  it('a workout from an earlier week expires too', () => {
    const { services } = playWorkout(3);

    expect(listWorkouts(relaunchOn('2027-03-01', services))[0].status).toBe('skipped');
  });
});

describe('rateWorkout', () => {
  function completeWorkout() {
    const played = playWorkout(8);
    endWorkout(played.runtime, played.id, 'trackEnded');
    return played;
  }

  it('changes every listed exercise, skipped ones included', () => {
    const { runtime, id } = completeWorkout();

    rateWorkout(runtime, id, 'tooHard');

    expect(Object.keys(runtime.records.getState().progression.amounts).sort()).toEqual(
      TEN_EXERCISES.map((item) => item.exerciseId).sort(),
    );
  });

  it('case 20: applies a rating that is sent twice once', () => {
    const { runtime, id } = completeWorkout();

    rateWorkout(runtime, id, 'tooEasy');
    rateWorkout(runtime, id, 'tooEasy');

    expect(runtime.records.getState().progression.amounts.bridge).toBe(10);
  });

  it('changes no amount when the rating is declined', () => {
    const { runtime, id } = completeWorkout();

    rateWorkout(runtime, id, undefined);

    expect(runtime.records.getState().progression.amounts).toEqual({});
  });
});
