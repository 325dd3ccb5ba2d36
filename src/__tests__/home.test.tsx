import { screen } from '@testing-library/react-native';

import { catalog } from '@/catalog/catalog';
import { createRuntime } from '@/stores/runtime';
import { rateWorkout } from '@/stores/workout/workoutActions';
import { advanceTime, press, pressSystemBack, renderApp } from '@/testing/renderApp';
import { createTestRuntime } from '@/testing/testEnvironment';
import { completeWorkout, getNextPlanDraft, playExercises } from '@/testing/workoutHelpers';

const MINUTE_MS = 60_000;

async function renderPendingRating(amounts = {}) {
  const environment = createTestRuntime();
  const { records } = environment.runtime;
  records.save({ progression: { ...records.getState().progression, amounts } });
  const workout = completeWorkout(environment.runtime);
  await renderApp({ environment });
  return { ...environment, workout };
}

describe('Home', () => {
  it("offers today's workout on a workout day", async () => {
    await renderApp();

    expect(screen.getByRole('heading', { name: 'Glutes and thighs' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Start' })).toBeEnabled();
  });

  it('turns over to a rest day at midnight while open', async () => {
    await renderApp({ now: '2027-01-13T23:59' });

    await advanceTime(MINUTE_MS);

    expect(screen.getByRole('button', { name: 'Train anyway' })).toBeOnTheScreen();
  });

  it('says where a started workout resumes', async () => {
    const environment = createTestRuntime();
    const { exercises } = playExercises(environment.runtime, 3);

    await renderApp({ environment });

    expect(screen.getByText(`Pick up at exercise 4 of ${exercises.length}`)).toBeOnTheScreen();
  });

  it('shows the day as done after its workout', async () => {
    const environment = createTestRuntime();
    rateWorkout(environment.runtime, completeWorkout(environment.runtime).id, undefined);

    await renderApp({ environment });

    expect(screen.getByRole('heading', { name: 'Wednesday, done' })).toBeOnTheScreen();
  });

  it('offers a new goal from the goal date on', async () => {
    await renderApp({ switches: { dayOffset: 63 } });

    await press('Set a new goal');

    expect(screen).toHavePathname('/settings/goal');
  });
});

describe('rating', () => {
  it('is offered at the next opening after a workout ended', async () => {
    await renderPendingRating();

    expect(screen.getByRole('heading', { name: 'How did that feel?' })).toBeOnTheScreen();
  });

  it('acceptance check 4: Too easy raises every matching amount by 15%, rounded up', async () => {
    const { services, workout } = await renderPendingRating();

    await press('Too easy');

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

    await press('Too easy');

    expect(createRuntime(services).records.getState().progression.amounts).toEqual(maxAmounts);
  });

  it('returns to Home with every change that it made', async () => {
    const { workout } = await renderPendingRating();

    await press('Too hard');
    await press(/^See all/);

    expect(screen.getAllByLabelText(/, from \d+ to /)).toHaveLength(workout.exercises.length);
  });

  it('is skipped by system Back', async () => {
    await renderPendingRating();

    await pressSystemBack();

    expect(screen.getByRole('heading', { name: 'Wednesday, done' })).toBeOnTheScreen();
  });

  it('case 13: is applied by Retry after a full disk refused it', async () => {
    const { switches } = await renderPendingRating();
    switches.setState({ storageFault: 'diskFull' });
    await press('Too easy');

    switches.setState({ storageFault: 'none' });
    await press('Retry');

    expect(screen.getByRole('heading', { name: 'A little more next time' })).toBeOnTheScreen();
  });
});
