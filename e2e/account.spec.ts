import { expect, test, type Page } from '@playwright/test';

import { openScenario, pressControl } from './support/fixtures';
import { completeOnboarding } from './support/onboarding';

async function confirmDeletion(page: Page) {
  await pressControl(page, 'Delete account and data');
  await pressControl(page, 'Delete for good');
}

async function expectFreshInstall(page: Page) {
  const safetyBox = page.getByRole('checkbox', { name: 'I understand' });
  await expect(safetyBox).not.toBeChecked();
  await page.reload();
  await expect(safetyBox).not.toBeChecked();
}

test('deleting a new account returns to Welcome', async ({ page }) => {
  await completeOnboarding(page);
  await pressControl(page, 'Settings', 'tab');
  await pressControl(page, /^Delete account/);
  const deletion = page.waitForResponse((response) => response.request().method() === 'DELETE');

  await confirmDeletion(page);

  expect((await deletion).status()).toBe(204);
  await expectFreshInstall(page);
});

test('case 21: a deletion whose response is lost succeeds on Retry', async ({ page }) => {
  await openScenario(page, 'subscribed', { path: '/settings/delete-account' });
  await page.route(
    '**/account',
    async (route) => {
      await route.fetch();
      await route.abort();
    },
    { times: 1 },
  );

  await confirmDeletion(page);
  await expect(page.getByText(/your account and data are kept/)).toBeVisible();
  await pressControl(page, 'Retry');

  await expectFreshInstall(page);
});
