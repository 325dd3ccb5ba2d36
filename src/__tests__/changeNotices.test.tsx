import { screen } from '@testing-library/react-native';

import { pressControl, renderApp } from '@dev/testing/renderApp';

describe('with a workout in progress', () => {
  it('the cautions screen says that a change applies to that workout', async () => {
    await renderApp({ scenario: 'workout-in-progress', url: '/settings/cautions' });

    expect(screen.getByText(/also apply to the rest of a workout/)).toBeOnTheScreen();
  });

  it("a new plan's confirmation says that the workout does not count towards it", async () => {
    await renderApp({ scenario: 'workout-in-progress', url: '/settings/schedule' });

    await pressControl('Tuesday', 'checkbox');
    await pressControl('Save');

    expect(screen.getByText(/won't count towards the new plan/)).toBeOnTheScreen();
  });
});

describe('the target exercise', () => {
  it.each(['Hide from my workouts', 'Swap exercise'])('is named as such by "%s"', async (title) => {
    await renderApp({
      scenario: 'history-six-weeks',
      url: '/exercise/shoulder-bridge?from=workout',
    });

    await pressControl(title);

    expect(screen.getByText(/It's your target move/)).toBeOnTheScreen();
  });
});
