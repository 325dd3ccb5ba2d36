import { act, screen } from '@testing-library/react-native';

import { rateWorkout } from '@/stores/workout/ratingActions';
import { createActiveEnrollment } from '@dev/testing/challengeHelpers';
import { pressControl, relaunchApp, renderApp } from '@dev/testing/renderApp';
import { createTestRuntime, readRecords } from '@dev/testing/testEnvironment';
import { completeWorkout } from '@dev/testing/workoutHelpers';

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

it('case 32: "Start over" plays a part-done workout from its first exercise', async () => {
  const environment = await renderApp({ scenario: 'workout-in-progress' });

  await pressControl('Start over');

  const workout = readRecords(environment).history.getWeek('2027-01-13').workouts.at(-1);
  expect(workout.finishedExerciseIds).toEqual([]);
  expect(screen).toHavePathname(`/player/${workout.id}`);
});

it('case 44: "Already done?" names the date that it credits for a missed day', async () => {
  const environment = createTestRuntime();
  createActiveEnrollment(environment.runtime);
  environment.switches.setState({ dayOffset: 1 });
  await renderApp({ environment, url: '/challenge/core-foundations' });

  await pressControl('Already done? Tick today');

  expect(
    screen.getByRole('button', { name: 'Already done? Tick day 1 for 13 January' }),
  ).toBeOnTheScreen();
});

it('case 46: the calendar follows today into the next month after she paged back and forth', async () => {
  const { switches } = await renderApp({ scenario: 'history-six-weeks', url: '/progress' });
  await pressControl('Previous month');
  await pressControl('Next month');

  act(() => switches.setState({ dayOffset: 19 }));

  expect(screen.getByRole('button', { name: /^February 2027/ })).toBeOnTheScreen();
});

it('case 56: the reminder keeps 07:35 when it is turned off, and on after a restart', async () => {
  const environment = createTestRuntime();
  const { records } = environment.runtime;
  records.save({ profile: { ...records.getState().profile, reminderTime: '07:35' } });
  await renderApp({ environment, url: '/settings' });
  await pressControl('Reminder', 'switch');
  await relaunchApp(environment);
  await pressControl('Settings', 'tab');

  await pressControl('Reminder', 'switch');

  expect(readRecords(environment).profile.reminderTime).toBe('07:35');
});
