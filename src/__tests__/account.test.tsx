import { act, fireEvent, screen } from '@testing-library/react-native';

import { ApiError } from '@/services/api/api';
import { signInTestAccount, TEST_CODE, TEST_EMAIL } from '@dev/testing/fakeApi';
import { advanceTime, pressControl, renderApp } from '@dev/testing/renderApp';
import { createTestEnvironment, readRecords } from '@dev/testing/testEnvironment';

function renderLapsed(billingFault = 'none', url = '/') {
  return renderApp({ url, switches: { entitlement: 'lapsed', billingFault } });
}

async function renderSignedIn(url, { hasExpired = false } = {}) {
  const environment = createTestEnvironment();
  signInTestAccount(environment.services);
  if (hasExpired) await environment.services.tokenStore.clear();
  return renderApp({ environment, url });
}

async function confirmDeletion() {
  await pressControl('Delete account and data');
  await pressControl('Delete for good');
}

describe('the entitlement', () => {
  it('acceptance check 11: shows the paywall on Home after the trial, and keeps Progress', async () => {
    const environment = await renderApp({
      scenario: 'history-six-weeks',
      switches: { entitlement: 'trial' },
    });
    const { activeDayCount } = readRecords(environment).summary;

    jest.setSystemTime(new Date('2027-01-16T09:00'));
    await advanceTime(60_000);
    expect(screen.getByText('Your free trial has ended')).toBeVisible();
    await pressControl('Progress', 'tab');

    expect(screen.getByText(`${activeDayCount} active days`)).toBeVisible();
  });

  it('brings back the same records when the user subscribes again', async () => {
    const environment = await renderApp({ scenario: 'lapsed' });
    const { plan, progression, summary } = readRecords(environment);

    await pressControl('Subscribe');

    expect(screen.queryByText('Your subscription has ended')).toBeNull();
    expect(readRecords(environment)).toMatchObject({ plan, progression, summary });
  });

  it('lets a workout that is playing go on after a lapse', async () => {
    const { switches } = await renderApp();
    await pressControl(/^Start/);

    await act(async () => switches.setState({ entitlement: 'lapsed' }));

    expect(screen.getByRole('button', { name: 'Pause' })).toBeVisible();
  });

  it('stops waiting for a store that does not answer', async () => {
    const environment = createTestEnvironment();
    environment.services.billing.getEntitlement = () => new Promise(() => {});
    await renderApp({ environment });

    await advanceTime(10_000);

    expect(screen.getByRole('button', { name: 'Restore purchases' })).toBeVisible();
  });

  it('shows the days left of a trial in Settings', async () => {
    await renderApp({ url: '/settings', switches: { entitlement: 'trial' } });

    expect(screen.getByText('3 days left')).toBeVisible();
  });

  it('shows the paywall in place of a linked player', async () => {
    await renderLapsed('none', '/player/any-workout');

    expect(screen.getByText('Your subscription has ended')).toBeVisible();
    expect(screen.getByRole('button', { name: 'Close' })).toBeVisible();
  });

  it.each([
    ['cancelledPurchase', 'Subscribe', 'Purchase cancelled'],
    ['none', 'Restore purchases', 'Nothing to restore'],
    ['failingRestore', 'Restore purchases', "Couldn't restore purchases"],
  ])('stays on the paywall with fault %s after %s', async (billingFault, buttonName, message) => {
    await renderLapsed(billingFault);

    await pressControl(buttonName);

    expect(screen.getByText(message)).toBeVisible();
    expect(screen.getByRole('button', { name: 'Subscribe' })).toBeEnabled();
  });

  it('retries a failed purchase', async () => {
    const { services, switches } = await renderLapsed();
    jest.spyOn(services.billing, 'purchase').mockRejectedValueOnce(new Error('store failure'));
    await pressControl('Subscribe');

    await pressControl('Retry');

    expect(switches.getState().entitlement).toBe('active');
  });

  it('unlocks Home after a restore', async () => {
    await renderApp({ switches: { entitlement: 'restorable' } });

    await pressControl('Restore purchases');

    expect(screen.queryByText('Unlock your plan')).toBeNull();
  });

  it.each([
    ['unreachable', "Can't reach the store"],
    ['unavailable', 'Purchases are unavailable'],
  ])('offers no purchase while billing is %s', async (billingFault, message) => {
    await renderLapsed(billingFault);

    expect(screen.getByText(message)).toBeVisible();
    expect(screen.queryByRole('button', { name: 'Subscribe' })).toBeNull();
  });
});

describe('the account', () => {
  it('keeps the plan on sign-out', async () => {
    const environment = await renderSignedIn('/settings/account');

    await pressControl('Sign out');
    await pressControl('Yes, sign out');

    expect(screen.getByText("You're not signed in")).toBeVisible();
    expect(environment.services.tokenStore.get()).toBeUndefined();
    expect(readRecords(environment).plan).toBeDefined();
  });

  it('renews an expired sign-in with the known address', async () => {
    await renderSignedIn('/settings/account', { hasExpired: true });
    expect(screen.getByText('Your sign-in has expired')).toBeVisible();

    await pressControl('Sign in');
    await pressControl('Send code');
    fireEvent.changeText(screen.getByLabelText('Code'), TEST_CODE);
    await pressControl('Sign in');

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

  it('case 21: keeps everything when the response is lost, and deletes on Retry', async () => {
    const environment = await renderSignedIn('/settings/delete-account');
    environment.services.api.deleteAccount.mockRejectedValueOnce(new ApiError('unreachable'));

    await confirmDeletion();
    expect(screen.getByText(/your account and data are kept/)).toBeVisible();
    expect(readRecords(environment).plan).toBeDefined();
    await pressControl('Retry');

    expect(screen).toHavePathname('/onboarding');
  });

  it('asks for a code at the account address after a 401, and then deletes', async () => {
    const environment = await renderSignedIn('/settings/delete-account', { hasExpired: true });

    await confirmDeletion();
    expect(environment.services.api.requestCode).toHaveBeenCalledWith(TEST_EMAIL);
    expect(screen.queryByRole('button', { name: 'Change e-mail' })).toBeNull();
    expect(readRecords(environment).plan).toBeDefined();
    fireEvent.changeText(screen.getByLabelText('Code'), TEST_CODE);
    await pressControl('Delete account and data');

    expect(screen).toHavePathname('/onboarding');
  });

  it('erases only local data when signed out, and says that an account remains', async () => {
    const { services } = await renderApp({ url: '/settings/delete-account' });
    expect(screen.getByText(/it will remain. Sign in first/)).toBeVisible();

    await pressControl('Erase data on this phone');
    await pressControl('Erase for good');

    expect(screen).toHavePathname('/onboarding');
    expect(services.api.deleteAccount).not.toHaveBeenCalled();
  });
});
