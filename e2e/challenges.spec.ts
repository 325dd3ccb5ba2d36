import { expect, test, type Page } from '@playwright/test';

import { expectText, openScenario, pressControl } from './support/fixtures';

function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true });
}

test('acceptance check 6: two challenges show 1/28, also on Home', async ({ page }) => {
  const titles = ['Core foundations', 'Easy arms'];
  await openScenario(page, 'subscribed', { path: '/challenges' });

  for (const title of titles) {
    await pressControl(page, `Join ${title}`);
    await pressControl(page, `${title}, 0 of 28 days, Day 1 is ready`);
    await pressControl(page, 'Day 1, today');
    await pressControl(page, 'Tick day 1');
    await pressControl(page, 'Back');
    await expect(getButton(page, new RegExp(`^${title}, 1 of 28`))).toContainText('1/28');
  }

  await pressControl(page, 'Home', 'tab');
  await expect(getButton(page, 'Start')).toBeVisible();
  for (const title of titles) {
    await expect(getButton(page, new RegExp(`^${title}, 1 of 28`))).toContainText('1/28');
  }
});

test('acceptance check 7: a sixth challenge is refused with a message', async ({ page }) => {
  await openScenario(page, 'history-six-weeks', { path: '/challenges' });
  for (const title of ['Core foundations', 'Stronger core', 'Glute power']) {
    await pressControl(page, `Join ${title}`);
  }

  await pressControl(page, 'Join Steady legs');

  await expectText(page, 'You already have 5 challenges');
  await expect(page.getByText('5 active, up to 5')).toBeVisible();
});

test('acceptance check 8: day 2 is locked on the first day', async ({ page }) => {
  await openScenario(page, 'subscribed', { path: '/challenge/core-foundations' });
  await pressControl(page, 'Join');

  await pressControl(page, 'Day 2, locked');

  await expect(page.getByText('Day 2 opens tomorrow')).toBeVisible();
  await expect(page.getByText('0/28').filter({ visible: true })).toBeVisible();
});

test('case 20: a double tap on Join enrolls once and starts nothing', async ({ page }) => {
  await openScenario(page, 'subscribed', { path: '/challenge/core-foundations' });

  await getButton(page, 'Join').dblclick();

  await expect(getButton(page, 'Day 1, today')).toBeVisible();
  await expect(page.getByText('0/28').filter({ visible: true })).toBeVisible();
});

test.describe('in Santiago', () => {
  test.use({ timezoneId: 'America/Santiago' });

  test('day 2 unlocks while the screen is open, on a day without a midnight', async ({ page }) => {
    await page.clock.install({ time: new Date('2027-09-04T23:30-04:00') });
    await openScenario(page, 'subscribed', { path: '/challenge/core-foundations' });
    await pressControl(page, 'Join');
    await expect(getButton(page, 'Day 2, locked')).toBeVisible();

    await page.clock.fastForward('31:00');

    await expect(getButton(page, 'Day 2, today')).toBeVisible();
    await pressControl(page, 'Day 1, open');
    await expectText(page, /tick it for Saturday 4 September/);
  });
});
