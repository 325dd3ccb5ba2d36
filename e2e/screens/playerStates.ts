import { expect, type Page } from '@playwright/test';

import type { ScreenState } from './screenState';
import type { Switches } from '../../dev/switches';
import { expireSignIn } from '../support/apiFaults';
import { openScenario, pressControl, setSwitch } from '../support/fixtures';
import { startWorkout, waitForPlayback } from '../support/player';

const LANDSCAPE = { width: 844, height: 390 };
const SMALL_LANDSCAPE = { width: 667, height: 375 };
/** Keeps the player in one segment for as long as a capture takes. */
const SLOW_PLAYBACK = { playbackRate: 0.1 };
const TWO_SIDED_REPETITIONS = /reps each side$/;
const HOLD = /\d sec/;
const MEDIA_FILE_URL = /\/media\/.+\.(mp3|mp4|m4a)$/;

/** Skips to the rest before the first exercise whose amount matches `amountPattern`. */
async function openRest(page: Page, amountPattern: RegExp, switches?: Partial<Switches>) {
  await startWorkout(page, { ...SLOW_PLAYBACK, ...switches });
  const amount = page.getByText(amountPattern).filter({ visible: true });
  do await pressControl(page, 'Skip');
  while (!(await amount.isVisible()));
  if (!switches?.networkType)
    await expect(page.getByRole('img', { name: /^Video of/ })).toBeVisible();
}

async function openWork(page: Page, amountPattern: RegExp, switches?: Partial<Switches>) {
  await openRest(page, amountPattern, switches);
  await pressControl(page, 'Start now');
}

/** Only a caption ends with a full stop. */
async function waitForCaption(page: Page) {
  await expect(
    page
      .getByText(/[a-z]\.$/)
      .filter({ visible: true })
      .last(),
  ).toBeVisible({ timeout: 60_000 });
}

function createOpener(open: typeof openWork, amountPattern: RegExp, viewport?: typeof LANDSCAPE) {
  return async (page: Page) => {
    if (viewport) await page.setViewportSize(viewport);
    await open(page, amountPattern);
    await waitForCaption(page);
  };
}

/** Runs in the page. */
function isLastExercise() {
  const bar = document.querySelector('[aria-label="Exercises finished"]');
  return Number(bar.ariaValueNow) === Number(bar.ariaValueMax) - 1;
}

async function openHangingDownload(page: Page) {
  await page.route(MEDIA_FILE_URL, () => undefined);
  await startWorkout(page, SLOW_PLAYBACK);
}

async function openDownloads(page: Page) {
  await openScenario(page, 'subscribed', {
    path: '/settings/media',
    switches: { networkType: 'wifi' },
  });
  await expect(page.getByRole('button', { name: 'Remove downloads' })).toBeVisible();
}

export const playerStates: ScreenState[] = [
  { name: 'player-rest', open: createOpener(openRest, TWO_SIDED_REPETITIONS) },
  { name: 'player-work', open: createOpener(openWork, TWO_SIDED_REPETITIONS) },
  { name: 'player-work-hold', open: createOpener(openWork, HOLD) },
  { name: 'player-rest-landscape', open: createOpener(openRest, TWO_SIDED_REPETITIONS, LANDSCAPE) },
  { name: 'player-work-landscape', open: createOpener(openWork, TWO_SIDED_REPETITIONS, LANDSCAPE) },
  { name: 'player-hold-landscape', open: createOpener(openWork, HOLD, SMALL_LANDSCAPE) },
  { name: 'player-rest-offline', open: (page) => openRest(page, HOLD, { networkType: 'none' }) },
  {
    name: 'player-rest-offline-landscape',
    async open(page) {
      await page.setViewportSize(SMALL_LANDSCAPE);
      await openRest(page, HOLD, { networkType: 'none' });
    },
  },
  {
    name: 'player-paused-offline',
    async open(page) {
      await openWork(page, TWO_SIDED_REPETITIONS, { networkType: 'none' });
      await pressControl(page, 'Pause');
      await expect(page.getByRole('button', { name: 'How to do it' })).toBeVisible();
    },
  },
  {
    name: 'player-signed-out',
    async open(page) {
      await openScenario(page, 'subscribed', { switches: SLOW_PLAYBACK });
      await expireSignIn(page);
      await pressControl(page, /^Start/);
      await expect(page.getByText('Sign in to download this exercise')).toBeVisible();
    },
  },
  {
    name: 'player-late-voice',
    async open(page) {
      await openHangingDownload(page);
      await expect(page.getByText('Names and instructions are on their way')).toBeVisible();
    },
  },
  {
    name: 'player-disk-full',
    async open(page) {
      await openScenario(page, 'subscribed', { switches: { networkType: 'none' } });
      await setSwitch(page, /storage/i, 'diskFull');
      await pressControl(page, /^Start/);
      await expect(page.getByText('Your phone is out of space')).toBeVisible();
    },
  },
  {
    name: 'player-sound-sheet',
    async open(page) {
      await openWork(page, TWO_SIDED_REPETITIONS);
      await pressControl(page, 'Sound');
      await expect(page.getByRole('button', { name: 'Carry on' })).toBeVisible();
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
      await startWorkout(page, { playbackRate: 16, networkType: 'none' });
      await page.waitForFunction(isLastExercise, undefined, { timeout: 120_000 });
      await pressControl(page, 'Pause');
      await setSwitch(page, /playback speed/i, '1');
      await pressControl(page, 'Skip');
      await pressControl(page, 'Pause');
      await expect(page.getByRole('heading', { name: 'Well done' })).toBeVisible();
    },
  },
  {
    name: 'player-skipped-moves',
    async open(page) {
      await startWorkout(page, { networkType: 'none' });
      const skipButton = page.getByRole('button', { name: 'Skip' });
      while (await skipButton.isVisible()) await skipButton.click();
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
