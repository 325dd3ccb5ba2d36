import { expect } from '@playwright/test';

import type { ScreenState } from './screenState';
import { openScenario, pressControl } from '../support/fixtures';
import { openOnboardingStep } from '../support/onboarding';

const path = '/programme';

export const programmeStates: ScreenState[] = [
  { name: 'programme-first-day', open: (page) => openScenario(page, 'subscribed', { path }) },
  {
    name: 'programme-six-weeks',
    open: (page) => openScenario(page, 'history-six-weeks', { path }),
  },
  { name: 'programme-one-area', open: (page) => openScenario(page, 'all-cautions', { path }) },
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
  { name: 'programme-recap', open: (page) => openScenario(page, 'programme-finished') },
];
