import { screen } from '@testing-library/react-native';

import { ApiError } from '@/services/api/api';
import { TEST_CODE, TEST_EMAIL } from '@dev/testing/fakeApi';
import { advanceTime, pressControl, relaunchApp, renderApp } from '@dev/testing/renderApp';
import {
  delayNextCall,
  enterCode,
  renderSignedIn,
  SERVER_DELAY_MS,
} from '@dev/testing/signInHelpers';
import { createTestEnvironment, readRecords } from '@dev/testing/testEnvironment';

const UNKNOWN_OUTCOME = /We don't know whether your account was deleted/;
const CODE_REASON = /no longer signed in, so we need a code/;

async function confirmDeletion() {
  await pressControl('Delete account and data');
  await pressControl('Delete for good');
}

describe('the account', () => {
  it('keeps the plan on sign-out', async () => {
    const environment = await renderSignedIn('/settings/account');

    await pressControl('Sign out');
    await pressControl('Yes, sign out');

    expect(screen.getByText("You're not signed in")).toBeVisible();
    expect(environment.services.tokenStore.get()).toBeUndefined();
    expect(readRecords(environment).plan).toBeDefined();
  });

  it('says when the sign-in has expired', async () => {
    await renderSignedIn('/settings/account', { hasExpired: true });

    expect(screen.getByText('Your sign-in has expired')).toBeVisible();
  });

  it('renews an expired sign-in with the known address', async () => {
    await renderSignedIn('/settings/account', { hasExpired: true });

    await pressControl('Sign in');
    await pressControl('Send code');
    await enterCode(TEST_CODE);

    expect(screen.getByText("You're signed in")).toBeVisible();
  });

  it('clears the tokens of an earlier installation at launch', async () => {
    const environment = createTestEnvironment({ scenario: 'first-launch' });
    environment.services.tokenStore.set({ accessToken: 'access', refreshToken: 'refresh' });

    await renderApp({ environment });

    expect(environment.services.secureStore.get('tokens')).toBeUndefined();
  });
});

describe('account deletion', () => {
  it('erases records, tokens, media and reminders, and returns to Welcome', async () => {
    const environment = await renderSignedIn('/settings/delete-account');
    const { mediaCache, reminders, tokenStore } = environment.services;
    const clearMedia = jest.spyOn(mediaCache, 'clear');

    await confirmDeletion();

    expect(screen.getByRole('checkbox', { name: 'I understand' })).not.toBeChecked();
    const { account, profile, plan } = readRecords(environment);
    expect([account, profile, plan, tokenStore.get()].filter(Boolean)).toEqual([]);
    expect(clearMedia).toHaveBeenCalled();
    expect(reminders.calls.at(-1)).toEqual({ method: 'cancel' });
  });

  it('returns to Welcome while every tab is mounted', async () => {
    const { services } = await renderApp({ scenario: 'workout-in-progress' });
    for (const name of ['Challenges', 'Progress', 'Settings']) await pressControl(name, 'tab');
    await pressControl('Delete account and data');

    await pressControl('Erase data on this phone');
    await pressControl('Erase for good');

    expect(screen.getByRole('checkbox', { name: 'I understand' })).toBeOnTheScreen();
    expect(services.errorReporter.reportError).not.toHaveBeenCalled();
  });

  it('says when signed out that an account remains', async () => {
    await renderApp({ url: '/settings/delete-account' });

    expect(screen.getByText(/it will remain. Sign in first/)).toBeVisible();
  });

  it('erases only local data when signed out', async () => {
    const { services } = await renderApp({ url: '/settings/delete-account' });

    await pressControl('Erase data on this phone');
    await pressControl('Erase for good');

    expect(screen).toHavePathname('/onboarding');
    expect(services.api.deleteAccount).not.toHaveBeenCalled();
  });
});

describe('a deletion whose response is lost', () => {
  async function loseResponse() {
    const environment = await renderSignedIn('/settings/delete-account');
    environment.services.api.deleteAccount.mockRejectedValueOnce(new ApiError('unreachable'));
    await confirmDeletion();
    return environment;
  }

  it('case 64: says that the outcome is unknown, and keeps the records', async () => {
    const environment = await loseResponse();

    expect(screen.getByText(UNKNOWN_OUTCOME)).toBeVisible();
    expect(readRecords(environment).plan).toBeDefined();
  });

  it('case 21: succeeds on Retry', async () => {
    await loseResponse();

    await pressControl('Retry');

    expect(screen).toHavePathname('/onboarding');
  });
});

describe('Back during a deletion', () => {
  it.each([
    ['success', undefined, 'Your account and data are deleted'],
    ['lost response', new ApiError('unreachable'), UNKNOWN_OUTCOME],
    ['need for a code', new ApiError('unauthorized'), "Deletion isn't finished"],
  ])('case 64: still reports a %s', async (_, error, expectedText) => {
    const { services } = await renderSignedIn('/settings/delete-account');
    delayNextCall(services.api.deleteAccount, error);
    await confirmDeletion();

    await pressControl('Back');
    await advanceTime(SERVER_DELAY_MS);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });
});

describe('a deletion after the sign-in has expired', () => {
  async function openCodePage() {
    const environment = await renderSignedIn('/settings/delete-account', { hasExpired: true });
    await confirmDeletion();
    return environment;
  }

  it("case 64: says why a code is needed, and takes only the account's address", async () => {
    await openCodePage();

    expect(screen.getByText(CODE_REASON)).toHaveTextContent(TEST_EMAIL, { exact: false });
    expect(screen.queryByRole('button', { name: 'Change e-mail' })).toBeNull();
  });

  it('case 58: continues with the code after a restart', async () => {
    await relaunchApp(await openCodePage());

    await enterCode(TEST_CODE, 'Delete account and data');

    expect(screen).toHavePathname('/onboarding');
  });

  it('succeeds on Retry although the code has been used', async () => {
    const { api } = (await openCodePage()).services;
    api.deleteAccount.mockRejectedValueOnce(new ApiError('unreachable'));
    await enterCode(TEST_CODE, 'Delete account and data');
    api.verifyCode.mockRejectedValue(new ApiError('invalid_code'));

    await pressControl('Retry');

    expect(screen).toHavePathname('/onboarding');
  });
});
