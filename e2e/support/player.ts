import { expect, type Page } from '@playwright/test';

import { openScenario, pressControl } from './fixtures';
import type { Switches } from '../../dev/switches';

/** Opens the `subscribed` scenario and starts today's workout. */
export async function startWorkout(page: Page, switches?: Partial<Switches>) {
  await openScenario(page, 'subscribed', { switches });
  await pressControl(page, /^Start/);
  await expect(page.getByRole('heading', { name: 'Get ready' })).toBeVisible();
}

/** Waits until the countdown has moved, which only a playing track makes it do. */
export async function waitForPlayback(page: Page) {
  await expect(page.getByRole('timer', { name: /^1?\d seconds left$/ })).toBeVisible({
    timeout: 30_000,
  });
}
