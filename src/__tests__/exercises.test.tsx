import { fireEvent, screen } from '@testing-library/react-native';

import { catalog } from '@/catalog/catalog';
import { formatSets } from '@/engines/text/format';
import { hideExercise } from '@/stores/exercises/preferenceActions';
import { listOpenWorkouts } from '@/stores/workout/workoutSelectors';
import { advanceTime, pressControl, renderApp } from '@dev/testing/renderApp';
import { tapControl } from '@dev/testing/taps';
import { createTestRuntime, readRecords } from '@dev/testing/testEnvironment';
import { getNextPlanDraft } from '@dev/testing/workoutHelpers';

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

async function reopenApp(environment, url) {
  screen.unmount();
  await renderApp({ environment, url });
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

async function searchLibrary(text) {
  fireEvent.changeText(screen.getByLabelText('Search exercises'), text);
  await advanceTime();
}

describe('workout overview', () => {
  it('opens from Home and lists each exercise with its amount', async () => {
    const environment = createTestRuntime();
    await renderApp({ environment });

    await pressControl('See the exercises');

    for (const item of getNextPlanDraft(environment.runtime).exercises) {
      const exercise = catalog.getExercise(item.exerciseId);
      const name = `${exercise.name}, ${formatSets(exercise, item)}`;
      expect(screen.getByRole('button', { name })).toBeOnTheScreen();
    }
  });

  it('ticks the finished exercises of a started workout', async () => {
    await renderApp({ scenario: 'workout-in-progress', url: '/workout' });

    expect(screen.getAllByText(/^Done · /)).toHaveLength(3);
    expect(screen.getByRole('button', { name: 'Resume' })).toBeOnTheScreen();
  });

  it('starts an unlocked challenge day', async () => {
    const url = '/workout?challengeId=wake-up-your-glutes&day=5';
    const environment = await renderApp({ scenario: 'history-six-weeks', url });

    await pressControl('Start');

    expect(listOpenWorkouts(readRecords(environment))).toMatchObject([
      { source: { dayNumber: 5 } },
    ]);
  });

  it.each([
    ['challengeId=wake-up-your-glutes&day=12', 'This day unlocks tomorrow.'],
    ['challengeId=easy-arms&day=1', 'Join this challenge to do its workouts.'],
    ['challengeId=easy-arms&day=29', "We can't find that workout"],
    ['challengeId=easy-arms', "We can't find that workout"],
    ['challengeId=unknown&day=1', "We can't find that workout"],
  ])('has no Start for ?%s', async (query, expectedText) => {
    await renderApp({ scenario: 'history-six-weeks', url: `/workout?${query}` });

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Start' })).toBeNull();
  });

  it('lists no exercise without an entitlement', async () => {
    await renderApp({ scenario: 'lapsed', url: '/workout' });

    expect(screen.getByRole('button', { name: 'Restore purchases' })).toBeOnTheScreen();
    expect(screen.queryByText('Warm-up')).toBeNull();
  });
});

describe('exercise detail', () => {
  it('shows steps, breathing, the easier version and cautions without an entitlement', async () => {
    const { steps, breathing, easierVersion } = catalog.getExercise('chest-lift');

    await renderApp({ scenario: 'lapsed', url: '/exercise/chest-lift' });

    for (const text of [...steps, breathing, easierVersion, /neck.*low bone density/]) {
      expect(screen.getByText(text)).toBeOnTheScreen();
    }
  });

  it('says so for an unknown exercise', async () => {
    await renderApp({ url: '/exercise/burpee' });

    expect(screen.getByText("We can't find that exercise")).toBeOnTheScreen();
  });
});

describe('library', () => {
  it('opens from Home and filters by area and name', async () => {
    await renderApp();
    await pressControl('Browse exercises');

    await pressControl('Belly', 'radio');
    await searchLibrary(' BRIDGES ');

    expect(screen.getByText('1 exercise')).toBeOnTheScreen();
    expect(screen.getByText('Marching bridge')).toBeOnTheScreen();
  });

  it('offers to clear a search with no match', async () => {
    await renderApp({ url: '/exercises' });
    await searchLibrary('burpee');

    await pressControl('Clear search');

    expect(screen.getByText(`${catalog.exercises.length} exercises`)).toBeOnTheScreen();
  });

  it('marks a hidden and cautioned exercise', async () => {
    await renderApp({ scenario: 'all-cautions', url: '/exercises' });

    await searchLibrary('side triceps');

    expect(screen.getByText('Hidden')).toBeOnTheScreen();
    expect(screen.getByText('Left out for your wrists and shoulders')).toBeOnTheScreen();
  });
});

describe('swap', () => {
  it('replaces one exercise for today and hides nothing', async () => {
    const environment = await renderApp({ url: '/workout' });
    const names = listExerciseNames();

    const name = await swapMainExercise('Swap for today only');

    expect(names.filter((other) => !listExerciseNames().includes(other))).toEqual([name]);
    expect(readRecords(environment).preferences.hiddenExerciseIds).toEqual([]);
  });

  it('replaces an exercise for good until Settings brings it back', async () => {
    const environment = await renderApp({ url: '/workout' });
    const name = await swapMainExercise('Swap for good');
    expect(listExerciseNames()).not.toContain(name);

    await reopenApp(environment, '/settings/hidden-exercises');
    await pressControl(`Bring back ${name}`);

    await reopenApp(environment, '/workout');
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

describe('exclusions', () => {
  it('keeps a playable workout without cautioned exercises for all six cautions', async () => {
    const environment = await renderApp({ url: '/settings/cautions' });

    for (const name of CAUTION_NAMES) await pressControl(name, 'checkbox');

    expect(screen.getByText(/^\d+ of \d+ exercises suit you$/)).toBeOnTheScreen();
    await reopenApp(environment, '/workout');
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
    await renderApp({ environment, url: '/exercise/seated-chest-expansion' });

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

  it('saves a caution on Plan Preview, before there is a plan', async () => {
    const environment = createTestRuntime({ scenario: 'first-launch' });
    const { profile } = createTestRuntime().runtime.records.getState();
    environment.runtime.records.save({ onboarding: { ...profile, step: 'preview' } });
    await renderApp({ environment });

    await pressControl(/^Go easy on my/);
    await pressControl('Knees', 'checkbox');
    await pressControl('Done');

    expect(screen.getByRole('button', { name: 'Go easy on my…, Knees' })).toBeOnTheScreen();
    expect(readRecords(environment).plan).toBeUndefined();
  });
});
