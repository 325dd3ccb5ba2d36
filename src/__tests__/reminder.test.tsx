import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { Linking } from 'react-native';

import {
  advanceTime,
  pressControl,
  relaunchApp,
  renderApp,
  setAppState,
} from '@dev/testing/renderApp';
import {
  createTestEnvironment,
  createTestRuntime,
  readRecords,
} from '@dev/testing/testEnvironment';

function renderWithDeniedPermission() {
  return renderApp({ url: '/settings', switches: { reminderPermission: 'denied' } });
}

async function tapReminder({ services }) {
  act(() => services.reminders.simulateTap());
  await advanceTime();
}

describe('the reminder', () => {
  it('acceptance check 12: shows as off with a hint when the permission is denied', async () => {
    await renderWithDeniedPermission();

    expect(screen.getByRole('switch', { name: 'Reminder' })).not.toBeChecked();
    expect(screen.getByText('Allow notifications to get your reminder.')).toBeOnTheScreen();
  });

  it("acceptance check 12: opens the phone's settings from that hint", async () => {
    const openSettingsSpy = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
    await renderWithDeniedPermission();

    await pressControl(/Open phone settings/);

    expect(openSettingsSpy).toHaveBeenCalled();
  });

  it('comes back on when the user returns with the permission granted', async () => {
    const { switches } = await renderWithDeniedPermission();

    act(() => switches.setState({ reminderPermission: 'granted' }));
    await setAppState('active');

    expect(screen.getByRole('switch', { name: 'Reminder' })).toBeChecked();
  });

  it('offers the system prompt while that can still be shown', async () => {
    const environment = createTestEnvironment();
    jest.spyOn(environment.services.reminders, 'getPermission').mockResolvedValue('undetermined');
    await renderApp({ url: '/settings', environment });

    await pressControl(/Allow notifications$/);

    expect(screen.getByRole('switch', { name: 'Reminder' })).toBeChecked();
  });

  it('is cancelled by its switch', async () => {
    const { services } = await renderApp({ url: '/settings' });

    await pressControl('Reminder', 'switch');

    expect(services.reminders.calls.at(-1)).toEqual({ method: 'cancel' });
  });

  it('moves to a new time without a confirmation', async () => {
    const { services } = await renderApp({ url: '/settings' });
    await pressControl(/^Reminder time/);

    await pressControl(/^Morning/, 'radio');
    await pressControl('Save');

    expect(screen.getByRole('button', { name: 'Reminder time, Around 07:30' })).toBeOnTheScreen();
    expect(services.reminders.calls).toContainEqual(expect.objectContaining({ time: '07:30' }));
  });

  it.each(['/settings', '/settings/coach', '/terms'])('opens Home from %s', async (path) => {
    const environment = await renderApp({ url: '/settings' });
    act(() => router.navigate(path));

    await tapReminder(environment);

    expect(screen).toHavePathname('/');
    expect(router.canDismiss()).toBe(false);
  });

  it('does not interrupt a playing workout', async () => {
    const environment = await renderApp();
    await pressControl(/^Start/);

    await tapReminder(environment);

    expect(screen.getPathname()).toMatch(/^\/player\//);
  });
});

it('case 56: the reminder keeps 07:35 when it is turned off, and on after a restart', async () => {
  const environment = createTestRuntime();
  const { records } = environment.runtime;
  records.save({ profile: { ...records.getState().profile, reminderTime: '07:35' } });
  await renderApp({ environment, url: '/settings' });
  await pressControl('Reminder', 'switch');
  await relaunchApp(environment);
  await pressControl('Settings', 'tab');

  await pressControl('Reminder', 'switch');

  expect(readRecords(environment).profile.reminderTime).toBe('07:35');
});
