import { screen } from '@testing-library/react-native';

import { catalog } from '@/catalog/catalog';
import { listOpenWorkouts } from '@/engines/workout/openWorkouts';
import { formatSets } from '@/text/format';
import { pressControl, renderApp, typeText } from '@dev/testing/renderApp';
import { createTestRuntime, readRecords } from '@dev/testing/testEnvironment';
import { getNextPlanDraft } from '@dev/testing/workoutHelpers';

function searchLibrary(text) {
  return typeText('Search exercises', text);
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

  it('names the workout and its areas, and marks the new exercise', async () => {
    await renderApp({ scenario: 'history-six-weeks', url: '/workout' });

    expect(
      screen.getByRole('heading', { name: /^(Strong|Glute|Hips|Thigh|Legs) / }),
    ).toBeOnTheScreen();
    expect(screen.getByText('Glutes and thighs')).toBeOnTheScreen();
    expect(
      screen.getByRole('button', { name: /^Shoulder bridge kick, .*, New$/ }),
    ).toBeOnTheScreen();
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

  it('shows its progression, her step on it and her best amount', async () => {
    const environment = await renderApp({ scenario: 'history-six-weeks', url: '/exercise/bridge' });

    const { bestAmount } = readRecords(environment).summary.exercises.bridge;
    expect(screen.getByText("You're on step 5 of 6.")).toBeOnTheScreen();
    expect(
      screen.getByRole('button', { name: 'Single-leg bridge, You are here' }),
    ).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: `Your best, ${bestAmount} reps` })).toBeOnTheScreen();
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
    expect(screen.getByText('Left out for your neck, wrists and shoulders')).toBeOnTheScreen();
  });
});
