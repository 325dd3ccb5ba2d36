import { screen } from '@testing-library/react-native';

import { RECORD_KEYS } from '@/types/records';
import { pressControl, renderApp } from '@dev/testing/renderApp';
import { createTestEnvironment, readRecords } from '@dev/testing/testEnvironment';

const NOTICE_TITLE = "Some saved data couldn't be read";

function createDamagedEnvironment(key, scenario = 'history-six-weeks') {
  const environment = createTestEnvironment({ scenario });
  environment.services.recordStore.set(key, '{"version":2,"da');
  return environment;
}

it('case 12: with one truncated value, the rest loads and the user is told what it affects', async () => {
  await renderApp({ url: '/settings', environment: createDamagedEnvironment('training') });

  expect(screen.getByText(/^This affects your amounts\./)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Goal, Toned glutes' })).toBeOnTheScreen();
});

it('names unreadable check-ins as results', async () => {
  await renderApp({ environment: createDamagedEnvironment('checkIns') });

  expect(screen.getByText(/^This affects your check-in results\./)).toBeOnTheScreen();
});

it.each([...RECORD_KEYS, 'week/2027-01-11'])(
  'a truncated "%s" is reported, and causes no render error',
  async (key) => {
    const environment = createDamagedEnvironment(key, 'workout-in-progress');
    await renderApp({ environment });

    await pressControl('OK');

    expect(screen.queryByText(NOTICE_TITLE)).toBeNull();
    expect(environment.services.errorReporter.reportError).not.toHaveBeenCalled();
  },
);

describe('with unreadable cautions', () => {
  async function pressStart() {
    const environment = await renderApp({ environment: createDamagedEnvironment('preferences') });
    await pressControl('OK');
    await pressControl('Start');
    return environment;
  }

  it('case 50: Start asks for them, and starts no workout', async () => {
    const environment = await pressStart();

    expect(screen.getByText('One check before you start')).toBeOnTheScreen();
    expect(readRecords(environment).summary.openWeekStarts).toEqual([]);
  });

  it('case 50: Start opens the player once she has answered', async () => {
    await pressStart();
    await pressControl(/^Bones/, 'checkbox');
    await pressControl("That's everything");

    await pressControl('Start');

    expect(screen.getByRole('button', { name: 'Skip' })).toBeOnTheScreen();
  });
});

describe('exporting with an unreadable week', () => {
  async function pressExport() {
    const environment = createDamagedEnvironment('week/2026-12-07');
    await renderApp({ url: '/settings/backup', environment });
    await pressControl('Export a backup');
    return environment;
  }

  it('case 51: tells her before sharing', async () => {
    const { services } = await pressExport();

    expect(screen.getByText(/your history for the week of 7 December 2026/)).toBeOnTheScreen();
    expect(services.backupFileStore.shareFile).not.toHaveBeenCalled();
  });

  it('case 51: shares the rest, and has its totals after a relaunch', async () => {
    const environment = await pressExport();

    await pressControl('Export the rest');

    const { weeks } = JSON.parse(
      environment.services.backupFileStore.shareFile.mock.lastCall[1],
    ).records;
    expect(weeks.flatMap((week) => week.workouts)).toHaveLength(15);
    expect(readRecords(environment).summary.completedWorkoutCount).toBe(15);
  });
});

it.each(['/', '/progress', '/programme', '/workout'])(
  'case 52: %s opens when the records name unknown exercises',
  async (url) => {
    const environment = createTestEnvironment({ scenario: 'workout-in-progress' });
    const { recordStore, errorReporter } = environment.services;
    const { plan } = readRecords(environment);
    const unknownIds = [
      plan.targetExerciseId,
      plan.nextWorkout.coverExerciseId,
      plan.previousWorkout.coverExerciseId,
    ];
    for (const key of recordStore.listKeys()) {
      recordStore.set(
        key,
        unknownIds.reduce(
          (text, id) => text.replaceAll(`"${id}"`, `"old-${id}"`),
          recordStore.get(key),
        ),
      );
    }

    await renderApp({ url, environment });

    expect(errorReporter.reportError).not.toHaveBeenCalled();
    expect(screen).toHavePathname(url);
  },
);
