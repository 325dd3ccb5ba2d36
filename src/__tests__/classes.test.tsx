import { fireEvent, screen } from 'expo-router/testing-library';

import { getClassWorkout } from '@/engines/classes/classWorkout';
import { listOpenWorkouts } from '@/engines/workout/openWorkouts';
import { setCaution } from '@/stores/exercises/preferenceActions';
import { getUser } from '@/stores/plan/planSelectors';
import { hasClip, serveMedia } from '@dev/testing/fakeMediaServices';
import { advanceTime, pressControl, relaunchApp, renderApp } from '@dev/testing/renderApp';
import { createTestRuntime, readRecords } from '@dev/testing/testEnvironment';
import { completeWorkout, playExercises } from '@dev/testing/workoutHelpers';

function getClassDraft({ records }, id) {
  const selection = { kind: 'readyMade', id };
  const { exercises } = getClassWorkout(selection, getUser(records.getState(), undefined));
  return { source: { kind: 'class', selection }, exercises };
}

/** Rates a completed Desk break on a workout day, which returns to Home. */
async function renderRatedClass() {
  const environment = createTestRuntime();
  completeWorkout(environment.runtime, getClassDraft(environment.runtime, 'desk-break'));
  await renderApp({ environment });
  await pressControl(/^Too easy/);
  return environment;
}

describe('choosing a class', () => {
  test('her last choices are preselected after a relaunch', async () => {
    const environment = await renderApp({ url: '/classes' });
    await pressControl('Back', 'radio');
    await pressControl('10', 'radio');
    await pressControl('Stretch', 'radio');

    await relaunchApp(environment);
    await pressControl(/^Classes/);

    const selected = screen.getAllByRole('radio', { checked: true });
    expect(selected.map((radio) => radio.props.accessibilityLabel)).toEqual([
      'Back',
      '10',
      'Stretch',
    ]);
  });

  test('a double tap starts one class', async () => {
    const environment = await renderApp({ url: '/classes' });
    const startButton = screen.getByRole('button', { name: 'Start 15-minute class' });

    fireEvent.press(startButton);
    fireEvent.press(startButton);
    await advanceTime();

    const workouts = listOpenWorkouts(readRecords(environment));
    expect(workouts).toMatchObject([{ source: { kind: 'class' } }]);
    expect(screen).toHavePathname(`/player/${workouts[0].id}`);
  });

  test('a focus that cautions leave too small says why before she starts', async () => {
    const environment = createTestRuntime();
    setCaution(environment.runtime, 'shoulders', true);
    await renderApp({ environment, url: '/classes' });

    await pressControl('Arms', 'radio');
    await pressControl('30', 'radio');

    expect(screen.getByText(/Only a few exercises suit what you go easy on/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /^Start 1\d-minute class/ })).toBeOnTheScreen();
  });

  test('a shorter class has the same length on its button and in its overview', async () => {
    const environment = createTestRuntime();
    setCaution(environment.runtime, 'shoulders', true);
    await renderApp({ environment, url: '/classes' });
    await pressControl('Arms', 'radio');
    expect(screen.getByRole('button', { name: 'Start 12-minute class' })).toBeOnTheScreen();

    await pressControl('See the exercises');

    expect(screen.getByText('12 min')).toBeOnTheScreen();
  });

  test('an exercise can be swapped from the overview', async () => {
    await renderApp({ url: '/ready-made' });
    await pressControl(/^Morning wake-up/);

    await pressControl(/^Knee folds/);
    await pressControl('Swap exercise');
    await pressControl(/^Toe taps/, 'radio');
    await pressControl('Swap for today only');

    expect(screen.getByRole('button', { name: /^Toe taps, / })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^Knee folds/ })).toBeNull();
  });

  test.each([
    '/classes',
    '/ready-made',
    '/workout?classId=before-bed',
    '/lesson/breathing',
    '/check-in',
  ])('%s shows the paywall without an entitlement', async (url) => {
    await renderApp({ url, switches: { entitlement: 'lapsed' } });

    expect(screen.getByRole('button', { name: 'Restore purchases' })).toBeOnTheScreen();
  });
});

describe('a completed class', () => {
  test("makes an active day, and Home still leads with today's plan workout", async () => {
    await renderRatedClass();

    expect(screen.getByText('1 active day')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /^Start/ })).toBeOnTheScreen();
  });

  test('changes her amounts and does not advance the programme', async () => {
    const { training, plan } = readRecords(await renderRatedClass());

    expect(training.amounts['chin-nod']).toBe(7);
    expect(plan.completedWorkoutCount).toBe(0);
  });

  test('is in Progress with its exercises', async () => {
    await renderRatedClass();

    await pressControl(/^Progress/, 'tab');

    expect(screen.getByRole('button', { name: /^Chin nod/ })).toBeOnTheScreen();
  });
});

test('a part-done class can be resumed from Home', async () => {
  const environment = createTestRuntime();
  const workout = playExercises(
    environment.runtime,
    2,
    getClassDraft(environment.runtime, 'stiff-back'),
  );
  await renderApp({ environment });

  await pressControl(/^Resume Stiff back/);

  expect(screen).toHavePathname(`/player/${workout.id}`);
});

test('case 32: a part-done class can be started over from its overview', async () => {
  const environment = createTestRuntime();
  playExercises(environment.runtime, 2, getClassDraft(environment.runtime, 'stiff-back'));
  await renderApp({ environment, url: '/ready-made' });
  await pressControl(/^Stiff back/);

  await pressControl('Start over');

  expect(listOpenWorkouts(readRecords(environment))).toMatchObject([{ finishedExerciseIds: [] }]);
});

test('Before bed ends in stillness, without music', async () => {
  const environment = createTestRuntime();
  const draft = getClassDraft(environment.runtime, 'before-bed');
  const workout = playExercises(environment.runtime, 6, draft);
  serveMedia(environment.services);
  await renderApp({ environment, url: `/player/${workout.id}` });

  await pressControl('Skip');
  await advanceTime(90_000);

  const { track } = environment.services.coachAudio;
  expect(screen.getByRole('heading', { name: 'Lie still' })).toBeOnTheScreen();
  expect(hasClip(track, 'now-lie-still-and-rest-for-as-long-as-you-like')).toBe(true);
  expect(track.music.uri).toBeUndefined();
});
