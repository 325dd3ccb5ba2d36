import { expect, test } from '@playwright/test';

import { chooseBackupFile } from './support/backupFiles';
import { openScenario, pressControl } from './support/fixtures';

test('acceptance check 12: a denied permission shows the reminder as off, with a hint', async ({
  page,
}) => {
  await openScenario(page, 'subscribed', { switches: { reminderPermission: 'denied' } });

  await pressControl(page, 'Settings', 'tab');

  await expect(page.getByRole('switch', { name: 'Reminder' })).not.toBeChecked();
  await expect(page.getByText('Allow notifications to get your reminder.')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Open phone settings' })).toBeVisible();
});

test('an exported file brings the history to a new phone', async ({ page }) => {
  await openScenario(page, 'history-six-weeks', { path: '/settings/backup' });
  const download = page.waitForEvent('download');
  await pressControl(page, 'Export a backup');
  const filePath = await (await download).path();

  await openScenario(page, 'first-launch');
  await pressControl(page, /backup/i);
  await chooseBackupFile(page, filePath);
  await pressControl(page, 'Import this backup');

  await pressControl(page, 'Settings', 'tab');
  await pressControl(page, 'Backup');
  await expect(page.getByText('18 workouts', { exact: true })).toBeVisible();
});
