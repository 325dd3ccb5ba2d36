import { screen } from '@testing-library/react-native';

import { catalog } from '@/catalog/catalog';
import { startNextProgramme } from '@/stores/plan/planActions';
import { rateWorkout } from '@/stores/workout/ratingActions';
import { pressControl, pressSystemBack, relaunchApp, renderApp } from '@dev/testing/renderApp';
import { createTestRuntime, readRecords } from '@dev/testing/testEnvironment';
import { completeWorkout } from '@dev/testing/workoutHelpers';

/** The default scenario: glutes and thighs, returning, 3 workouts a week for 9 weeks. */
const WORKOUT_COUNT = 27;
const DAYS_TO_GOAL_DATE = 63;

/** Completes workouts on every second day, and leaves the date on the next one's. */
function playWorkouts(workoutCount, rating = 'justRight') {
  const environment = createTestRuntime();
  const { runtime, switches } = environment;
  for (let index = 0; index < workoutCount; index++) {
    rateWorkout(runtime, completeWorkout(runtime).id, rating);
    switches.setState({ dayOffset: 2 * (index + 1) });
  }
  return environment;
}

describe('the programme', () => {
  it('opens from the top row of Home, at the week that her workouts have reached', async () => {
    await renderApp({ environment: playWorkouts(7) });

    await pressControl('Your programme: Foundations · Week 3 of 9');

    expect(screen.getByLabelText('Week 3, 1 of 3 workouts done')).toBeOnTheScreen();
  });

  it('opens from the first card of Progress', async () => {
    await renderApp({ environment: playWorkouts(1), url: '/progress' });

    await pressControl(/^Programme, Week 1 of 9/);

    expect(screen.getByText('1 of 27')).toBeOnTheScreen();
  });

  it("opens the target exercise's detail", async () => {
    await renderApp({ url: '/programme' });

    await pressControl('Shoulder bridge kick, Your target move');

    expect(screen).toHavePathname('/exercise/shoulder-bridge');
  });

  it("announces a week's new exercise on Home", async () => {
    const environment = playWorkouts(3);
    environment.switches.setState({ dayOffset: 7 });

    await renderApp({ environment });

    const { name } = catalog.getExercise(readRecords(environment).plan.nextWorkout.newExerciseId);
    expect(screen.getByText(`New today: ${name}`)).toBeOnTheScreen();
  });

  it('says how many workouts are done when the goal date comes first, and goes on', async () => {
    const environment = playWorkouts(19);
    environment.switches.setState({ dayOffset: DAYS_TO_GOAL_DATE });

    await renderApp({ environment });

    expect(screen.getByRole('heading', { name: '19 of 27 workouts done' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Start' })).toBeEnabled();
  });

  it('suggests a second area when one area has few exercises', async () => {
    await renderApp({ scenario: 'all-cautions', url: '/programme' });

    await pressControl('Add a second area');

    expect(screen).toHavePathname('/settings/areas');
  });
});

describe('a programme whose target she knew already', () => {
  beforeEach(async () => {
    const environment = playWorkouts(WORKOUT_COUNT);
    startNextProgramme(environment.runtime);
    await renderApp({ environment, url: '/programme' });
  });

  it('says that it keeps the target up', () => {
    expect(screen.getByText('Keeping up: Shoulder bridge kick')).toBeOnTheScreen();
  });

  it('suggests an area that has a new target', () => {
    expect(screen.getByText(/Belly would give you a new one/)).toBeOnTheScreen();
  });
});

describe('the recap', () => {
  it("follows the last workout's rating", async () => {
    const environment = playWorkouts(WORKOUT_COUNT - 1);
    completeWorkout(environment.runtime);
    await renderApp({ environment });

    await pressControl('Just right');

    expect(screen.getByRole('heading', { name: 'Nine weeks, done' })).toBeOnTheScreen();
  });

  it('names the target that she reached', async () => {
    await renderApp({ environment: playWorkouts(WORKOUT_COUNT) });

    expect(screen.getByText('Shoulder bridge kick reached')).toBeOnTheScreen();
  });

  it('says that she kept up a target that an earlier programme reached', async () => {
    const environment = playWorkouts(WORKOUT_COUNT);
    const { runtime } = environment;
    startNextProgramme(runtime);
    for (let index = 0; index < WORKOUT_COUNT; index++) {
      rateWorkout(runtime, completeWorkout(runtime).id, 'justRight');
    }

    await renderApp({ environment });

    expect(screen.getByText('Kept up: Shoulder bridge kick')).toBeOnTheScreen();
  });

  it('claims no target that she has not reached', async () => {
    await renderApp({ environment: playWorkouts(WORKOUT_COUNT, 'tooHard') });

    expect(screen.getByText(/^Furthest step: /)).toBeOnTheScreen();
    expect(screen.queryByText(/reached/)).toBeNull();
  });

  it('starts the next programme at week 1 with her amounts', async () => {
    const environment = playWorkouts(WORKOUT_COUNT);
    const { amounts } = readRecords(environment).training;
    await renderApp({ environment });

    await pressControl('Start your next programme');

    expect(screen.getByText('Foundations · Week 1 of 9')).toBeOnTheScreen();
    expect(readRecords(environment).training.amounts).toEqual(amounts);
  });

  it('starts no programme without a subscription', async () => {
    const environment = playWorkouts(WORKOUT_COUNT);
    environment.switches.setState({ entitlement: 'lapsed' });
    await renderApp({ environment, url: '/recap' });

    await pressControl('Subscribe to carry on');

    expect(screen).toHavePathname('/');
    expect(readRecords(environment).plan.completedWorkoutCount).toBe(WORKOUT_COUNT);
  });

  it('stays closed after "Not just yet", and Home offers it again', async () => {
    const environment = playWorkouts(WORKOUT_COUNT);
    await renderApp({ environment });

    await pressControl('Not just yet');
    await relaunchApp(environment);

    expect(screen.getByRole('button', { name: 'See your recap' })).toBeOnTheScreen();
  });

  it('is closed by system Back', async () => {
    await renderApp({ environment: playWorkouts(WORKOUT_COUNT) });

    await pressSystemBack();

    expect(screen).toHavePathname('/');
  });

  it('is not shown for an unfinished programme', async () => {
    await renderApp({ url: '/recap' });

    expect(screen).toHavePathname('/programme');
  });
});
