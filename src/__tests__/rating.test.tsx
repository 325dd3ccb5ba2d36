import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { catalog } from '@/catalog/catalog';
import { createRuntime } from '@/stores/createRuntime';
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

  it('names each workout of an earlier day that is still to be rated', async () => {
    const environment = createTestRuntime();
    const { runtime, switches } = environment;
    const workoutName = formatWorkoutName(playExercises(runtime, Infinity).source.name);
    playExercises(runtime, Infinity, getDayDraft(runtime, createActiveEnrollment(runtime), 1));
    switches.setState({ dayOffset: 1 });
    await renderApp({ environment });

    expect(screen.getByText('Core foundations, day 1 · Wednesday 13 January')).toBeOnTheScreen();
    await pressControl('Just right');

    expect(screen.getByText(`${workoutName} · Wednesday 13 January`)).toBeOnTheScreen();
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
