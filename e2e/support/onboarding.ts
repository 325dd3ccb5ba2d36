import { randomUUID } from 'node:crypto';

import { expect, type Page } from '@playwright/test';

import { openScenario, pressControl, readMailedCode } from './fixtures';
import type { Switches } from '../../dev/switches';
import { ONBOARDING_STEPS, type OnboardingStep } from '../../src/types/profile';

/** A new address, so that the server's resend limit never applies. */
export function createEmail() {
  return `ana-${randomUUID().slice(0, 8)}@example.com`;
}

async function answerQuestion(page: Page, role: 'radio' | 'checkbox', ...names: string[]) {
  for (const name of names) await pressControl(page, name, role);
  await pressControl(page, 'Next');
}

const STEP_ACTIONS: Partial<Record<OnboardingStep, (page: Page) => Promise<void>>> = {
  async welcome(page) {
    await pressControl(page, 'I understand', 'checkbox');
    await pressControl(page, 'Continue');
  },
  goal: (page) => answerQuestion(page, 'radio', 'Toned glutes'),
  areas: (page) => answerQuestion(page, 'checkbox', 'Glutes', 'Thighs'),
  level: (page) => answerQuestion(page, 'radio', 'Returning to exercise'),
  frequency: (page) => answerQuestion(page, 'radio', '3 days a week'),
  length: (page) => answerQuestion(page, 'radio', '10 minutes'),
  measurements: (page) => pressControl(page, 'Skip this step'),
  reminder: (page) => pressControl(page, 'Next'),
  preview: (page) => pressControl(page, 'Continue'),
  paywall: (page) => pressControl(page, 'Start free trial'),
};

/** Opens a fresh install, and completes every page before `targetStep`. */
export async function openOnboardingStep(
  page: Page,
  targetStep: OnboardingStep,
  switches?: Partial<Switches>,
) {
  await openScenario(page, 'first-launch', { switches });
  const targetIndex = ONBOARDING_STEPS.indexOf(targetStep);
  for (const [stepIndex, step] of ONBOARDING_STEPS.slice(0, targetIndex).entries()) {
    await STEP_ACTIONS[step]?.(page);
    await page.waitForURL(`**/onboarding/${ONBOARDING_STEPS[stepIndex + 1]}`);
  }
}

export async function requestCode(page: Page, email: string) {
  await page.getByRole('textbox', { name: 'E-mail' }).fill(email);
  await pressControl(page, 'Send code');
}

export async function enterCode(page: Page, code: string, submitName = 'Sign in') {
  await page.getByRole('textbox', { name: 'Code' }).fill(code);
  await pressControl(page, submitName);
}

/**
 * Goes from Welcome to Home as a new user: glutes and thighs, returning, three 10-minute workouts a
 * week, on a trial, signed in with the code from the received mail. Returns the e-mail address.
 */
export async function completeOnboarding(page: Page, switches?: Partial<Switches>) {
  const email = createEmail();
  await openOnboardingStep(page, 'sign-in', switches);
  await requestCode(page, email);
  await expect(page.getByRole('heading', { name: 'Check your e-mail' })).toBeVisible();
  await enterCode(page, await readMailedCode(page, email));
  await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();
  return email;
}
