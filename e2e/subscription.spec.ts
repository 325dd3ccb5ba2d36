import { expect, test } from '@playwright/test';

import { openScenario, pressControl } from './support/fixtures';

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
