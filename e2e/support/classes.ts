import { expect, type Page } from '@playwright/test';

import { pressControl } from './fixtures';

/** From a check-in's introduction, holds until the counter's label matches `secondsPattern`. */
export async function holdUntil(page: Page, secondsPattern: RegExp) {
  await pressControl(page, 'Start now');
  await expect(page.getByRole('timer', { name: secondsPattern })).toBeVisible({ timeout: 40_000 });
}
