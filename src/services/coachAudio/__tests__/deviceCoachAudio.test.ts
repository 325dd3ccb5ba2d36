import { createAudioPlayer, setAudioModeAsync, setIsAudioActiveAsync } from 'expo-audio';
import { AppState, Platform } from 'react-native';

import { TrackWriteError } from '@/services/coachAudio/coachAudio';
import { createDeviceCoachAudio } from '@/services/coachAudio/deviceCoachAudio';
import { files, File, writeBytes } from '@dev/testing/expoFileSystemMock';

jest.mock('expo-file-system', () => require('@dev/testing/expoFileSystemMock'));
jest.mock('expo-asset', () => ({
  Asset: { fromModule: () => ({ downloadAsync: async () => ({ localUri: 'bundle/1.wav' }) }) },
}));
jest.mock('expo-audio', () => ({
  createAudioPlayer: jest.fn(),
  setAudioModeAsync: jest.fn(async () => {}),
  setIsAudioActiveAsync: jest.fn(async () => {}),
}));

const IS_IOS = Platform.OS === 'ios';
const LAYOUT = [
  { offset: 0, bytes: Uint8Array.of(1, 2) },
  { offset: 6, bytes: Uint8Array.of(3, 4) },
];

async function openTrack(overrides) {
  const player = {
    paused: true,
    addListener: jest.fn(() => ({ remove: jest.fn() })),
    setActiveForLockScreen: jest.fn(),
    seekTo: jest.fn(),
    play: jest.fn(),
    pause: jest.fn(),
    clearLockScreenControls: jest.fn(),
    remove: jest.fn(),
    release: jest.fn(),
  };
  createAudioPlayer.mockReturnValue(player);
  const options = {
    title: 'Glutes',
    keepsMusicPlaying: false,
    onStatus: jest.fn(),
    onError: jest.fn(),
    ...overrides,
  };
  const track = await createDeviceCoachAudio().openTrack(LAYOUT, options);
  return { track, player, options, emitStatus: player.addListener.mock.calls[0][1] };
}

beforeEach(() => {
  jest.clearAllMocks();
  files.clear();
  AppState.currentState = 'active';
});

test('it reads a bundled clip through its local URI', async () => {
  files.set('bundle/1.wav', Buffer.from('one'));

  expect(String(await createDeviceCoachAudio().readBundledClip('1'))).toBe('one');
});

test('it writes the track sparsely into the cache directory and plays that file', async () => {
  await openTrack();

  const [[uri, bytes]] = files;
  expect(uri).toMatch(/^cache\/tracks\/.+\.wav$/);
  expect([...bytes]).toEqual([1, 2, 0, 0, 0, 0, 3, 4]);
  expect(writeBytes).toHaveBeenCalledTimes(2);
  expect(createAudioPlayer).toHaveBeenCalledWith(
    { uri },
    { updateInterval: 250, keepAudioSessionActive: true },
  );
});

test('it deletes old tracks', async () => {
  files.set('cache/tracks/old.wav', Buffer.alloc(1));

  await openTrack();

  expect(new File('cache/tracks/old.wav').exists).toBe(false);
});

test('a failed write rejects with TrackWriteError and leaves no file', async () => {
  writeBytes.mockImplementationOnce(() => {
    throw new Error('ENOSPC');
  });

  await expect(openTrack()).rejects.toThrow(TrackWriteError);
  expect(files.size).toBe(0);
});

test.each([
  [false, IS_IOS ? 'mixWithOthers' : 'doNotMix'],
  [true, IS_IOS ? 'mixWithOthers' : 'duckOthers'],
])('with keepsMusicPlaying %s it plays locked and silenced in mode %s', async (keeps, mode) => {
  await openTrack({ keepsMusicPlaying: keeps });

  expect(setAudioModeAsync).toHaveBeenCalledWith({
    playsInSilentMode: true,
    shouldPlayInBackground: true,
    allowsRecording: false,
    interruptionMode: mode,
  });
});

test('it activates the lock screen once on Android, and never on iOS', async () => {
  const { player } = await openTrack();

  const androidCall = [
    true,
    { title: 'Glutes' },
    { isLiveStream: true, showSeekForward: false, showSeekBackward: false },
  ];
  expect(player.setActiveForLockScreen.mock.calls).toEqual(IS_IOS ? [] : [androidCall]);
});

test('in the background, Android creates no player until the app returns', async () => {
  AppState.currentState = 'background';

  const opening = openTrack();
  await new Promise(setImmediate);

  expect(createAudioPlayer).toHaveBeenCalledTimes(IS_IOS ? 1 : 0);
  for (const [, listener] of AppState.addEventListener.mock.calls) listener('active');
  await opening;
  expect(createAudioPlayer).toHaveBeenCalledTimes(1);
});

test.each([
  ['a seek', { isLoaded: false, playing: true }],
  ['a pause on the lock screen', { isLoaded: true, playing: false }],
])('Android requests the audio focus once when playback resumes after %s', async (_, status) => {
  const { player, emitStatus } = await openTrack();
  player.playing = true;
  emitStatus({ isLoaded: true, playing: true });
  emitStatus(status);
  player.play.mockClear();

  emitStatus({ isLoaded: true, playing: true });
  emitStatus({ isLoaded: true, playing: true });

  expect(player.play).toHaveBeenCalledTimes(IS_IOS ? 0 : 1);
});

test('a status from before a pause does not resume the track', async () => {
  const { player, emitStatus } = await openTrack();
  player.playing = false;

  emitStatus({ isLoaded: true, playing: true });

  expect(player.play).not.toHaveBeenCalled();
});

test('it seeks with no tolerance', async () => {
  const { track, player } = await openTrack();

  await track.seek(44);

  expect(player.seekTo).toHaveBeenCalledWith(44, 0, 0);
});

test.each([
  ['a pause from outside', true, false],
  ['buffering', false, true],
])('it tells %s by the paused property', async (_, paused, isPlaying) => {
  const { player, options, emitStatus } = await openTrack();
  player.paused = paused;

  emitStatus({ isLoaded: true, playing: false, currentTime: 12 });

  expect(options.onStatus).toHaveBeenCalledWith({ positionSeconds: 12, isPlaying });
});

test('it passes on an error, and no status while the track is not loaded', async () => {
  const { options, emitStatus } = await openTrack();

  emitStatus({ isLoaded: false, playing: false, currentTime: 0 });
  emitStatus({ isLoaded: false, error: 'Source error' });

  expect(options.onStatus).not.toHaveBeenCalled();
  expect(options.onError).toHaveBeenCalledTimes(1);
});

test('release pauses, clears the lock screen, unregisters, releases and deletes the track', async () => {
  const { track, player } = await openTrack();

  track.release();

  const [pauseOrder, clearOrder, removeOrder, releaseOrder] = [
    player.pause,
    player.clearLockScreenControls,
    player.remove,
    player.release,
  ].map((method) => method.mock.invocationCallOrder[0]);
  expect(pauseOrder).toBeLessThan(clearOrder);
  expect(clearOrder).toBeLessThan(removeOrder);
  expect(removeOrder).toBeLessThan(releaseOrder);
  expect(files.size).toBe(0);
});

test('release deactivates the session on iOS only', async () => {
  (await openTrack()).track.release();

  expect(setIsAudioActiveAsync.mock.calls).toEqual(IS_IOS ? [[false]] : []);
});
