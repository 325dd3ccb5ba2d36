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

/** Completes the pages from `firstStep`, which is open, up to the one before `targetStep`. */
async function completeSteps(page: Page, firstStep: OnboardingStep, targetStep: OnboardingStep) {
  const targetIndex = ONBOARDING_STEPS.indexOf(targetStep);
  for (let index = ONBOARDING_STEPS.indexOf(firstStep); index < targetIndex; index++) {
    await STEP_ACTIONS[ONBOARDING_STEPS[index]]?.(page);
    await page.waitForURL(`**/onboarding/${ONBOARDING_STEPS[index + 1]}`);
  }
}

/** Opens `targetStep` of a new user. For the pages after the questions, the answers are stored. */
export async function openOnboardingStep(
  page: Page,
  targetStep: OnboardingStep,
  switches?: Partial<Switches>,
) {
  const isAnswered = ONBOARDING_STEPS.indexOf(targetStep) >= ONBOARDING_STEPS.indexOf('preview');
  await openScenario(page, isAnswered ? 'questions-answered' : 'first-launch', { switches });
  await completeSteps(page, isAnswered ? 'preview' : 'welcome', targetStep);
}

export async function requestCode(page: Page, email: string) {
  await page.getByRole('textbox', { name: 'E-mail' }).fill(email);
  await pressControl(page, 'Send code');
}

export async function enterCode(page: Page, code: string, submitName = 'Sign in') {
  await page.getByRole('textbox', { name: 'Code' }).fill(code);
  await pressControl(page, submitName);
}

/** Signs in on onboarding's last page, with the code from the received mail. */
export async function signIn(page: Page) {
  const email = createEmail();
  await requestCode(page, email);
  await expect(page.getByRole('heading', { name: 'Check your e-mail' })).toBeVisible();
  await enterCode(page, await readMailedCode(page, email));
  await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();
}

/**
 * Goes through every page from Welcome to Home: glutes and thighs, returning, three 10-minute
 * workouts a week, on a trial.
 */
export async function completeOnboarding(page: Page, switches?: Partial<Switches>) {
  await openScenario(page, 'first-launch', { switches });
  await completeSteps(page, 'welcome', 'sign-in');
  await signIn(page);
}
