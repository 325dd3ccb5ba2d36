import { expect, type Page } from '@playwright/test';

import type { ScreenState } from './screenState';
import { expectText, openScenario, pressControl, setSwitch } from '../support/fixtures';

async function openRating(page: Page) {
  await openScenario(page, 'rating-pending');
  await expect(page.getByRole('heading', { name: 'How did that feel?' })).toBeVisible();
}

async function openCompletion(page: Page, answer: string) {
  await openRating(page);
  await pressControl(page, answer);
  await expect(page.getByRole('heading', { name: /, done$/ })).toBeVisible();
}

async function openDaysLater(page: Page, step: string, repeatCount: number) {
  await openScenario(page, 'history-six-weeks');
  for (let index = 0; index < repeatCount; index++) await setSwitch(page, /^Add days/, step);
}

export const homeStates: ScreenState[] = [
  { name: 'home-first-day', open: (page) => openScenario(page, 'subscribed') },
  { name: 'home-workout-day', open: (page) => openScenario(page, 'history-six-weeks') },
  { name: 'home-rest-day', open: (page) => openDaysLater(page, '1', 1) },
  { name: 'home-in-progress', open: (page) => openScenario(page, 'workout-in-progress') },
  {
    name: 'home-light-day',
    async open(page) {
      await openScenario(page, 'subscribed');
      await page.goto('/?dayOffset=21');
      await pressControl(page, 'Restart gently');
      await page.getByText('Light day').scrollIntoViewIfNeeded();
    },
  },
  {
    name: 'home-offers',
    async open(page) {
      await openScenario(page, 'subscribed');
      await page.getByRole('button', { name: 'Browse exercises' }).scrollIntoViewIfNeeded();
    },
  },
  { name: 'home-goal-date-passed', open: (page) => openScenario(page, 'goal-date-passed') },
  {
    name: 'home-programme-finished',
    async open(page) {
      await openScenario(page, 'programme-finished');
      await pressControl(page, 'Not just yet');
      await expectText(page, 'You finished your programme');
    },
  },
  {
    name: 'home-challenge-finished',
    async open(page) {
      await openScenario(page, 'history-six-weeks', { path: '/challenge/wake-up-your-glutes' });
      for (const step of ['15', '1', '1']) await setSwitch(page, /^Add days/, step);
      for (let dayCount = 9; dayCount < 28; dayCount++) await pressControl(page, /^Already done\?/);
      await pressControl(page, 'Back');
      await expect(page.getByRole('button', { name: /^You finished/ })).toBeVisible();
    },
  },
  { name: 'home-rate', open: openRating },
  { name: 'home-completion', open: (page) => openCompletion(page, 'Too easy') },
  { name: 'home-done', open: (page) => openCompletion(page, 'Skip') },
  {
    name: 'home-save-failed',
    async open(page) {
      await openRating(page);
      await setSwitch(page, 'Storage fault', 'diskFull');
      await pressControl(page, 'Just right');
      await expect(page.getByText("Couldn't save")).toBeVisible();
    },
  },
  {
    name: 'not-found',
    open: (page) => openScenario(page, 'subscribed', { path: '/no-such-page' }),
  },
];
