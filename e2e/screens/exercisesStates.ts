import { expect, type Page } from '@playwright/test';

import type { ScreenState } from './screenState';
import type { ScenarioName } from '../../dev/scenarios/scenarios';
import { openScenario, pressControl, pressLocator, setSwitch } from '../support/fixtures';
import { openOnboardingStep } from '../support/onboarding';

function openPath(scenario: ScenarioName, path: string) {
  return (page: Page) => openScenario(page, scenario, { path });
}

async function scrollToText(page: Page, text: string | RegExp) {
  await page.getByText(text).filter({ visible: true }).first().scrollIntoViewIfNeeded();
}

async function openOverview(page: Page, scenario: ScenarioName, query: string) {
  await openScenario(page, scenario);
  await page.goto(`/workout?${query}`);
  await expect(page.getByText(/^Day \d+ of 28$/)).toBeVisible({ timeout: 60_000 });
}

async function openRestDayOverview(page: Page) {
  await openScenario(page, 'subscribed', { path: '/workout' });
  await setSwitch(page, /^Add days/, '1');
}

async function openFirstMainExercise(page: Page) {
  await pressLocator(page.getByRole('button', { name: /, .*(reps|sec)/ }).nth(1));
  await scrollToText(page, 'Swap exercise');
}

async function openSwapSheet(page: Page) {
  await openFirstMainExercise(page);
  await pressControl(page, 'Swap exercise');
  await expect(page.getByRole('dialog')).toBeVisible();
}

const OPENERS: Record<string, ScreenState['open']> = {
  overview: openPath('subscribed', '/workout'),
  'overview-new-move': openPath('history-six-weeks', '/workout'),
  'overview-started': openPath('workout-in-progress', '/workout'),
  'overview-shorter': openPath('all-cautions', '/workout'),
  'overview-rest-day': openRestDayOverview,
  'overview-locked-day': (page) =>
    openOverview(page, 'history-six-weeks', 'challengeId=wake-up-your-glutes&day=20'),
  async quick(page) {
    await openScenario(page, 'subscribed');
    await pressControl(page, /^Short on time\?/);
    await scrollToText(page, 'Start short workout');
  },
  async detail(page) {
    await openScenario(page, 'subscribed', { path: '/workout' });
    await openFirstMainExercise(page);
  },
  'detail-excluded': openPath('all-cautions', '/exercise/side-lying-triceps-press'),
  async 'detail-hide'(page) {
    await openScenario(page, 'subscribed', { path: '/exercise/clam' });
    await pressControl(page, 'Hide from my workouts');
  },
  async swap(page) {
    await openScenario(page, 'subscribed', { path: '/workout' });
    await openSwapSheet(page);
  },
  async 'swap-later'(page) {
    await openRestDayOverview(page);
    await openSwapSheet(page);
  },
  async 'swap-none'(page) {
    await openScenario(page, 'all-cautions', { path: '/workout' });
    await openSwapSheet(page);
  },
  library: openPath('subscribed', '/exercises'),
  'library-marks': openPath('all-cautions', '/exercises'),
  async 'library-empty'(page) {
    await openScenario(page, 'subscribed', { path: '/exercises' });
    await page.getByRole('textbox', { name: 'Search exercises' }).fill('burpee');
    await scrollToText(page, 'No exercise by that name');
  },
  cautions: openPath('subscribed', '/settings/cautions'),
  async 'cautions-all'(page) {
    await openScenario(page, 'all-cautions', { path: '/settings/cautions' });
    await scrollToText(page, /^Changes are saved/);
  },
  hidden: openPath('all-cautions', '/settings/hidden-exercises'),
  'hidden-empty': openPath('subscribed', '/settings/hidden-exercises'),
  async 'detail-progression'(page) {
    await openScenario(page, 'history-six-weeks', { path: '/exercise/marching-bridge' });
    await scrollToText(page, 'Hide from my workouts');
  },
  async 'step-back'(page) {
    await openScenario(page, 'history-six-weeks', { path: '/exercise/marching-bridge' });
    await pressControl(page, 'Too hard? Take a step back');
    await expect(page.getByRole('dialog')).toBeVisible();
  },
  async 'goal-untrained'(page) {
    await openOnboardingStep(page, 'areas');
    await pressControl(page, 'Arms', 'checkbox');
    await expect(page.getByText("This plan won't train your goal")).toBeInViewport();
  },
  async 'welcome-back'(page) {
    await openScenario(page, 'subscribed');
    await setSwitch(page, /^Add days/, '15');
    await scrollToText(page, 'Carry on as before');
  },
};

export const exercisesStates: ScreenState[] = Object.entries(OPENERS).map(([name, open]) => ({
  name: `exercises-${name}`,
  open,
}));
