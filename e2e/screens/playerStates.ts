import { expect, type Page } from '@playwright/test';

import type { ScreenState } from './screenState';
import type { Switches } from '../../dev/switches';
import { openScenario, pressControl, setSwitch } from '../support/fixtures';
import { startWorkout, waitForPlayback } from '../support/player';

const LANDSCAPE = { width: 844, height: 390 };
/** Keeps the player in one segment for as long as a capture takes. */
const SLOW_PLAYBACK = { playbackRate: 0.1 };
/** Leads to a two-sided exercise with a long name. */
const SKIP_COUNT = 5;
const MEDIA_FILE_URL = /\/media\/.+\.(wav|mp4)$/;

async function openRest(page: Page, switches?: Partial<Switches>) {
  await startWorkout(page, { ...SLOW_PLAYBACK, ...switches });
  await page.getByRole('button', { name: 'Skip' }).click({ clickCount: SKIP_COUNT });
}

async function openWork(page: Page, switches?: Partial<Switches>) {
  await openRest(page, switches);
  await pressControl(page, 'Start now');
}

function createLandscapeOpener(open: (page: Page) => Promise<void>) {
  return async (page: Page) => {
    await page.setViewportSize(LANDSCAPE);
    await open(page);
  };
}

async function openDownloads(page: Page) {
  await openScenario(page, 'subscribed', {
    path: '/settings/media',
    switches: { networkType: 'wifi' },
  });
  await expect(page.getByRole('button', { name: 'Remove downloads' })).toBeVisible();
}

export const playerStates: ScreenState[] = [
  { name: 'player-rest', open: openRest },
  { name: 'player-work', open: openWork },
  { name: 'player-rest-landscape', open: createLandscapeOpener(openRest) },
  { name: 'player-work-landscape', open: createLandscapeOpener(openWork) },
  { name: 'player-rest-offline', open: (page) => openRest(page, { networkType: 'none' }) },
  {
    name: 'player-paused-offline',
    async open(page) {
      await openWork(page, { networkType: 'none' });
      await pressControl(page, 'Pause');
      await expect(page.getByRole('button', { name: 'How to do it' })).toBeVisible();
    },
  },
  {
    name: 'player-downloading',
    async open(page) {
      await page.route(MEDIA_FILE_URL, () => undefined);
      await startWorkout(page);
      await expect(page.getByRole('button', { name: 'Start anyway' })).toBeVisible();
    },
  },
  {
    name: 'player-disk-full',
    async open(page) {
      await page.route(MEDIA_FILE_URL, () => undefined);
      await startWorkout(page);
      await setSwitch(page, /storage/i, 'diskFull');
      await pressControl(page, 'Start anyway');
      await expect(page.getByText('Your phone is out of space')).toBeVisible();
    },
  },
  {
    name: 'player-leave-sheet',
    async open(page) {
      await startWorkout(page, { networkType: 'none' });
      await waitForPlayback(page);
      await pressControl(page, 'Close');
    },
  },
  {
    name: 'player-closing',
    async open(page) {
      await startWorkout(page, { ...SLOW_PLAYBACK, networkType: 'none' });
      const skipButton = page.getByRole('button', { name: 'Skip' });
      while (await skipButton.isEnabled()) await skipButton.click();
    },
  },
  { name: 'player-downloads', open: openDownloads },
  {
    name: 'player-downloads-empty',
    open: (page) => openScenario(page, 'subscribed', { path: '/settings/media' }),
  },
  {
    name: 'player-downloads-remove-sheet',
    async open(page) {
      await openDownloads(page);
      await pressControl(page, 'Remove downloads');
    },
  },
];
