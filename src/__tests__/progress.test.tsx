import { act, fireEvent, screen } from '@testing-library/react-native';

import { catalog } from '@/catalog/catalog';
import { rateWorkout } from '@/stores/workout/ratingActions';
import { becomeIdle, getButton, pressControl, renderApp } from '@dev/testing/renderApp';
import { createTestRuntime } from '@dev/testing/testEnvironment';
import { completeWorkout, playExercises } from '@dev/testing/workoutHelpers';

describe('Progress', () => {
  it('acceptance check 9: ticks Tuesday and adds one active day', async () => {
    const environment = createTestRuntime({ now: '2027-01-11T09:00' });
    const { runtime, switches } = environment;
    rateWorkout(runtime, completeWorkout(runtime).id, undefined);
    switches.setState({ dayOffset: 1 });
    rateWorkout(runtime, completeWorkout(runtime).id, undefined);

    await renderApp({ environment, url: '/progress' });

    expect(screen.getByLabelText('Tuesday, active')).toBeOnTheScreen();
    expect(screen.getByText('2 active days')).toBeOnTheScreen();
  });

  it('invites a first workout while there is no history', async () => {
    await renderApp({ url: '/progress' });

    expect(getButton("Start today's workout")).toBeOnTheScreen();
  });

  it('shows what was done on a tapped day', async () => {
    await renderApp({ scenario: 'history-six-weeks', url: '/progress' });

    await pressControl('Sunday 10 January, active');

    expect(screen.getByText('Day 8 ticked')).toBeOnTheScreen();
  });

  it('jumps to the first month of the history, and no further back', async () => {
    await renderApp({ scenario: 'history-six-weeks', url: '/progress' });

    await pressControl(/^January 2027, /);
    await pressControl('2026', 'radio');
    await pressControl('December 2026');

    expect(getButton('Wednesday 2 December 2026, active')).toBeOnTheScreen();
    expect(getButton('Previous month')).toBeDisabled();
  });

  it('shows a tick that was made while the tab was hidden', async () => {
    await renderApp({ scenario: 'history-six-weeks', url: '/progress' });
    await pressControl('Challenges', 'tab');
    await pressControl(/^Stand taller, 2 of 28/);
    await pressControl('Already done? Tick today');
    await pressControl('Back');

    await pressControl('Progress', 'tab');

    expect(getButton('Wednesday 13 January, today, active')).toBeOnTheScreen();
  });

  it('lists the exercises that she has finished', async () => {
    const environment = createTestRuntime();
    const { exercises } = playExercises(environment.runtime, 3);

    await renderApp({ environment, url: '/progress' });

    const names = exercises.map(({ exerciseId }) => catalog.getExercise(exerciseId).name);
    expect(names.filter((name) => screen.queryByText(name))).toEqual(names.slice(0, 3));
  });

  it('opens a chart without reading a stored week, once the app has been idle', async () => {
    const { services } = await renderApp({ scenario: 'history-six-weeks', url: '/progress' });
    await becomeIdle();
    const readSpy = jest.spyOn(services.recordStore, 'get');

    fireEvent.press(screen.getAllByLabelText(/ · (up|down|steady)/)[0]);

    expect(screen.getByLabelText(/^Chart of/)).toBeOnTheScreen();
    expect(readSpy.mock.calls.filter(([key]) => key.startsWith('week/'))).toEqual([]);
  });

  it('narrows the chart to the chosen range', async () => {
    const environment = createTestRuntime();
    const { runtime, switches } = environment;
    const { id, exercises } = completeWorkout(runtime);
    rateWorkout(runtime, id, undefined);
    switches.setState({ dayOffset: 60 });
    await renderApp({ environment, url: `/exercise-progress/${exercises[0].exerciseId}` });

    await pressControl('Month', 'radio');

    expect(screen.getByText(/You haven't done this exercise lately/)).toBeOnTheScreen();
  });
});

it('offers a way back from an unknown exercise', async () => {
  await renderApp({ url: '/exercise-progress/no-such-exercise' });

  await pressControl('Go back');

  expect(screen).toHavePathname('/');
});

it('case 46: the calendar follows today into the next month after she paged back and forth', async () => {
  const { switches } = await renderApp({ scenario: 'history-six-weeks', url: '/progress' });
  await pressControl('Previous month');
  await pressControl('Next month');

  act(() => switches.setState({ dayOffset: 19 }));

  expect(screen.getByRole('button', { name: /^February 2027/ })).toBeOnTheScreen();
});
