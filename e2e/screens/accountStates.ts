import type { Page } from '@playwright/test';

import type { ScreenState } from './screenState';
import type { Switches } from '../../dev/switches';
import { blockApiPath, expireSignIn, refuseApiPath } from '../support/apiFaults';
import { expectText, openScenario, pressControl } from '../support/fixtures';
import { createEmail, enterCode, openOnboardingStep, requestCode } from '../support/onboarding';

function openLapsedHome(page: Page, billingFault: Switches['billingFault'] = 'none') {
  return openScenario(page, 'subscribed', { switches: { entitlement: 'lapsed', billingFault } });
}

function openSignIn(page: Page) {
  return openScenario(page, 'subscribed', { path: '/sign-in' });
}

async function openCodeStep(page: Page) {
  await openSignIn(page);
  await requestCode(page, createEmail());
  await expectText(page, 'Check your e-mail');
}

function openAccount(page: Page) {
  return openScenario(page, 'subscribed', { path: '/settings/account' });
}

async function signOut(page: Page) {
  await openAccount(page);
  await pressControl(page, 'Sign out');
  await pressControl(page, 'Yes, sign out');
  await expectText(page, "You're not signed in");
}

function openDeletion(page: Page) {
  return openScenario(page, 'subscribed', { path: '/settings/delete-account' });
}

const OPENERS: Record<string, ScreenState['open']> = {
  async paywall(page) {
    await openOnboardingStep(page, 'paywall');
    await expectText(page, 'Start free trial');
  },
  async 'paywall-lapsed'(page) {
    await openLapsedHome(page);
    await expectText(page, 'Subscribe');
  },
  async 'paywall-purchase-failed'(page) {
    await openLapsedHome(page, 'failingPurchase');
    await pressControl(page, 'Subscribe');
    await expectText(page, "The store didn't confirm the purchase");
  },
  async 'paywall-purchase-pending'(page) {
    await openOnboardingStep(page, 'paywall', { billingFault: 'pendingPurchase' });
    await pressControl(page, 'Start free trial');
    await expectText(page, 'Your purchase is waiting for approval');
  },
  async 'paywall-loading'(page) {
    await openOnboardingStep(page, 'paywall', { billingFault: 'unresponsive' });
    await page.getByLabel('Loading prices').waitFor();
  },
  async 'paywall-nothing-to-restore'(page) {
    await openLapsedHome(page);
    await pressControl(page, 'Restore purchases');
    await expectText(page, 'Nothing to restore');
  },
  async 'paywall-store-unreachable'(page) {
    await openLapsedHome(page, 'unreachable');
    await expectText(page, "Can't reach the store");
  },
  async 'paywall-unavailable'(page) {
    await openOnboardingStep(page, 'paywall', { billingFault: 'unavailable' });
    await expectText(page, 'Purchases are unavailable');
  },

  'sign-in-email': (page) => openOnboardingStep(page, 'sign-in'),
  async 'sign-in-unreachable'(page) {
    await openSignIn(page);
    await blockApiPath(page, '/auth/code');
    await requestCode(page, 'ana@example.com');
    await expectText(page, "Can't reach the server");
  },
  async 'sign-in-code'(page) {
    await openCodeStep(page);
    await page.getByRole('textbox', { name: 'Code' }).fill('4827');
  },
  async 'sign-in-wrong-code'(page) {
    await openCodeStep(page);
    await refuseApiPath(page, '/auth/verify', 400, { code: 'invalid_code' });
    await enterCode(page, '482715');
    await expectText(page, 'That code is wrong or has expired');
  },
  async 'sign-in-locked'(page) {
    await openCodeStep(page);
    await refuseApiPath(page, '/auth/verify', 429, {
      code: 'email_locked',
      retryAfterSeconds: 900,
    });
    await enterCode(page, '482715');
    await expectText(page, 'Too many wrong codes');
  },

  'signed-in': openAccount,
  'signed-out': signOut,
  async expired(page) {
    await openAccount(page);
    await expireSignIn(page);
    await expectText(page, 'Your sign-in has expired');
  },
  deletion: openDeletion,
  async 'deletion-confirmation'(page) {
    await openDeletion(page);
    await pressControl(page, 'Delete account and data');
    await expectText(page, 'Delete your account?');
  },
  async 'deletion-failed'(page) {
    await openDeletion(page);
    await blockApiPath(page, '/account');
    await pressControl(page, 'Delete account and data');
    await pressControl(page, 'Delete for good');
    await expectText(page, "Can't reach the server");
  },
  async 'deletion-code'(page) {
    await openDeletion(page);
    await expireSignIn(page);
    await page.route('**/auth/code', (route) => route.fulfill({ status: 204 }));
    await pressControl(page, 'Delete account and data');
    await pressControl(page, 'Delete for good');
    await expectText(page, 'Check your e-mail');
  },
  async 'deletion-signed-out'(page) {
    await signOut(page);
    await page.goto('/settings/delete-account');
    await expectText(page, 'Erase data on this phone');
  },
};

export const accountStates: ScreenState[] = Object.entries(OPENERS).map(([name, open]) => ({
  name: `account-${name}`,
  open,
}));
