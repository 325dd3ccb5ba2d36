import type { Page } from '@playwright/test';

import type { ScreenState } from './screenState';
import { expectText, pressControl } from '../support/fixtures';
import { openOnboardingStep } from '../support/onboarding';

async function fillField(page: Page, name: string, text: string) {
  await page.getByRole('textbox', { name, exact: true }).fill(text);
}

const OPENERS: Record<string, ScreenState['open']> = {
  welcome: (page) => openOnboardingStep(page, 'welcome'),
  async goal(page) {
    await openOnboardingStep(page, 'goal');
    await pressControl(page, 'A flatter belly', 'radio');
  },
  async areas(page) {
    await openOnboardingStep(page, 'areas');
    await pressControl(page, 'Glutes', 'checkbox');
    await pressControl(page, 'Thighs', 'checkbox');
  },
  async 'areas-error'(page) {
    await openOnboardingStep(page, 'areas');
    await pressControl(page, 'Next');
    await expectText(page, 'Choose at least one area');
  },
  level: (page) => openOnboardingStep(page, 'level'),
  frequency: (page) => openOnboardingStep(page, 'frequency'),
  length: (page) => openOnboardingStep(page, 'length'),
  async 'measurements-error'(page) {
    await openOnboardingStep(page, 'measurements');
    await fillField(page, 'Height', '168');
    await fillField(page, 'Weight', '640');
    await pressControl(page, 'Next');
    await expectText(page, 'Enter a weight from 30 to 250 kg');
  },
  async 'measurements-imperial'(page) {
    await openOnboardingStep(page, 'measurements');
    await fillField(page, 'Height', '181.5');
    await fillField(page, 'Weight', '62,5');
    await pressControl(page, 'Imperial', 'radio');
  },
  reminder: (page) => openOnboardingStep(page, 'reminder'),
  preview: (page) => openOnboardingStep(page, 'preview'),
};

export const onboardingStates: ScreenState[] = Object.entries(OPENERS).map(([name, open]) => ({
  name: `onboarding-${name}`,
  open,
}));
