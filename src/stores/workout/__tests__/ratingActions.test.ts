import { catalog } from '@/catalog/catalog';
import { findRatingResult } from '@/engines/training/ratingResult';
import { createRuntime } from '@/stores/createRuntime';
import { endTrack } from '@dev/scenarios/simulation';
import { createTestRuntime } from '@dev/testing/testEnvironment';
import { getNextPlanDraft, playExercises } from '@dev/testing/workoutHelpers';

import { changeRating, rateWorkout } from '../ratingActions';
import { startWorkout } from '../workoutActions';

/** Completes the first workout without its last exercise, and gives each of `ratings`. */
function rateFirstWorkout(...ratings) {
  const environment = createTestRuntime();
  const { runtime } = environment;
  const workout = playExercises(runtime, -1);
  endTrack(runtime, workout.id);
  for (const rating of ratings) rateWorkout(runtime, workout.id, rating);
  return { ...environment, workout };
}

function getOutcome({ records }) {
  const { training, plan, history } = records.getState();
  return {
    training: { ...training, recentWorkouts: training.recentWorkouts.map(({ rating }) => rating) },
    nextWorkout: plan.nextWorkout,
    rating: history.getWeek('2027-01-13').workouts[0].rating,
  };
}

describe('rateWorkout', () => {
  it('changes every listed exercise, unfinished ones included', () => {
    const { runtime, workout } = rateFirstWorkout('tooHard');

    expect(Object.keys(getOutcome(runtime).training.amounts)).toEqual(
      workout.exercises.map((item) => item.exerciseId),
    );
  });

  it('case 20: applies a rating that is sent twice once', () => {
    expect(getOutcome(rateFirstWorkout('tooEasy', 'tooEasy').runtime)).toEqual(
      getOutcome(rateFirstWorkout('tooEasy').runtime),
    );
  });

  it('changes no amount when the rating is declined', () => {
    expect(getOutcome(rateFirstWorkout(undefined).runtime).training.amounts).toEqual({});
  });
});

describe('changeRating', () => {
  it.each([
    ['tooHard', 'tooEasy'],
    ['tooHard', 'justRight'],
    ['justRight', 'tooHard'],
    ['tooEasy', 'justRight'],
  ])('case 36: from %s to %s is as if that had been the first answer', (first, second) => {
    const expected = getOutcome(rateFirstWorkout(second).runtime);
    const { runtime } = rateFirstWorkout(first);

    changeRating(runtime, second);

    expect(getOutcome(runtime)).toEqual(expected);
  });

  it('case 36: works a second time, after a relaunch on the next day', () => {
    const expected = getOutcome(rateFirstWorkout('tooEasy').runtime);
    const { runtime, services, switches } = rateFirstWorkout('tooHard');
    changeRating(runtime, 'justRight');
    switches.setState({ dayOffset: 1 });
    const relaunched = createRuntime(services);

    changeRating(relaunched, 'tooEasy');

    expect(getOutcome(relaunched)).toEqual(expected);
  });

  it('case 36: is not offered once the next workout has started', () => {
    const { runtime } = rateFirstWorkout('tooHard');

    startWorkout(runtime, getNextPlanDraft(runtime));

    expect(findRatingResult(runtime.records.getState(), catalog)).toBeUndefined();
  });

  it('is not offered once something else has changed the amounts', () => {
    const { runtime } = rateFirstWorkout('tooHard');

    runtime.records.save({ training: { ...runtime.records.getState().training, amounts: {} } });

    expect(findRatingResult(runtime.records.getState(), catalog)).toBeUndefined();
  });
});
