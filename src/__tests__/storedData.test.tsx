import { TrueSheetOverlay } from '@lodev09/react-native-true-sheet';
import { screen, within } from '@testing-library/react-native';
import { router } from 'expo-router';

import sampleBackup from '@/storage/__tests__/samples/backup-v1.json';
import { createPickedFile } from '@dev/testing/fakeBackupFileStore';
import { BRIDGE, startTestWorkout, TEN_EXERCISES } from '@dev/testing/playerFixtures';
import { advanceTime, pressControl, renderApp, setAppState } from '@dev/testing/renderApp';
import { createTestRuntime, readRecords } from '@dev/testing/testEnvironment';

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
    await pressControl('Import this backup');

    expect(fileName).toBe('matwell-backup-2027-01-13.json');
    expect(screen).toHavePathname('/');
    expect(readRecords(newPhone).summary).toEqual(readRecords(oldPhone).summary);
  });

  it.each([
    ["Keep this phone's", []],
    ["Use the backup's", ['wrists']],
  ])('case 48: merges the history, with the settings of "%s"', async (choice, cautions) => {
    const environment = await openBackupSettings({ scenario: 'history-six-weeks' });
    await pressControl('Import a backup');
    await chooseFile(environment, SAMPLE_TEXT);
    await pressControl('Import this backup');

    await pressControl(choice);

    expect(readRecords(environment)).toMatchObject({
      summary: { completedWorkoutCount: 20 },
      preferences: { cautions },
    });
    expect(screen).toHavePathname('/');
  });

  it('leaves no screen of Settings under Home', async () => {
    const environment = await openBackupSettings();
    await pressControl('Import a backup');
    await chooseFile(environment, SAMPLE_TEXT);
    await pressControl('Import this backup');

    await pressControl("Use the backup's");

    expect(router.canGoBack()).toBe(false);
  });

  it('names the cause of a refused file', async () => {
    const environment = await renderApp({ url: '/import' });

    await chooseFile(environment, SAMPLE_TEXT.slice(0, 500));

    expect(screen.getByText('That file is incomplete')).toBeOnTheScreen();
  });

  it('case 55: names the encoding of a file that was saved as UTF-16', async () => {
    const environment = await renderApp({ url: '/import' });

    await chooseFile(environment, Buffer.from(SAMPLE_TEXT, 'utf16le').toString('utf8'));

    expect(screen.getByText('That backup was saved as UTF-16')).toBeOnTheScreen();
  });

  it('says so when the export fails', async () => {
    const { services } = await openBackupSettings();
    services.backupFileStore.shareFile.mockRejectedValue(new Error('no space left'));

    await pressControl('Export a backup');

    expect(screen.getByText("Couldn't export your backup")).toBeOnTheScreen();
  });
});

describe('the Retry of a failed save', () => {
  async function pressOnFullDisk({ switches }, name, role) {
    switches.setState({ storageFault: 'diskFull' });
    await pressControl(name, role);
    switches.setState({ storageFault: 'none' });
  }

  it('is withdrawn once a later action has been saved', async () => {
    const environment = await renderApp({ url: '/settings/cautions' });
    await pressOnFullDisk(environment, 'Neck', 'checkbox');

    await pressControl('Neck', 'checkbox');

    expect(screen.queryByText("Couldn't save")).toBeNull();
  });

  it('stays on another screen', async () => {
    const environment = await renderApp({ url: '/challenges' });
    await pressOnFullDisk(environment, 'Join Easy arms');

    await pressControl('Settings', 'tab');

    expect(screen.getByText("Couldn't save")).toBeOnTheScreen();
  });

  it('runs by itself when she returns to the app, also after "Not now"', async () => {
    const environment = await renderApp({ url: '/challenges' });
    await pressOnFullDisk(environment, 'Join Easy arms');
    await pressControl('Not now');
    await setAppState('background');

    await setAppState('active');

    expect(readRecords(environment).activeEnrollments).toHaveLength(1);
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

  it('stays away for the rest of a workout after "Not now"', async () => {
    const environment = createTestRuntime();
    const { id } = startTestWorkout(environment.runtime, TEN_EXERCISES);
    await renderApp({ environment, url: `/player/${id}` });
    environment.switches.setState({ storageFault: 'diskFull' });
    await advanceTime(50_000);
    await pressControl('Not now');

    await advanceTime(50_000);

    expect(screen.queryByText("Couldn't save")).toBeNull();
  });

  it('case 49: keeps a played workout when another action fails after it', async () => {
    const environment = createTestRuntime();
    const { id } = startTestWorkout(environment.runtime, [BRIDGE]);
    await renderApp({ environment, url: `/player/${id}` });
    environment.switches.setState({ storageFault: 'diskFull' });
    await advanceTime(60_000);
    await pressControl('Just right');
    await pressControl('Challenges', 'tab');
    await pressOnFullDisk(environment, 'Join Easy arms');

    await pressControl('Retry');

    expect(readRecords(environment).summary.completedWorkoutCount).toBe(1);
  });
});
