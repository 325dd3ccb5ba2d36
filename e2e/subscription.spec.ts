import { expect, test } from '@playwright/test';

import { openScenario, pressControl } from './support/fixtures';
import { openOnboardingStep } from './support/onboarding';

test('acceptance check 11: an expired trial shows the paywall, and Progress stays', async ({
  page,
}) => {
  await openScenario(page, 'history-six-weeks', { switches: { entitlement: 'trial' } });
  await pressControl(page, 'Progress', 'tab');
  const activeDays = page.getByText(/^\d+ active days$/).first();
  const activeDaysText = await activeDays.innerText();

  await page.goto('/?dayOffset=4');

  await expect(page.getByRole('heading', { name: 'Your free trial has ended' })).toBeVisible();
  await pressControl(page, 'Progress', 'tab');
  await expect(activeDays).toHaveText(activeDaysText);
});

test.describe('at 320 x 568', () => {
  test.use({ viewport: { width: 320, height: 568 } });

  test("the paywall's main button needs no scrolling", async ({ page }) => {
    await openOnboardingStep(page, 'paywall');

    await expect(page.getByRole('button', { name: 'Start free trial' })).toBeInViewport({
      ratio: 1,
    });
  });
});
