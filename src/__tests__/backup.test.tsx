import { screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import sampleBackup from '@/storage/__tests__/samples/backup-v1.json';
import { createPickedFile } from '@dev/testing/fakeBackupFileStore';
import { pressControl, renderApp } from '@dev/testing/renderApp';
import { readRecords } from '@dev/testing/testEnvironment';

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
