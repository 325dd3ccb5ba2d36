import { expect, test } from '@playwright/test';

import { openScenario, pressControl } from './support/fixtures';

test.use({ timezoneId: 'Europe/London' });

test('acceptance check 9: a workout on Tuesday ticks Tuesday and adds one active day', async ({
  page,
}) => {
  await page.clock.install({ time: new Date('2027-01-12T09:00Z') });
  await openScenario(page, 'history-six-weeks', {
    path: '/progress',
    switches: { playbackRate: 16 },
  });
  await expect(page.getByRole('img', { name: 'Tuesday, planned' })).toBeVisible();
  await expect(page.getByText('23 active days').filter({ visible: true }).first()).toBeVisible();

  await pressControl(page, 'Home', 'tab');
  await pressControl(page, /^Start/);
  await page.getByRole('button', { name: /^Just right/ }).click({ timeout: 150_000 });
  await pressControl(page, 'Progress', 'tab');

  await expect(page.getByRole('img', { name: 'Tuesday, active' })).toBeVisible();
  await expect(page.getByText('24 active days').filter({ visible: true }).last()).toBeVisible();
});
