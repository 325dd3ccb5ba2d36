import { screen } from '@testing-library/react-native';

import { catalog } from '@/catalog/catalog';
import { hideExercise } from '@/stores/exercises/preferenceActions';
import { pressControl, relaunchApp, renderApp } from '@dev/testing/renderApp';
import { tapControl } from '@dev/testing/taps';
import { createTestRuntime, readRecords } from '@dev/testing/testEnvironment';

const CAUTION_NAMES = ['Neck', 'Wrists', 'Lower back', 'Knees', 'Shoulders', 'Bones'];
const EXERCISE_ROW_NAME = /, .*(reps|sec)/;

function listExerciseNames() {
  return screen
    .getAllByRole('button', { name: EXERCISE_ROW_NAME })
    .map((row) => (row.props['aria-label'] ?? row.props.accessibilityLabel).split(',')[0]);
}

function listExercises() {
  return listExerciseNames().map((name) => catalog.exercises.find((other) => other.name === name));
}

/** Opens the overview's first main exercise and returns its name. */
async function openMainExercise() {
  const name = listExerciseNames()[1];
  await pressControl(new RegExp(`^${name},`));
  return name;
}

async function swapMainExercise(action) {
  const name = await openMainExercise();
  await pressControl('Swap exercise');
  await pressControl(action);
  return name;
}

describe('swap', () => {
  it('replaces one exercise for today and hides nothing', async () => {
    const environment = await renderApp({ url: '/workout' });
    const names = listExerciseNames();

    const name = await swapMainExercise('Swap for today only');

    expect(names.filter((other) => !listExerciseNames().includes(other))).toEqual([name]);
    expect(readRecords(environment).preferences.hiddenExerciseIds).toEqual([]);
  });

  it('replaces an exercise for good', async () => {
    await renderApp({ url: '/workout' });

    const name = await swapMainExercise('Swap for good');

    expect(listExerciseNames()).not.toContain(name);
  });

  it('ends when Settings brings the exercise back', async () => {
    const environment = await renderApp({ url: '/workout' });
    const name = await swapMainExercise('Swap for good');
    await relaunchApp(environment, '/settings/hidden-exercises');

    await pressControl(`Bring back ${name}`);

    await relaunchApp(environment, '/workout');
    expect(listExerciseNames()).toContain(name);
  });

  it('is for good only in a workout that is due on a later day', async () => {
    await renderApp({ url: '/workout', switches: { dayOffset: 1 } });
    await openMainExercise();

    await pressControl('Swap exercise');

    expect(screen.getByRole('button', { name: 'Swap for good' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Swap for today only' })).toBeNull();
  });

  it('is not offered in a started workout', async () => {
    await renderApp({ scenario: 'workout-in-progress', url: '/workout' });

    await openMainExercise();

    expect(screen.getByText('Breathing')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Swap exercise' })).toBeNull();
  });

  it('offers to hide an exercise that has no replacement', async () => {
    await renderApp({ scenario: 'all-cautions', url: '/workout' });
    const name = await openMainExercise();
    await pressControl('Swap exercise');

    await pressControl('Hide exercise');

    expect(listExerciseNames()).not.toContain(name);
  });
});

describe('a step back', () => {
  it('case 25: puts the move that the sheet names into the workout', async () => {
    await renderApp({ scenario: 'history-six-weeks', url: '/workout' });
    await pressControl(/^Shoulder bridge kick,/);
    await pressControl('Too hard? Take a step back');

    await pressControl('Switch to Single-leg bridge');

    expect(listExerciseNames()).toContain('Single-leg bridge');
    expect(listExerciseNames()).not.toContain('Shoulder bridge kick');
  });
});

describe('exclusions', () => {
  it('counts the exercises that suit all six cautions', async () => {
    await renderApp({ url: '/settings/cautions' });

    for (const name of CAUTION_NAMES) await pressControl(name, 'checkbox');

    const allowedCount = catalog.exercises.filter(({ cautions }) => cautions.length === 0).length;
    expect(
      screen.getByText(`${allowedCount} of ${catalog.exercises.length} exercises suit you`),
    ).toBeOnTheScreen();
  });

  it('keeps a playable workout without cautioned exercises for all six cautions', async () => {
    const environment = await renderApp({ url: '/settings/cautions' });

    for (const name of CAUTION_NAMES) await pressControl(name, 'checkbox');

    await relaunchApp(environment, '/workout');
    expect(listExercises().flatMap((exercise) => exercise.cautions)).toEqual([]);
  });

  it('says why a workout is shorter', async () => {
    await renderApp({ scenario: 'all-cautions', url: '/workout' });

    expect(screen.getByText('This workout is shorter')).toBeOnTheScreen();
    expect(screen.getByText(/what you go easy on/)).toBeOnTheScreen();
  });

  it('explains a workout whose area is all hidden, and still starts', async () => {
    const environment = createTestRuntime();
    const glutes = catalog.exercises.filter((exercise) => exercise.areas.includes('glutes'));
    for (const { id } of glutes) hideExercise(environment.runtime, id);

    await renderApp({ environment, url: '/workout' });

    expect(screen.getByText(/nothing for your glutes$/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Start' })).toBeEnabled();
  });

  it('refuses to hide one of the last exercises', async () => {
    const environment = createTestRuntime();
    for (const { id } of catalog.exercises) hideExercise(environment.runtime, id);
    await renderApp({ environment, url: '/exercise/chest-opener' });

    await pressControl('Hide from my workouts');

    expect(screen.getByText('Your workouts need this one')).toBeOnTheScreen();
  });

  it('brings back one exercise for a double tap, though the next row moves up', async () => {
    const environment = createTestRuntime();
    for (const id of ['bridge', 'clam']) hideExercise(environment.runtime, id);
    await renderApp({ environment, url: '/settings/hidden-exercises' });

    tapControl('Bring back Bridge');
    tapControl('Bring back Clam', { delayMs: 150 });

    expect(readRecords(environment).preferences.hiddenExerciseIds).toEqual(['clam']);
  });
});
