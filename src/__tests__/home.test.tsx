import { screen } from '@testing-library/react-native';

import { catalog } from '@/catalog/catalog';
import { getWorkoutSeconds } from '@/engines/workout/durations';
import { listOpenWorkouts } from '@/engines/workout/openWorkouts';
import { changePlan } from '@/stores/plan/planActions';
import { rateWorkout } from '@/stores/workout/ratingActions';
import { formatWorkoutName } from '@/text/workoutNames';
import { endTrack } from '@dev/scenarios/simulation';
import { advanceTime, pressControl, renderApp } from '@dev/testing/renderApp';
import { createTestRuntime, readRecords } from '@dev/testing/testEnvironment';
import { completeWorkout, playExercises } from '@dev/testing/workoutHelpers';

const MINUTE_MS = 60_000;

describe('Home', () => {
  it("offers today's workout on a workout day", async () => {
    const { plan } = readRecords(await renderApp());

    const name = formatWorkoutName(plan.nextWorkout.name);
    expect(screen.getByRole('heading', { name })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Start' })).toBeEnabled();
  });

  it("names the workout's areas", async () => {
    await renderApp();

    expect(screen.getByText(/^Glutes and thighs · \d+ min · \d+ exercises$/)).toBeOnTheScreen();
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
    endTrack(runtime, id);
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
});

describe('after 14 days away', () => {
  it.each(['Restart gently', 'Carry on as before'])(
    'welcomes her back until "%s"',
    async (answer) => {
      await renderApp({ switches: { dayOffset: 14 } });

      await pressControl(answer);

      expect(screen.queryByText('Welcome back')).toBeNull();
    },
  );

  it('makes the next workout a light one after "Restart gently"', async () => {
    const environment = await renderApp({ switches: { dayOffset: 14 } });

    await pressControl('Restart gently');

    expect(readRecords(environment).plan.nextWorkout.name.effort).toBe('light');
  });
});

describe('Short on time?', () => {
  it("starts a version of today's plan workout of about 5 minutes", async () => {
    const environment = await renderApp();
    await pressControl(/^Short on time\?/);

    await pressControl('Start short workout');

    const [workout] = listOpenWorkouts(readRecords(environment));
    expect(workout.source.kind).toBe('plan');
    expect(getWorkoutSeconds(workout.exercises, catalog, 'normal') / 60).toBeCloseTo(5, 0);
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

it('case 32: "Start over" plays a part-done workout from its first exercise', async () => {
  const environment = await renderApp({ scenario: 'workout-in-progress' });

  await pressControl('Start over');

  const workout = readRecords(environment).history.getWeek('2027-01-13').workouts.at(-1);
  expect(workout.finishedExerciseIds).toEqual([]);
  expect(screen).toHavePathname(`/player/${workout.id}`);
});
