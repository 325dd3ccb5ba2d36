import { createHash } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { catalog } from '@/catalog/catalog';
import { getVideoKey } from '@/catalog/downloadKeys';
import { getMusicKey } from '@/engines/script/mediaKeys';
import { createDirectoryMediaCache } from '@/services/mediaCache/directoryMediaCache';
import { MUSIC_LOOP_IDS } from '@/types/coach';

import { readClipFile } from './trackFixtures';

const STATUS_INTERVAL_MS = 250;

/** Returns whether the fake track plays the clip. */
export function hasClip({ file }, clipId: string, voice = 'female') {
  return Buffer.from(file.buffer).includes(readClipFile(clipId, voice));
}

function computeMd5(bytes: Uint8Array) {
  return createHash('md5').update(bytes).digest('hex');
}

/** A track that advances with the fake timers and reports its status as a phone does. */
function createFakeTrack(file, options) {
  const track = {
    file,
    options,
    music: options.music,
    positionSeconds: 0,
    isPlaying: false,
    isReleased: false,
    play: () => void (track.isPlaying = true),
    pause: () => void (track.isPlaying = false),
    seek: jest.fn(async (positionSeconds) => void (track.positionSeconds = positionSeconds)),
    getStatus: () => ({ positionSeconds: track.positionSeconds, isPlaying: track.isPlaying }),
    replaceTrack: jest.fn(async (newFile) => {
      Object.assign(track, { file: newFile, positionSeconds: 0, isPlaying: false });
    }),
    setMusic: (music) => void (track.music = music),
    emitStatus: () => options.onStatus(track.getStatus()),
    release() {
      clearInterval(interval);
      Object.assign(track, { isPlaying: false, isReleased: true });
    },
  };
  const interval = setInterval(() => {
    if (!track.isPlaying) return;
    track.positionSeconds += STATUS_INTERVAL_MS / 1000;
    track.emitStatus();
  }, STATUS_INTERVAL_MS);
  return track;
}

function createFakeCoachAudio() {
  const coachAudio = {
    /** The track that was opened last. */
    track: undefined,
    /** The sample that is playing, with its volume. */
    sample: undefined,
    readBundledClip: async (clipId, voice) => readClipFile(clipId, voice),
    openSample: async (source) => ({
      play: (volume) => void (coachAudio.sample = { ...source, volume }),
      release: () => void (coachAudio.sample = undefined),
    }),
    openTrack: jest.fn(async (file, options) => {
      coachAudio.track = createFakeTrack(file, options);
      return coachAudio.track;
    }),
  };
  return coachAudio;
}

function createMemoryDirectory() {
  const files = new Map();
  const getUri = (name) => `file:///media/${name}`;
  const directory = {
    files,
    /** Answers a download. `serveMedia` implements it. */
    fetchBytes: jest.fn(),
    listEntries: async () => [...files.keys()].map((name) => ({ name, uri: getUri(name) })),
    getUri: async (name) => getUri(name),
    computeMd5: async (name) => computeMd5(files.get(name)),
    readBytes: async (name) => files.get(name),
    async download({ url }, name, signal) {
      // Like Android, it leaves a partial file when the transfer fails.
      files.set(name, Buffer.alloc(1));
      const abortRejection = new Promise((_, reject) => signal.addEventListener('abort', reject));
      files.set(name, await Promise.race([directory.fetchBytes(url), abortRejection]));
    },
    async rename(name, newName) {
      files.set(newName, files.get(name));
      files.delete(name);
    },
    remove: async (name) => void files.delete(name),
    getAvailableBytes: jest.fn(() => Infinity),
  };
  return directory;
}

/** The real media cache on a directory in memory, and a coach without sound. */
export function createFakeMediaServices() {
  const directory = createMemoryDirectory();
  return {
    coachAudio: createFakeCoachAudio(),
    mediaCache: { ...createDirectoryMediaCache(directory), directory },
  };
}

let serverClips;
const md5Values = new WeakMap();

/** Read once per test file, because there are thousands. */
function readServerClips() {
  const directory = join(__dirname, '../../server/media');
  serverClips ??= readdirSync(directory)
    .filter((key) => key.endsWith('.mp3'))
    .map((key) => [key, readFileSync(join(directory, key))]);
  return serverClips;
}

function describeFile([key, bytes]) {
  if (!md5Values.has(bytes)) md5Values.set(bytes, computeMd5(bytes));
  return { key, size: bytes.length, md5: md5Values.get(bytes) };
}

/**
 * Makes the fake API serve the real voice clips, and a stub for each video and music loop. Returns
 * the served bytes by key, which a test may change.
 */
export function serveMedia({ api, mediaCache }) {
  const stubKeys = [
    ...catalog.exercises.flatMap((exercise) => [
      getVideoKey(exercise, 'light'),
      getVideoKey(exercise, 'dark'),
    ]),
    ...MUSIC_LOOP_IDS.map(getMusicKey),
  ];
  const servedFiles = new Map([
    ...readServerClips(),
    ...stubKeys.map((key) => [key, Buffer.from(key)]),
  ]);
  api.getMediaManifest = jest.fn(async () => [...servedFiles].map(describeFile));
  api.getMediaRequest = (key) => ({ url: key, headers: {} });
  mediaCache.directory.fetchBytes.mockImplementation(async (key) => servedFiles.get(key));
  return servedFiles;
}

/** Makes `mock` answer as it did, `delayMs` later. */
export function delayResponses(mock, delayMs) {
  const respond = mock.getMockImplementation();
  mock.mockImplementation(async (...parameters) => {
    await new Promise((resolve) => setTimeout(resolve, delayMs));
    return respond(...parameters);
  });
}
