import { expect, test, type Page } from '@playwright/test';

import { waitUntilSettled } from './support/appearances';
import { expectWhollyInView, openScenario, pressControl } from './support/fixtures';

/** A sheet slides in, and ignores a second tap, before it can be dismissed. */
const SHEET_SETTLE_MS = 1000;

const SMALL_PHONE = { width: 320, height: 568 };

async function openDiscardSheet(page: Page) {
  await openScenario(page, 'subscribed', { path: '/settings/goal' });
  await pressControl(page, 'Better posture', 'radio');
  await pressControl(page, 'Back');
  await expectWhollyInView(page.getByRole('button', { name: 'Keep editing' }));
  await waitUntilSettled(page);
}

for (const size of [
  { width: 1180, height: 820 },
  { width: 1440, height: 900 },
  { width: 844, height: 390 },
  SMALL_PHONE,
]) {
  test(`case 70: Welcome shows its headline, notice and Continue at ${size.width} x ${size.height}`, async ({
    page,
  }) => {
    await page.setViewportSize(size);

    await openScenario(page, 'first-launch');

    await expectWhollyInView(page.getByRole('heading', { name: /^Pilates that starts/ }));
    await expectWhollyInView(page.getByText(/Consult a doctor first/));
    await expectWhollyInView(page.getByRole('button', { name: 'Continue' }));
  });
}

test('empty Progress shows its button on a small phone', async ({ page }) => {
  await page.setViewportSize(SMALL_PHONE);

  await openScenario(page, 'subscribed', { path: '/progress' });

  await expectWhollyInView(page.getByRole('button', { name: /workout/i }));
});

test('case 73: a toast lies between the scrolling content and the tab bar', async ({ page }) => {
  await openScenario(page, 'subscribed', { path: '/challenges' });
  const lastJoinButton = page.getByRole('button', { name: /^Join / }).last();

  await page
    .getByRole('button', { name: /^Join / })
    .first()
    .click();
  await expect(page.getByRole('alert')).toBeVisible();
  await lastJoinButton.evaluate((button) => button.scrollIntoView());

  const toast = (await page.getByRole('alert').boundingBox())!;
  const button = (await lastJoinButton.boundingBox())!;
  const tabBar = (await page.getByRole('tablist').boundingBox())!;
  expect(button.y + button.height).toBeLessThanOrEqual(toast.y + 1);
  expect(toast.y + toast.height).toBeLessThanOrEqual(tabBar.y);
});

test('a sheet can be dragged shut', async ({ page }) => {
  await openDiscardSheet(page);
  await page.waitForTimeout(SHEET_SETTLE_MS);
  const { x, y, width } = (await page.getByRole('dialog').boundingBox())!;

  await page.mouse.move(x + width / 2, y + 10);
  await page.mouse.down();
  await page.mouse.move(x + width / 2, y + 220, { steps: 8 });
  await page.mouse.up();

  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(page.getByRole('radio', { name: 'Better posture' })).toBeChecked();
});

test('a sheet opens again after a tap beside it has closed it', async ({ page }) => {
  await openDiscardSheet(page);
  await page.mouse.click(200, 100);
  await page.getByRole('dialog').waitFor({ state: 'detached' });

  await pressControl(page, 'Back');

  await expect(page.getByRole('dialog', { name: 'Discard your changes?' })).toBeVisible();
});
