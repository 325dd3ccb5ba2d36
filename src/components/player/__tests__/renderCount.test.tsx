import { act, render } from '@testing-library/react-native';
import { Profiler } from 'react';
import { Dimensions } from 'react-native';

import { PlayerView } from '@/components/player/PlayerView';
import * as textModule from '@/components/ui/Text';
import { PlayerContext } from '@/hooks/usePlayer';
import { RuntimeContext } from '@/hooks/useRuntime';
import { createPlayerController } from '@/stores/player/playerController';
import { serveMedia } from '@dev/testing/fakeMediaServices';
import { BRIDGE, startTestWorkout } from '@dev/testing/playerFixtures';
import { createTestRuntime } from '@dev/testing/testEnvironment';

jest.mock('expo-router', () => ({}));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

const STATUS_INTERVAL_MS = 250;

// Jest's default window has a `fontScale` of 2, which selects the compact layout.
Dimensions.set({ window: { width: 390, height: 844, scale: 3, fontScale: 1 } });

/** Every part of the player shows a text, so the texts that render name the parts that do. */
const textSpy = jest.spyOn(textModule, 'Text');

/** Delivers each status in its own `act`, so that React cannot batch them. */
async function playSeconds(seconds) {
  for (let elapsedMs = 0; elapsedMs < seconds * 1000; elapsedMs += STATUS_INTERVAL_MS) {
    await act(() => jest.advanceTimersByTimeAsync(STATUS_INTERVAL_MS));
  }
}

async function recordRenders(startSeconds, durationSeconds) {
  const { runtime, services } = createTestRuntime();
  serveMedia(services);
  const controller = createPlayerController(runtime, startTestWorkout(runtime, [BRIDGE]));
  const onRender = jest.fn();
  controller.open();
  render(
    <RuntimeContext value={runtime}>
      <PlayerContext value={controller}>
        <Profiler id="player" onRender={onRender}>
          <PlayerView onClose={jest.fn()} />
        </Profiler>
      </PlayerContext>
    </RuntimeContext>,
  );
  await playSeconds(startSeconds);
  onRender.mockClear();
  textSpy.mockClear();

  await playSeconds(durationSeconds);
  return {
    commitCount: onRender.mock.calls.length,
    texts: textSpy.mock.calls.map(([props]) => props.children),
  };
}

test('during work only the counter renders, once per repetition', async () => {
  expect(await recordRenders(21, 9)).toEqual({
    commitCount: 3,
    texts: [2, '/8', 3, '/8', 4, '/8'],
  });
});

test('during a rest only the ring renders, once per second', async () => {
  expect(await recordRenders(2, 3)).toEqual({
    commitCount: 3,
    texts: [17, 'seconds', 16, 'seconds', 15, 'seconds'],
  });
});
