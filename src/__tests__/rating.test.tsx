import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { catalog } from '@/catalog/catalog';
import { createRuntime } from '@/stores/createRuntime';
import { rateWorkout } from '@/stores/workout/ratingActions';
import { formatWorkoutName } from '@/text/workoutNames';
import { createActiveEnrollment, getDayDraft } from '@dev/testing/challengeHelpers';
import { advanceTime, pressControl, pressSystemBack, renderApp } from '@dev/testing/renderApp';
import { createTestRuntime, readRecords } from '@dev/testing/testEnvironment';
import { completeWorkout, getNextPlanDraft, playExercises } from '@dev/testing/workoutHelpers';

async function renderPendingRating(amounts = {}) {
  const environment = createTestRuntime();
  const { records } = environment.runtime;
  records.save({ training: { ...records.getState().training, amounts } });
  const workout = completeWorkout(environment.runtime);
  await renderApp({ environment });
  return { ...environment, workout };
}

describe('rating', () => {
  it('is offered at the next opening after a workout ended', async () => {
    await renderPendingRating();

    expect(screen.getByRole('heading', { name: 'How did that feel?' })).toBeOnTheScreen();
  });

  it('acceptance check 4: Too easy raises every matching amount by 15%, rounded up', async () => {
    const { services, workout } = await renderPendingRating();

    await pressControl('Too easy');

    const amountsBefore = new Map(workout.exercises.map((item) => [item.exerciseId, item.amount]));
    const matching = getNextPlanDraft(createRuntime(services)).exercises.filter((item) =>
      amountsBefore.has(item.exerciseId),
    );
    expect(matching.length).toBeGreaterThan(0);
    expect(matching.map((item) => item.amount)).toEqual(
      matching.map((item) => Math.ceil((amountsBefore.get(item.exerciseId) * 115) / 100)),
    );
  });

  it('acceptance check 5: Too easy keeps an amount at its maximum', async () => {
    const maxAmounts = Object.fromEntries(
      catalog.exercises.map(({ id, maxAmount }) => [id, maxAmount]),
    );
    const { services } = await renderPendingRating(maxAmounts);

    await pressControl('Too easy');

    expect(readRecords({ services }).training.amounts).toEqual(maxAmounts);
  });

  it('returns to Home with every change that it made', async () => {
    const { workout } = await renderPendingRating();

    await pressControl('Too hard');
    await pressControl(/^See all/);

    expect(screen.getAllByLabelText(/, from \d+ to /)).toHaveLength(workout.exercises.length);
  });

  it('is skipped by system Back', async () => {
    await renderPendingRating();

    await pressSystemBack();

    expect(screen.getByRole('heading', { name: 'Wednesday, done' })).toBeOnTheScreen();
  });

  it('leaves no screen under Home after a reminder was tapped over it', async () => {
    const { services } = await renderPendingRating();
    act(() => services.reminders.simulateTap());
    await advanceTime();

    await pressControl('Too easy');

    expect(router.canDismiss()).toBe(false);
  });

  describe('with two workouts of an earlier day', () => {
    /** Returns the name of the plan's workout, which was played first. */
    async function renderNextDay() {
      const environment = createTestRuntime();
      const { runtime, switches } = environment;
      const workoutName = formatWorkoutName(playExercises(runtime, Infinity).source.name);
      playExercises(runtime, Infinity, getDayDraft(runtime, createActiveEnrollment(runtime), 1));
      switches.setState({ dayOffset: 1 });
      await renderApp({ environment });
      return workoutName;
    }

    it('names the later one first', async () => {
      await renderNextDay();

      expect(screen.getByText('Core foundations, day 1 · Wednesday 13 January')).toBeOnTheScreen();
    });

    it('names the earlier one once the later is rated', async () => {
      const workoutName = await renderNextDay();

      await pressControl('Just right');

      expect(screen.getByText(`${workoutName} · Wednesday 13 January`)).toBeOnTheScreen();
    });
  });

  it('of a challenge day does not show a day with a due plan workout as done', async () => {
    const environment = createTestRuntime();
    const { runtime } = environment;
    completeWorkout(runtime, getDayDraft(runtime, createActiveEnrollment(runtime), 1));
    await renderApp({ environment });

    await pressControl('Just right');

    expect(screen.getByRole('heading', { name: 'Day 1, done' })).toBeOnTheScreen();
  });

  it('case 13: is applied by Retry after a full disk refused it', async () => {
    const { switches } = await renderPendingRating();
    switches.setState({ storageFault: 'diskFull' });
    await pressControl('Too easy');

    switches.setState({ storageFault: 'none' });
    await pressControl('Retry');

    expect(screen.getByRole('heading', { name: 'A little more next time' })).toBeOnTheScreen();
  });
});

describe('a rating', () => {
  it("case 31: of Friday's workout on Monday leaves Home on Monday's workout", async () => {
    const environment = createTestRuntime({ now: '2027-01-11T09:00' });
    environment.switches.setState({ dayOffset: 4 });
    completeWorkout(environment.runtime);
    environment.switches.setState({ dayOffset: 7 });
    await renderApp({ environment });

    await pressControl('Just right');

    expect(screen.getByRole('button', { name: 'Start' })).toBeOnTheScreen();
    expect(screen.queryByText(/, done$/)).toBeNull();
  });

  it('case 36: is replaced through "Change my answer"', async () => {
    await renderApp({ scenario: 'rating-pending' });
    await pressControl('Too hard');
    await pressControl('Change my answer');

    await pressControl('Too easy');

    expect(screen.getByText('You said it felt too easy.')).toBeOnTheScreen();
    expect(screen.getByRole('heading', { name: 'A little more next time' })).toBeOnTheScreen();
  });

  it('case 36: can be changed on a later day', async () => {
    const environment = createTestRuntime();
    rateWorkout(environment.runtime, completeWorkout(environment.runtime).id, 'tooHard');
    environment.switches.setState({ dayOffset: 1 });
    await renderApp({ environment });
    await pressControl('Change my answer, You said your workout on 13 January felt too hard.');

    await pressControl('Just right');

    expect(readRecords(environment).history.getWeek('2027-01-13').workouts[0].rating).toBe(
      'justRight',
    );
  });
});
