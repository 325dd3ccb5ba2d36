import { act, renderHook } from '@testing-library/react-native';

import { useLoopingVideo } from '@/components/media/useLoopingVideo';

const STEP_SECONDS = 0.25;
const LOOP_SECONDS = 3;

/** Plays eight loops and a half, and returns how far the video is then behind the track. */
async function measureLagSeconds(loopGapSeconds) {
  let elapsedSeconds = 0;
  const options = { uri: 'bridge.mp4', isPlaying: true, getElapsedSeconds: () => elapsedSeconds };
  const { result } = renderHook(() => useLoopingVideo(options));
  await act(async () => {});
  const { player } = result.current;

  while (elapsedSeconds < 8.5 * LOOP_SECONDS) {
    elapsedSeconds += STEP_SECONDS;
    player.advance(STEP_SECONDS, loopGapSeconds);
  }
  return (elapsedSeconds % LOOP_SECONDS) - player.currentTime;
}

test.each([0.06, 0.2])(
  'a video that loses %d s in each loop stays within 150 ms',
  async (loopGapSeconds) => {
    expect(Math.abs(await measureLagSeconds(loopGapSeconds))).toBeLessThanOrEqual(0.15);
  },
);

test('a smaller error causes no seek', async () => {
  expect(await measureLagSeconds(0.01)).toBeCloseTo(0.08);
});
