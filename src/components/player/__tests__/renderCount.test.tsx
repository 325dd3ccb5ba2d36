import { act, render } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { PlayerView } from '@/components/player/PlayerView';
import { PlayerContext } from '@/components/player/usePlayer';
import * as textModule from '@/components/ui/Text';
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
  const controller = createPlayerController(runtime, startTestWorkout(runtime, [BRIDGE]), 'Glutes');
  controller.open();
  render(
    <RuntimeContext value={runtime}>
      <PlayerContext value={controller}>
        <PlayerView onClose={jest.fn()} onOpenSound={jest.fn()} />
      </PlayerContext>
    </RuntimeContext>,
  );
  await playSeconds(startSeconds);
  textSpy.mockClear();

  await playSeconds(durationSeconds);
  const isCaption = (text) => /[.?!]$/.test(text);
  return textSpy.mock.calls.map(([props]) => props.children).filter((text) => !isCaption(text));
}

test('apart from the caption, a repetition renders only the count and the two breaths', async () => {
  const texts = await recordRenders(21, 3);

  expect(texts.sort()).toEqual(['2', 'Breathe in', 'Breathe out']);
});

test('apart from the caption, a rest renders only the ring, once per second', async () => {
  expect(await recordRenders(2, 3)).toEqual(['17', '16', '15']);
});
