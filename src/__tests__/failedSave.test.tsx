import { TrueSheetOverlay } from '@lodev09/react-native-true-sheet';
import { screen, within } from '@testing-library/react-native';

import { BRIDGE, startTestWorkout, TEN_EXERCISES } from '@dev/testing/playerFixtures';
import { advanceTime, pressControl, renderApp, setAppState } from '@dev/testing/renderApp';
import { createTestRuntime, readRecords } from '@dev/testing/testEnvironment';

describe('the Retry of a failed save', () => {
  async function pressOnFullDisk({ switches }, name, role) {
    switches.setState({ storageFault: 'diskFull' });
    await pressControl(name, role);
    switches.setState({ storageFault: 'none' });
  }

  it('is withdrawn once a later action has been saved', async () => {
    const environment = await renderApp({ url: '/settings/cautions' });
    await pressOnFullDisk(environment, 'Neck', 'checkbox');

    await pressControl('Neck', 'checkbox');

    expect(screen.queryByText("Couldn't save")).toBeNull();
  });

  it('stays on another screen', async () => {
    const environment = await renderApp({ url: '/challenges' });
    await pressOnFullDisk(environment, 'Join Easy arms');

    await pressControl('Settings', 'tab');

    expect(screen.getByText("Couldn't save")).toBeOnTheScreen();
  });

  it('runs by itself when she returns to the app, also after "Not now"', async () => {
    const environment = await renderApp({ url: '/challenges' });
    await pressOnFullDisk(environment, 'Join Easy arms');
    await pressControl('Not now');
    await setAppState('background');

    await setAppState('active');

    expect(readRecords(environment).activeEnrollments).toHaveLength(1);
  });

  it('is drawn in the overlay, above any sheet', async () => {
    const environment = await renderApp({ url: '/challenges' });

    await pressOnFullDisk(environment, 'Join Easy arms');

    const overlay = within(screen.UNSAFE_getByType(TrueSheetOverlay));
    expect(overlay.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
  });

  it('does not cover the player', async () => {
    const environment = createTestRuntime();
    const { id } = startTestWorkout(environment.runtime, TEN_EXERCISES);
    await renderApp({ environment, url: `/player/${id}` });
    environment.switches.setState({ storageFault: 'diskFull' });

    await advanceTime(50_000);

    expect(screen.queryByText("Couldn't save")).toBeNull();
  });

  it('case 49: keeps a played workout when another action fails after it', async () => {
    const environment = createTestRuntime();
    const { id } = startTestWorkout(environment.runtime, [BRIDGE]);
    await renderApp({ environment, url: `/player/${id}` });
    environment.switches.setState({ storageFault: 'diskFull' });
    await advanceTime(60_000);
    await pressControl('Just right');
    await pressControl('Challenges', 'tab');
    await pressOnFullDisk(environment, 'Join Easy arms');

    await pressControl('Retry');

    expect(readRecords(environment).summary.completedWorkoutCount).toBe(1);
  });
});
