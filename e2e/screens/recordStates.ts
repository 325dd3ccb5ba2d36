import { expect, type Page } from '@playwright/test';

import type { ScreenState } from './screenState';
import { openScenario, pressControl } from '../support/fixtures';

/** Truncates the first stored value whose key contains `keyPart`, and loads `path` again. */
async function openDamaged(page: Page, keyPart: string, path = '/') {
  await openScenario(page, 'history-six-weeks');
  await page.evaluate((part) => {
    const [key = ''] = Object.keys(localStorage)
      .filter((other) => other.startsWith('records') && other.includes(part))
      .sort();
    localStorage.setItem(key || `records\\${part}`, '{"version":2,"da');
  }, keyPart);
  await page.goto(path);
}

async function rateWorkout(page: Page) {
  await openScenario(page, 'rating-pending');
  await pressControl(page, 'Too hard');
}

export const recordStates: ScreenState[] = [
  {
    name: 'rating-change',
    async open(page) {
      await rateWorkout(page);
      await pressControl(page, 'Change my answer');
      await expect(page.getByRole('button', { name: 'Keep my answer' })).toBeVisible();
    },
  },
  {
    name: 'rating-next-day',
    async open(page) {
      await rateWorkout(page);
      await page.goto('/?dayOffset=1');
      await page.getByRole('button', { name: /^Change my answer, / }).scrollIntoViewIfNeeded();
    },
  },
  {
    name: 'records-unreadable',
    async open(page) {
      await openDamaged(page, 'preferences');
      await expect(page.getByText("Some saved data couldn't be read")).toBeVisible();
    },
  },
  {
    name: 'records-check-cautions',
    async open(page) {
      await openDamaged(page, 'preferences');
      await pressControl(page, 'OK');
      await pressControl(page, 'Start');
      await expect(page.getByText('One check before you start')).toBeVisible();
    },
  },
  {
    name: 'records-export-damaged',
    async open(page) {
      await openDamaged(page, 'week/', '/settings/backup');
      await pressControl(page, 'Export a backup');
      await expect(page.getByRole('button', { name: 'Export the rest' })).toBeVisible();
    },
  },
  {
    name: 'progress-unfinished-day',
    async open(page) {
      await openScenario(page, 'workout-in-progress', { path: '/progress' });
      await page.getByRole('button', { name: /unfinished workout$/ }).scrollIntoViewIfNeeded();
    },
  },
];
