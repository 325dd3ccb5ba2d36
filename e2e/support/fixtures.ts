import { setTimeout } from 'node:timers/promises';

import { expect, type Locator, type Page } from '@playwright/test';

import { API_PORT } from './addresses';
import type { ScenarioName } from '../../dev/scenarios/scenarios';
import type { Switches } from '../../dev/switches';

interface OpenOptions {
  path?: string;
  switches?: Partial<Switches>;
}

/**
 * Opens the preview on a scenario. Every scenario with a plan is signed in. The network is
 * reported as cellular, so that only the tests that ask for Wi-Fi spend time on pre-fetching.
 */
export async function openScenario(
  page: Page,
  scenario: ScenarioName,
  { path = '/', switches }: OpenOptions = {},
) {
  const parameters = Object.entries({
    scenario,
    apiPort: API_PORT,
    networkType: 'cellular',
    ...switches,
  });
  const query = new URLSearchParams(parameters.map(([name, value]) => [name, String(value)]));
  await page.goto(`${path}?${query}`);
  await expect(page.getByRole('heading').first()).toBeVisible({ timeout: 60_000 });
}

const DOUBLE_TAP_MS = 400;
let lastPressTimeMs = 0;

/** Waits as a user would, since the app can ignore a press that follows another at once. */
export async function pressLocator(locator: Locator) {
  await setTimeout(Math.max(0, lastPressTimeMs + DOUBLE_TAP_MS - Date.now()));
  await locator.click();
  lastPressTimeMs = Date.now();
}

export function pressControl(
  page: Page,
  name: string | RegExp,
  role: Parameters<Page['getByRole']>[0] = 'button',
) {
  return pressLocator(page.getByRole(role, { name, exact: true }));
}

export async function expectText(page: Page, text: string | RegExp) {
  await expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible();
}

export function expectWhollyInView(locator: Locator) {
  return expect(locator).toBeInViewport({ ratio: 0.99 });
}

/** Sets a switch in the dev panel while the app runs. */
export async function setSwitch(page: Page, groupName: string | RegExp, option: string) {
  await pressControl(page, 'Open dev panel');
  const group = page.getByRole('radiogroup', { name: groupName });
  await pressLocator(group.getByRole('radio', { name: option, exact: true }));
  await pressControl(page, 'Done');
}

/** Returns the code in the latest mail that the server's SMTP receiver got for `email`. */
export async function readMailedCode(page: Page, email: string): Promise<string> {
  const response = await page.request.get(`http://localhost:${API_PORT}/dev/latest-mail`, {
    params: { to: email },
  });
  const { code } = await response.json();
  return code;
}
