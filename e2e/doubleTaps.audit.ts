import { expect, test, type Locator, type Page } from '@playwright/test';

import { openScenario, pressControl } from './support/fixtures';

const SECOND_TAP_DELAY_MS = 200;

/** Taps twice at the control's centre, slowly enough for the next screen to appear in between. */
async function doubleTap(page: Page, control: Locator) {
  await control.click({ trial: true });
  const box = await control.boundingBox();
  if (!box) throw new Error('control has no bounding box');
  const [x, y] = [box.x + box.width / 2, box.y + box.height / 2];
  const client = await page.context().newCDPSession(page);
  const startSeconds = Date.now() / 1000;
  // Explicit timestamps, so that a busy machine cannot stretch the time between the taps.
  for (const timestamp of [startSeconds, startSeconds + SECOND_TAP_DELAY_MS / 1000]) {
    for (const type of ['mousePressed', 'mouseReleased'] as const) {
      await client.send('Input.dispatchMouseEvent', {
        type,
        x,
        y,
        timestamp,
        button: 'left',
        clickCount: 1,
      });
    }
    await page.waitForTimeout(SECOND_TAP_DELAY_MS);
  }
}

for (const dayNumber of [2, 26]) {
  test(`case 41: a double tap on challenge day ${dayNumber} only opens its sheet`, async ({
    page,
  }) => {
    await openScenario(page, 'subscribed', { path: '/challenge/core-foundations' });
    await pressControl(page, 'Join');
    await page.goto('/challenge/core-foundations?dayOffset=27');

    await doubleTap(
      page,
      page.getByRole('button', { name: new RegExp(`^Day ${dayNumber}, .*open`) }),
    );

    await expect(
      page.getByRole('button', { name: `Tick day ${dayNumber}`, exact: true }),
    ).toBeVisible();
  });
}

test("case 41: a double tap on the overview's Start only opens the player", async ({ page }) => {
  await openScenario(page, 'subscribed', { path: '/workout', switches: { networkType: 'none' } });

  await doubleTap(page, page.getByRole('button', { name: /^Start/ }).filter({ visible: true }));

  await expect(page.getByRole('button', { name: 'Pause', exact: true })).toBeVisible();
});
