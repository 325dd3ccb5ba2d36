import { expect, type Page } from '@playwright/test';

import type { ScreenState } from './screenState';
import { expectText, openScenario, pressControl } from '../support/fixtures';

const JOINED_PATH = '/challenge/wake-up-your-glutes';

async function openFiveChallenges(page: Page) {
  await openScenario(page, 'history-six-weeks', { path: '/challenges' });
  for (const title of ['Core foundations', 'Stronger core', 'Glute power']) {
    await pressControl(page, `Join ${title}`);
  }
}

/** Presses a button of the joined challenge, and waits for the text that it brings up. */
function createDetailState(name: string, buttonName: string, expectedText: string): ScreenState {
  return {
    name,
    async open(page) {
      await openScenario(page, 'history-six-weeks', { path: JOINED_PATH });
      await pressControl(page, buttonName);
      await expectText(page, expectedText);
    },
  };
}

export const challengesStates: ScreenState[] = [
  {
    name: 'challenges-none-joined',
    open: (page) => openScenario(page, 'subscribed', { path: '/challenges' }),
  },
  {
    name: 'challenges-joined',
    open: (page) => openScenario(page, 'history-six-weeks', { path: '/challenges' }),
  },
  {
    name: 'challenges-sixth-refused',
    async open(page) {
      await openFiveChallenges(page);
      await pressControl(page, 'Join Steady legs');
      await expectText(page, 'You already have 5 challenges');
    },
  },
  {
    name: 'challenges-five-on-home',
    async open(page) {
      await openFiveChallenges(page);
      await pressControl(page, 'Home', 'tab');
      await page.getByRole('button', { name: /^Glute power, 0 of 28/ }).scrollIntoViewIfNeeded();
    },
  },
  {
    name: 'challenges-preview',
    open: (page) => openScenario(page, 'subscribed', { path: '/challenge/core-foundations' }),
  },
  {
    name: 'challenges-detail',
    open: (page) => openScenario(page, 'history-six-weeks', { path: JOINED_PATH }),
  },
  {
    name: 'challenges-caught-up',
    async open(page) {
      await openScenario(page, 'history-six-weeks', { path: '/challenge/stand-taller' });
      await pressControl(page, 'Already done? Tick today');
    },
  },
  createDetailState('challenges-open-day', 'Day 5, open', 'Tick day 5'),
  createDetailState('challenges-ticked-day', 'Day 4, ticked', 'Undo tick'),
  createDetailState('challenges-locked-day', 'Day 12, locked', 'Day 12 opens tomorrow'),
  createDetailState('challenges-leave', 'Leave', 'Leave challenge'),
  {
    name: 'challenges-finished',
    async open(page) {
      await openScenario(page, 'history-ten-years', { path: '/challenges' });
      await page
        .getByRole('button', { name: /, Finished / })
        .first()
        .click();
      await expect(page.getByRole('heading', { name: 'All 28 days, done' })).toBeVisible();
    },
  },
  {
    name: 'challenges-not-found',
    open: (page) => openScenario(page, 'subscribed', { path: '/challenge/no-such-challenge' }),
  },
];
