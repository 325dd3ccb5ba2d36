import { TrueSheetOverlay } from '@lodev09/react-native-true-sheet';
import { screen, within } from '@testing-library/react-native';
import { router } from 'expo-router';

import sampleBackup from '@/storage/__tests__/samples/backup-v1.json';
import { createPickedFile } from '@dev/testing/fakeBackupFileStore';
import { BRIDGE, startTestWorkout } from '@dev/testing/playerFixtures';
import { advanceTime, pressControl, renderApp } from '@dev/testing/renderApp';
import {
  createTestEnvironment,
  createTestRuntime,
  readRecords,
} from '@dev/testing/testEnvironment';

const SAMPLE_TEXT = JSON.stringify(sampleBackup);

async function openBackupSettings(options = {}) {
  const environment = await renderApp({ url: '/settings', ...options });
  await pressControl(/^Backup/);
  return environment;
}

async function chooseFile({ services }, text: string) {
  services.backupFileStore.pickFile.mockResolvedValue(createPickedFile(text));
  await pressControl('Choose a file');
}

describe('backup', () => {
  it('moves the history to a new phone', async () => {
    const oldPhone = await openBackupSettings({ scenario: 'history-six-weeks' });
    await pressControl('Export a backup');
    const [fileName, text] = oldPhone.services.backupFileStore.shareFile.mock.lastCall;
    screen.unmount();
    const newPhone = await renderApp({ scenario: 'first-launch' });

    await pressControl(/backup/i);
    await chooseFile(newPhone, text);
    expect(screen.getByText('18 workouts')).toBeOnTheScreen();
    await pressControl('Import this backup');

    expect(fileName).toBe('matwell-backup-2027-01-13.json');
    expect(screen).toHavePathname('/');
    expect(readRecords(newPhone).summary).toEqual(readRecords(oldPhone).summary);
  });

  it('asks before it replaces the records on this phone', async () => {
    const environment = await openBackupSettings({ scenario: 'history-six-weeks' });
    await pressControl('Import a backup');
    await chooseFile(environment, SAMPLE_TEXT);

    await pressControl('Import this backup');
    expect(readRecords(environment).summary.completedWorkoutCount).toBe(18);
    await pressControl('Replace with backup');

    expect(readRecords(environment).summary.completedWorkoutCount).toBe(2);
    expect(screen).toHavePathname('/');
  });

  it('leaves no screen of the replaced records under Home', async () => {
    const environment = await openBackupSettings();
    await pressControl('Import a backup');
    await chooseFile(environment, SAMPLE_TEXT);
    await pressControl('Import this backup');

    await pressControl('Replace with backup');

    expect(router.canGoBack()).toBe(false);
  });

  it('names the cause of a refused file', async () => {
    const environment = await renderApp({ url: '/import' });

    await chooseFile(environment, SAMPLE_TEXT.slice(0, 500));

    expect(screen.getByText('That file is incomplete')).toBeOnTheScreen();
  });

  it('says so when the export fails', async () => {
    const { services } = await openBackupSettings();
    services.backupFileStore.shareFile.mockRejectedValue(new Error('no space left'));

    await pressControl('Export a backup');

    expect(screen.getByText("Couldn't export your backup")).toBeOnTheScreen();
  });
});

describe('an unreadable value', () => {
  it('case 12: with one truncated value, the rest loads and the user is told', async () => {
    const environment = createTestEnvironment({ scenario: 'history-six-weeks' });
    const { recordStore } = environment.services;
    const rawValue = recordStore.get('progression').slice(0, 40);
    recordStore.set('progression', rawValue);

    await renderApp({ url: '/settings', environment });
    expect(screen.getByText("Some saved data couldn't be read")).toBeOnTheScreen();
    await pressControl('OK');

    expect(screen.getByRole('button', { name: 'Goal, Toned glutes' })).toBeOnTheScreen();
    expect(recordStore.listKeys().map(recordStore.get)).toContain(rawValue);
  });

  it.each([
    'onboarding',
    'account',
    'profile',
    'plan',
    'progression',
    'preferences',
    'coach',
    'activeEnrollments',
    'summary',
    'pastEnrollments',
    'week/2027-01-11',
  ])('under "%s" is reported, and causes no render error', async (key) => {
    const environment = createTestEnvironment({ scenario: 'workout-in-progress' });
    environment.services.recordStore.set(key, '{"version":1,"da');

    await renderApp({ url: '/challenges', environment });
    await pressControl('OK');

    expect(screen.queryByText("Some saved data couldn't be read")).toBeNull();
    expect(environment.services.errorReporter.reportError).not.toHaveBeenCalled();
  });
});

describe('the Retry of a failed save', () => {
  async function pressOnFullDisk({ switches }, name, role) {
    switches.setState({ storageFault: 'diskFull' });
    await pressControl(name, role);
    switches.setState({ storageFault: 'none' });
    expect(screen.getByText("Couldn't save")).toBeOnTheScreen();
  }

  it('is withdrawn once a later action has been saved', async () => {
    const environment = await renderApp({ url: '/settings/cautions' });
    await pressOnFullDisk(environment, 'Neck', 'checkbox');

    await pressControl('Neck', 'checkbox');

    expect(screen.queryByText("Couldn't save")).toBeNull();
  });

  it('is withdrawn when the user leaves the screen of its action', async () => {
    const environment = await renderApp();
    await pressOnFullDisk(environment, 'Start');

    await pressControl('Settings', 'tab');

    expect(screen.queryByText("Couldn't save")).toBeNull();
  });

  it('can be reached above an open sheet', async () => {
    const environment = createTestRuntime();
    const { id } = startTestWorkout(environment.runtime, [
      BRIDGE,
      { ...BRIDGE, exerciseId: 'clam' },
    ]);
    await renderApp({ environment, url: `/player/${id}` });
    environment.switches.setState({ storageFault: 'diskFull' });
    await advanceTime(50_000);

    await pressControl('Close');

    const overlay = within(screen.UNSAFE_getByType(TrueSheetOverlay));
    expect(overlay.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
  });

  it('keeps a played workout when another action fails after it', async () => {
    const environment = createTestRuntime();
    const { id } = startTestWorkout(environment.runtime, [BRIDGE]);
    await renderApp({ environment, url: `/player/${id}` });
    environment.switches.setState({ storageFault: 'diskFull' });
    await advanceTime(60_000);
    await pressControl('Challenges', 'tab');
    await pressOnFullDisk(environment, 'Join Easy arms');

    await pressControl('Retry');

    expect(readRecords(environment).summary.completedWorkoutCount).toBe(1);
  });
});
