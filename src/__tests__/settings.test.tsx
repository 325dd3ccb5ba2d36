import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { Linking } from 'react-native';

import { advanceTime, pressControl, renderApp, setAppState } from '@dev/testing/renderApp';
import { createTestEnvironment, readRecords } from '@dev/testing/testEnvironment';

/** Opens a sub-screen the way a user does, from its row in Settings. */
async function openSubject(rowName: RegExp, options = {}) {
  const environment = await renderApp({ url: '/settings', ...options });
  await pressControl(rowName);
  return environment;
}

async function tapReminder({ services }) {
  act(() => services.reminders.simulateTap());
  await advanceTime();
}

describe('the reminder', () => {
  it('acceptance check 12: shows as off with a hint when the permission is denied', async () => {
    const openSettingsSpy = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
    await renderApp({ url: '/settings', switches: { reminderPermission: 'denied' } });

    expect(screen.getByRole('switch', { name: 'Reminder' })).not.toBeChecked();
    expect(screen.getByText('Allow notifications to get your reminder.')).toBeOnTheScreen();
    await pressControl(/Open phone settings/);
    expect(openSettingsSpy).toHaveBeenCalled();
  });

  it('comes back on when the user returns with the permission granted', async () => {
    const { switches } = await renderApp({
      url: '/settings',
      switches: { reminderPermission: 'denied' },
    });

    switches.setState({ reminderPermission: 'granted' });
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
    const { services } = await openSubject(/^Reminder time/);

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

describe('a plan change', () => {
  it('shows the new goal date, and saves only once it is confirmed', async () => {
    const environment = await openSubject(/^Schedule/);

    await pressControl('Monday', 'checkbox');
    await pressControl('Save');
    expect(screen.getByText('3 March 2027')).toBeOnTheScreen();
    expect(readRecords(environment).plan.weekDays).toEqual([3, 5, 0]);
    await pressControl('Start new plan');

    expect(screen.getByText('Mon, Wed, Fri, Sun · 10 min')).toBeOnTheScreen();
    expect(screen).toHavePathname('/settings');
  });

  it.each([
    ['Choose at least 2 days', ['Wednesday', 'Friday']],
    ['Choose up to 6 days, and keep one for rest', ['Monday', 'Tuesday', 'Thursday', 'Saturday']],
  ])('is blocked with "%s"', async (message, toggledDays) => {
    await openSubject(/^Schedule/);
    for (const day of toggledDays) await pressControl(day, 'checkbox');

    await pressControl('Save');

    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(screen.queryByText('Start a new plan?')).toBeNull();
  });

  it('cannot be saved without an edit', async () => {
    await openSubject(/^Goal/);

    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  });

  it('keeps the programme when only the workout length changes', async () => {
    const environment = await openSubject(/^Schedule/, { scenario: 'history-six-weeks' });
    await pressControl(/^20 min/, 'radio');
    await pressControl('Save');

    await pressControl('Update plan');

    expect(readRecords(environment)).toMatchObject({
      profile: { sessionMinutes: 20 },
      plan: { completedWorkoutCount: 18 },
    });
  });

  it('stays on the form after "Keep editing"', async () => {
    await openSubject(/^Goal/);
    await pressControl('Better posture', 'radio');

    await pressControl('Back');
    await pressControl('Keep editing');

    expect(screen.getByRole('radio', { name: 'Better posture' })).toBeChecked();
  });

  it('changes nothing after "Discard changes"', async () => {
    await openSubject(/^Goal/);
    await pressControl('Better posture', 'radio');

    await pressControl('Back');
    await pressControl('Discard changes');

    expect(screen.getByRole('button', { name: 'Goal, Toned glutes' })).toBeOnTheScreen();
  });
});

describe('height and weight', () => {
  it('are saved as people type them', async () => {
    await openSubject(/^Height and weight/);

    fireEvent.changeText(screen.getByLabelText('Height'), ' 168 cm');
    fireEvent.changeText(screen.getByLabelText('Weight'), '62,5');
    await advanceTime();
    await pressControl('Save');

    expect(screen.getByText('168 cm · 62.5 kg')).toBeOnTheScreen();
  });

  it('can be saved after a change of units alone', async () => {
    const environment = await openSubject(/^Height and weight/);

    await pressControl('Imperial', 'radio');
    await pressControl('Save');

    expect(readRecords(environment).profile.unitSystem).toBe('imperial');
  });
});

describe('the appearance', () => {
  it('applies the chosen theme', async () => {
    const { services } = await renderApp({ url: '/settings' });

    await pressControl('Dark', 'radio');

    expect(services.appearance.getThemeName()).toBe('dark');
  });
});

describe('a failure', () => {
  it('in rendering is reported, and Retry brings the app back', async () => {
    const error = new Error('render failed');
    const consoleSpy = jest.spyOn(console, 'error').mockImplementation(() => undefined);
    const formatSpy = jest
      .spyOn(require('@/components/settings/settingsLabels'), 'formatSchedule')
      .mockImplementation(() => {
        throw error;
      });
    const { services } = await renderApp({ url: '/settings' });
    expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
    formatSpy.mockRestore();
    consoleSpy.mockRestore();

    await pressControl('Retry');

    expect(services.errorReporter.reportError.mock.calls).toEqual([[error]]);
    expect(screen.getByRole('tab', { name: 'Settings' })).toBeOnTheScreen();
  });
});
