import { screen } from '@testing-library/react-native';

import { pressControl, renderApp, typeText } from '@dev/testing/renderApp';
import { readRecords } from '@dev/testing/testEnvironment';

/** Opens a sub-screen the way a user does, from its row in Settings. */
async function openSubject(rowName: RegExp, options = {}) {
  const environment = await renderApp({ url: '/settings', ...options });
  await pressControl(rowName);
  return environment;
}

describe('a plan change', () => {
  it('shows the new goal date, and saves nothing before it is confirmed', async () => {
    const environment = await openSubject(/^Schedule/);
    await pressControl('Monday', 'checkbox');

    await pressControl('Save');

    expect(screen.getByText('3 March 2027')).toBeOnTheScreen();
    expect(readRecords(environment).plan.weekDays).toEqual([3, 5, 0]);
  });

  it('returns to Settings with the new schedule once it is confirmed', async () => {
    await openSubject(/^Schedule/);
    await pressControl('Monday', 'checkbox');
    await pressControl('Save');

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

    await typeText('Height', ' 168 cm');
    await typeText('Weight', '62,5');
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
