import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { catalog } from '@/catalog/catalog';
import { getWorkoutSeconds } from '@/engines/workout/durations';
import { createRuntime } from '@/stores/createRuntime';
import { changePlan } from '@/stores/settings/settingsActions';
import { rateWorkout } from '@/stores/workout/ratingActions';
import { endWorkout } from '@/stores/workout/workoutActions';
import { listOpenWorkouts } from '@/stores/workout/workoutSelectors';
import { createActiveEnrollment, getDayDraft } from '@dev/testing/challengeHelpers';
import { advanceTime, pressControl, pressSystemBack, renderApp } from '@dev/testing/renderApp';
import { createTestRuntime, readRecords } from '@dev/testing/testEnvironment';
import { completeWorkout, getNextPlanDraft, playExercises } from '@dev/testing/workoutHelpers';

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

  it("case 9: offers Monday's workout after one that ran from Sunday into Monday", async () => {
    const environment = createTestRuntime({ now: '2027-01-17T23:55' });
    const { runtime } = environment;
    changePlan(runtime, { weekDays: [1, 0] });
    const { id } = playExercises(runtime, Infinity);
    jest.setSystemTime(new Date('2027-01-18T00:10'));
    endWorkout(runtime, id, 'trackEnded');
    rateWorkout(runtime, id, undefined);

    await renderApp({ environment });

    expect(screen.getByRole('button', { name: 'Start' })).toBeEnabled();
    expect(screen.getByLabelText('Monday, planned')).toBeOnTheScreen();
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

    await pressControl('Set a new goal');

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

    expect(readRecords({ services }).progression.amounts).toEqual(maxAmounts);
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
    playExercises(runtime, Infinity);
    playExercises(runtime, Infinity, getDayDraft(runtime, createActiveEnrollment(runtime), 1));
    switches.setState({ dayOffset: 1 });
    await renderApp({ environment });

    expect(screen.getByText('Core foundations, day 1 · Wednesday 13 January')).toBeOnTheScreen();
    await pressControl('Just right');

    expect(screen.getByText('Glutes and thighs · Wednesday 13 January')).toBeOnTheScreen();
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

describe('suggestions on Home', () => {
  it.each([
    ['always-too-easy', 'Ready for a step up?'],
    ['always-too-hard', 'Try something gentler?'],
  ] as const)('replaces an exercise only after a tap, %s', async (scenario, title) => {
    const environment = await renderApp({ scenario });
    expect(screen.getByRole('heading', { name: title })).toBeOnTheScreen();
    expect(readRecords(environment).preferences.replacements).toEqual({});

    await pressControl(/^Switch to /);

    expect(Object.keys(readRecords(environment).preferences.replacements)).toHaveLength(1);
  });

  it('changes no exercise when an offer is declined', async () => {
    const environment = await renderApp({ scenario: 'always-too-easy' });

    await pressControl(/^Keep /);

    expect(screen.queryByRole('button', { name: /^Keep / })).toBeNull();
    expect(readRecords(environment).preferences.replacements).toEqual({});
  });

  it.each([
    ['Restart gently', 6],
    ['Carry on as before', undefined],
  ])('welcomes back after 14 days until "%s" is pressed', async (answer, expectedAmount) => {
    const environment = await renderApp({ switches: { dayOffset: 14 } });

    await pressControl(answer);

    expect(screen.queryByText('Welcome back')).toBeNull();
    expect(readRecords(environment).progression.amounts.bridge).toBe(expectedAmount);
  });
});

describe('Short on time?', () => {
  it("starts a version of today's plan workout of about 5 minutes", async () => {
    const environment = await renderApp();
    await pressControl(/^Short on time\?/);

    await pressControl('Start short workout');

    const [workout] = listOpenWorkouts(readRecords(environment));
    expect(workout.source.kind).toBe('plan');
    expect(getWorkoutSeconds(workout.exercises, catalog) / 60).toBeCloseTo(5, 0);
  });

  it("is not offered once today's workout is done", async () => {
    const environment = createTestRuntime();
    completeWorkout(environment.runtime);
    await renderApp({ environment });

    await pressControl('Skip');

    expect(screen.getByRole('button', { name: 'Browse exercises' })).toBeOnTheScreen();
    expect(screen.queryByText('Short on time?')).toBeNull();
  });
});
