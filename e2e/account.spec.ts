import { expect, test, type Page } from '@playwright/test';

import { API_PORT } from './support/addresses';
import { loseNextResponse } from './support/apiFaults';
import { openScenario, pressControl, readMailedCode } from './support/fixtures';
import {
  createEmail,
  enterCode,
  openOnboardingStep,
  requestCode,
  signIn,
} from './support/onboarding';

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
  await openOnboardingStep(page, 'sign-in');
  await signIn(page);
  await pressControl(page, 'Settings', 'tab');
  await pressControl(page, /^Delete account/);
  const deletion = page.waitForResponse((response) => response.request().method() === 'DELETE');

  await confirmDeletion(page);

  expect((await deletion).status()).toBe(204);
  await expectFreshInstall(page);
});

test('case 21: a deletion whose response is lost succeeds on Retry', async ({ page }) => {
  await openScenario(page, 'subscribed', { path: '/settings/delete-account' });
  await loseNextResponse(page, '/account');
  await confirmDeletion(page);

  await pressControl(page, 'Retry');

  await expectFreshInstall(page);
});

/** Returns the mailed code, with the code page of onboarding open. */
async function openCodePage(page: Page) {
  const email = createEmail();
  await openOnboardingStep(page, 'sign-in');
  await requestCode(page, email);
  await page.getByRole('heading', { name: 'Check your e-mail' }).waitFor();
  return readMailedCode(page, email);
}

test('case 58: the mailed code signs in after a restart', async ({ page }) => {
  const code = await openCodePage(page);
  await page.goto('/');

  await enterCode(page, code);

  await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();
});

test('case 60: a sign-in whose response is lost succeeds on Retry', async ({ page }) => {
  const code = await openCodePage(page);
  await loseNextResponse(page, '/auth/verify');
  await enterCode(page, code);

  await pressControl(page, 'Retry');

  await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();
});

test('case 61: the right code can be typed straight after a wrong one', async ({ page }) => {
  const code = await openCodePage(page);
  await enterCode(page, code === '000000' ? '000001' : '000000');
  await page.getByText('That code is wrong or has expired').waitFor();

  await page.keyboard.type(code);
  await pressControl(page, 'Sign in');

  await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();
});

test('case 65: the deletion page survives a reload at each step', async ({ page }) => {
  const email = createEmail();
  await page.goto(`http://localhost:${API_PORT}/delete-account`);
  await page.getByLabel('E-mail').fill(email);
  await pressControl(page, 'Send me a code');
  await page.getByLabel('Six-digit code').waitFor();
  await page.reload();
  await page.getByLabel('Six-digit code').fill(await readMailedCode(page, email));
  await pressControl(page, 'Delete my account');
  await page.getByRole('status').getByText(email).waitFor();

  await page.reload();

  await expect(page.getByRole('heading', { name: 'Your account is deleted' })).toBeVisible();
});
