import { expect, test } from '@playwright/test';

import { expectTheme } from './support/appearances';
import { openScenario, pressControl } from './support/fixtures';

test("the theme follows the phone's while the app is open", async ({ page }) => {
  await openScenario(page, 'subscribed');

  await page.emulateMedia({ colorScheme: 'dark' });

  await expectTheme(page, 'dark');
});

test("a theme chosen in Settings overrides the phone's after a relaunch", async ({ page }) => {
  await page.emulateMedia({ colorScheme: 'dark' });
  await openScenario(page, 'subscribed', { path: '/settings' });
  await pressControl(page, 'Light', 'radio');

  await page.reload();

  await expect(page.getByRole('radio', { name: 'Light' })).toBeChecked();
  await expectTheme(page, 'light');
});

test.describe('on a phone set to 12-hour time', () => {
  test.use({ locale: 'en-US' });

  test('case 71: Settings and the reminder page write 6:00 PM', async ({ page }) => {
    await openScenario(page, 'subscribed', { path: '/settings' });

    await pressControl(page, 'Reminder time, Around 6:00 PM');

    await expect(page.getByRole('radio', { name: 'Evening, 6:00 PM' })).toBeChecked();
  });

  test('case 71: a picked time is saved and shown on the 12-hour clock', async ({ page }) => {
    await openScenario(page, 'subscribed', { path: '/settings' });
    await pressControl(page, /^Reminder time/);

    await page.getByLabel('Remind me around').fill('19:37');
    await pressControl(page, 'Save');

    await expect(page.getByText('Around 7:37 PM')).toBeVisible();
  });
});
