import { expect, test, type Page } from '@playwright/test';

import { pressControl } from './support/fixtures';
import { createEmail, openOnboardingStep, requestCode } from './support/onboarding';
import { startWorkout } from './support/player';

const SCREENS = {
  'the code page': {
    async open(page: Page) {
      await openOnboardingStep(page, 'sign-in');
      await requestCode(page, createEmail());
    },
    getControl: (page: Page) => page.getByRole('textbox', { name: 'Code' }),
  },
  'the paywall': {
    open: (page: Page) => openOnboardingStep(page, 'paywall'),
    getControl: (page: Page) => page.getByRole('button', { name: 'Start free trial' }),
  },
  'the player': {
    open: (page: Page) => startWorkout(page),
    getControl: (page: Page) => page.getByRole('button', { name: 'Skip' }),
  },
};

for (const [name, { open, getControl }] of Object.entries(SCREENS)) {
  test(`case 72: the dev panel leaves ${name} mounted`, async ({ page }) => {
    await open(page);
    const control = await getControl(page).elementHandle();

    await pressControl(page, 'Open dev panel');
    await pressControl(page, 'Done');

    await expect(page.getByRole('dialog')).toBeHidden();
    expect(await control?.evaluate((element) => element.isConnected)).toBe(true);
  });
}
