import { expect, test } from '@playwright/test';

import { holdUntil } from './support/classes';
import { openScenario, pressControl } from './support/fixtures';

test('a class is chosen, played, rated and counted, and the plan workout is still due', async ({
  page,
}) => {
  await openScenario(page, 'subscribed', { switches: { playbackRate: 16 } });
  await pressControl(page, /^Classes/);
  await pressControl(page, '5', 'radio');
  await pressControl(page, 'Stretch', 'radio');

  await pressControl(page, 'Start 5-minute class');
  await expect(page.getByRole('button', { name: /^Just right/ })).toBeVisible({ timeout: 90_000 });
  await pressControl(page, /^Just right/);

  await expect(page.getByRole('heading', { name: '1 active day' })).toBeVisible();
  await expect(page.getByRole('button', { name: /^Start/ })).toBeVisible();
});

test('a check-in stops at a tap on the video, and shows on Progress', async ({ page }) => {
  await openScenario(page, 'subscribed');
  await pressControl(page, /^Your first check-in/);
  await holdUntil(page, /^[3-9] seconds$/);

  await page.getByRole('img', { name: /of Bridge hold$/ }).click();
  const result = await page.getByRole('heading', { name: /^\d+ seconds$/ }).innerText();
  await pressControl(page, 'Done');
  await pressControl(page, /^Progress/, 'tab');

  await expect(
    page.getByRole('button', { name: `Your check-in hold, Bridge hold, ${result}` }),
  ).toBeVisible();
});
