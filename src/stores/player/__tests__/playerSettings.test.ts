import { updateCoachSettings } from '@/stores/settings/settingsActions';
import { hasClip } from '@dev/testing/fakeMediaServices';
import { BRIDGE } from '@dev/testing/playerFixtures';

import { advanceSeconds, openPlayer } from './openPlayer';

const SET_UP_CLIP_ID = 'bridge.cue';

test('the first loop plays quietly by default', async () => {
  const { track } = await openPlayer([BRIDGE]);

  expect(track.music).toEqual({
    uri: expect.stringContaining('still-water'),
    volume: 0.5,
    keepsOtherAudio: false,
  });
});

test.each([
  [{ music: 'off' }, { uri: undefined, keepsOtherAudio: false }],
  [{ music: 'own' }, { uri: undefined, keepsOtherAudio: true }],
  [{ music: 'steady-pulse' }, { uri: expect.stringContaining('steady-pulse') }],
  [{ musicVolume: 0.8 }, { volume: 0.8 }],
])('%j applies to the running workout', async (changes, expectedMusic) => {
  const { runtime, track } = await openPlayer([BRIDGE]);

  updateCoachSettings(runtime, changes);
  await advanceSeconds(0);

  expect(track.music).toMatchObject(expectedMusic);
});

test('a change of the coaching applies at the same position, and stays paused', async () => {
  const { runtime, controller, track } = await openPlayer([BRIDGE]);
  await advanceSeconds(27);
  controller.pause();

  updateCoachSettings(runtime, { mode: 'countsOnly' });
  await advanceSeconds(1);

  expect(hasClip(track, SET_UP_CLIP_ID)).toBe(false);
  expect(track).toMatchObject({ positionSeconds: 27, isPlaying: false });
});

test('a change of the voice downloads that voice and plays it', async () => {
  const { runtime, track } = await openPlayer([BRIDGE]);

  updateCoachSettings(runtime, { voice: 'male' });
  await advanceSeconds(20);

  expect(hasClip(track, SET_UP_CLIP_ID, 'male')).toBe(true);
  expect(hasClip(track, SET_UP_CLIP_ID, 'female')).toBe(false);
});

test('a workout keeps the pace that it started with', async () => {
  const { runtime, getState } = await openPlayer([{ ...BRIDGE, sets: 2 }], {
    prepare: ({ runtime: preparedRuntime }) =>
      updateCoachSettings(preparedRuntime, { pace: 'relaxed' }),
  });

  updateCoachSettings(runtime, { pace: 'normal', mode: 'brief' });
  await advanceSeconds(44);

  expect(getState()).toMatchObject({ segment: { kind: 'rest' }, count: 20 });
});
