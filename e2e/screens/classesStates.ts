import { expect, type Page } from '@playwright/test';

import type { ScreenState } from './screenState';
import { holdUntil } from '../support/classes';
import { expectText, openScenario, pressControl } from '../support/fixtures';

const SLOW_PLAYBACK = { playbackRate: 0.1 };
const FAST_PLAYBACK = { playbackRate: 16 };

function createOpener(
  path: string,
  text: string | RegExp,
  scenario: Parameters<typeof openScenario>[1] = 'history-six-weeks',
  switches = {},
) {
  return async (page: Page) => {
    await openScenario(page, scenario, { path, switches });
    await expectText(page, text);
  };
}

const openClasses = createOpener('/classes', 'First lessons');
const openCheckIn = createOpener('/check-in', 'Get ready');

async function openHold(page: Page) {
  await openCheckIn(page);
  await holdUntil(page, /^[3-9] seconds$/);
}

export const classesStates: ScreenState[] = [
  { name: 'classes', open: openClasses },
  {
    name: 'classes-shorter',
    async open(page) {
      await openScenario(page, 'all-cautions', { path: '/classes' });
      await pressControl(page, 'Arms', 'radio');
      await pressControl(page, '30', 'radio');
      await expectText(page, 'This workout is shorter');
    },
  },
  { name: 'classes-ready-made', open: createOpener('/ready-made', 'The traditional order') },
  {
    name: 'class-overview',
    async open(page) {
      await openClasses(page);
      await pressControl(page, 'See the exercises');
      await expectText(page, 'Gentle whole body class');
    },
  },
  {
    name: 'class-overview-ready-made',
    async open(page) {
      await openClasses(page);
      await pressControl(page, /^Before bed/);
      await expectText(page, 'Wind down quietly');
    },
  },
  {
    name: 'class-stillness',
    async open(page) {
      await openScenario(page, 'subscribed', { path: '/ready-made', switches: FAST_PLAYBACK });
      await pressControl(page, /^Before bed/);
      await pressControl(page, 'Start');
      await expect(page.getByRole('heading', { name: 'Lie still' })).toBeVisible({
        timeout: 90_000,
      });
      await pressControl(page, 'Pause');
    },
  },
  {
    name: 'lesson',
    open: createOpener('/lesson/neutral-spine', /^Lie on your back/, 'subscribed', SLOW_PLAYBACK),
  },
  {
    name: 'lesson-offline',
    open: createOpener('/lesson/breathing', 'Media unavailable offline', 'subscribed', {
      ...SLOW_PLAYBACK,
      networkType: 'none',
    }),
  },
  {
    name: 'lesson-done',
    async open(page) {
      await openScenario(page, 'subscribed', {
        path: '/lesson/breathing',
        switches: FAST_PLAYBACK,
      });
      await expect(page.getByText('Breathing, done')).toBeVisible({ timeout: 60_000 });
    },
  },
  { name: 'check-in-introduction', open: openCheckIn },
  { name: 'check-in', open: openHold },
  {
    name: 'check-in-sound',
    async open(page) {
      await openCheckIn(page);
      await pressControl(page, 'Sound');
      await expectText(page, 'Paused, and nothing was saved');
    },
  },
  {
    name: 'check-in-result-lower',
    async open(page) {
      await openHold(page);
      await pressControl(page, 'Tap anywhere to stop');
      await expectText(page, /^Every day is different/);
    },
  },
  {
    name: 'check-in-result-higher',
    async open(page) {
      await openScenario(page, 'history-six-weeks', {
        path: '/check-in',
        switches: { playbackRate: 4 },
      });
      await holdUntil(page, /^[2-9]\d seconds$/);
      await pressControl(page, 'Tap anywhere to stop');
      await expectText(page, /^Up from/);
    },
  },
  { name: 'check-ins', open: createOpener('/check-ins', 'All results') },
  { name: 'check-ins-empty', open: createOpener('/check-ins', 'No results yet', 'subscribed') },
];
