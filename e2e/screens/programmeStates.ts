import { expect, type Page } from '@playwright/test';

import type { ScreenState } from './screenState';
import type { ScenarioName } from '../../dev/scenarios/scenarios';
import { expectText, openScenario, pressControl } from '../support/fixtures';
import { openOnboardingStep } from '../support/onboarding';

function openProgramme(page: Page, scenario: ScenarioName) {
  return openScenario(page, scenario, { path: '/programme' });
}

async function openRecap(page: Page, scenario: ScenarioName) {
  await openScenario(page, scenario);
  await expectText(page, 'Start your next programme');
}

export const programmeStates: ScreenState[] = [
  { name: 'programme-first-day', open: (page) => openProgramme(page, 'subscribed') },
  {
    name: 'programme-six-weeks',
    open: (page) => openProgramme(page, 'history-six-weeks'),
  },
  { name: 'programme-one-area', open: (page) => openProgramme(page, 'all-cautions') },
  {
    name: 'programme-level-cautions',
    async open(page) {
      await openOnboardingStep(page, 'level');
      await pressControl(page, 'New to Pilates', 'radio');
      await pressControl(page, 'Wrists', 'checkbox');
      await pressControl(page, 'Knees', 'checkbox');
    },
  },
  {
    name: 'programme-preview-other-area',
    async open(page) {
      await openOnboardingStep(page, 'preview');
      for (let pageCount = 0; pageCount < 6; pageCount++) await pressControl(page, 'Back');
      await pressControl(page, 'Glutes', 'checkbox');
      await page.goto('/onboarding/preview');
      await expect(page.getByRole('button', { name: 'Add glutes' })).toBeVisible();
    },
  },
  {
    name: 'programme-goal-date-passed',
    open: (page) => openProgramme(page, 'goal-date-passed'),
  },
  { name: 'programme-recap', open: (page) => openRecap(page, 'programme-finished') },
  {
    name: 'programme-recap-target-not-reached',
    open: (page) => openRecap(page, 'target-not-reached'),
  },
  {
    name: 'programme-recap-lapsed',
    async open(page) {
      await openScenario(page, 'programme-finished', {
        path: '/recap',
        switches: { entitlement: 'lapsed' },
      });
      await expectText(page, 'Subscribe to carry on');
    },
  },
  {
    name: 'programme-target-kept-up',
    async open(page) {
      await openRecap(page, 'programme-finished');
      await pressControl(page, 'Start your next programme');
      await pressControl(page, /^Your programme: /);
      await page.getByRole('button', { name: 'Add an area' }).scrollIntoViewIfNeeded();
    },
  },
];
