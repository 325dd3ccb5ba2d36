import { expect, test, type Page } from '@playwright/test';

import { openScenario, pressControl } from './support/fixtures';
import { completeOnboarding } from './support/onboarding';

/** Returns the amount of each exercise in the next workout's overview, by exercise name. */
async function readOverviewAmounts(page: Page, openButtonName: string | RegExp) {
  await pressControl(page, openButtonName);
  const rows = page.getByRole('button', { name: /\d+ (reps|sec)/ });
  await expect(rows.first()).toBeVisible();
  const labels = await rows.evaluateAll((elements) => elements.map((row) => row.ariaLabel ?? ''));
  await pressControl(page, 'Back');
  return new Map(
    labels.map((label) => [label.split(',')[0], Number(/(\d+) (reps|sec)/.exec(label)[1])]),
  );
}

test('a new user goes from Welcome through a whole coached workout to a changed next one', async ({
  page,
}) => {
  await completeOnboarding(page, { playbackRate: 16 });
  const amountsBefore = await readOverviewAmounts(page, 'See the exercises');

  await pressControl(page, 'Start');
  await expect(page.getByRole('img', { name: /^Video of/ })).toBeVisible({ timeout: 60_000 });
  await expect(page.getByText('Workout complete')).toBeVisible({ timeout: 120_000 });
  await pressControl(page, 'Too easy');
  await expect(page.getByRole('heading', { name: /, done$/ })).toBeVisible();

  const amountsAfter = await readOverviewAmounts(page, /^Next · /);
  const sharedNames = [...amountsAfter.keys()].filter((name) => amountsBefore.has(name));
  expect(sharedNames.length).toBeGreaterThan(0);
  expect(sharedNames.map((name) => amountsAfter.get(name))).toEqual(
    sharedNames.map((name) => Math.ceil((amountsBefore.get(name) * 115) / 100)),
  );
});

test.describe('in London', () => {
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
    await pressControl(page, /^Short on time/);
    await pressControl(page, 'Start short workout');
    await page.getByRole('button', { name: /^Just right/ }).click({ timeout: 150_000 });
    await pressControl(page, 'Progress', 'tab');

    await expect(page.getByRole('img', { name: 'Tuesday, active' })).toBeVisible();
    await expect(page.getByText('24 active days').filter({ visible: true }).first()).toBeVisible();
  });
});
