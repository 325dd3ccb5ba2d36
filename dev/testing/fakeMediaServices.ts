import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { catalog } from '@/catalog/catalog';
import { createDirectoryMediaCache } from '@/services/mediaCache/directoryMediaCache';

const ROOT_DIRECTORY = join(__dirname, '../..');
const STATUS_INTERVAL_MS = 250;

/** Reads a real clip by its bundled id or its media key. */
export function readClipFile(clipId: string) {
  const path = clipId.endsWith('.wav') ? `server/media/${clipId}` : `assets/voice/${clipId}.wav`;
  return readFileSync(join(ROOT_DIRECTORY, path));
}

function computeMd5(bytes: Uint8Array) {
  return createHash('md5').update(bytes).digest('hex');
}

/** A track that advances with the fake timers and reports its status as a phone does. */
function createFakeTrack(layout, options) {
  const track = {
    layout,
    options,
    positionSeconds: 0,
    isPlaying: false,
    isReleased: false,
    play: () => void (track.isPlaying = true),
    pause: () => void (track.isPlaying = false),
    seek: jest.fn(async (positionSeconds) => void (track.positionSeconds = positionSeconds)),
    getStatus: () => ({ positionSeconds: track.positionSeconds, isPlaying: track.isPlaying }),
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
    readBundledClip: async (clipId) => readClipFile(clipId),
    openTrack: jest.fn(async (layout, options) => {
      coachAudio.track = createFakeTrack(layout, options);
      return coachAudio.track;
    }),
  };
  return coachAudio;
}

function createMemoryDirectory() {
  const files = new Map();
  const directory = {
    files,
    /** Answers a download. `serveMedia` implements it. */
    fetchBytes: jest.fn(),
    listNames: async () => [...files.keys()],
    describe: async (name) => ({ size: files.get(name).length, uri: `file:///media/${name}` }),
    computeMd5: async (name) => computeMd5(files.get(name)),
    readBytes: async (name) => files.get(name),
    async download({ url }, name, signal) {
      // Like Android, it leaves a partial file when the transfer fails.
      files.set(name, Buffer.alloc(1));
      const abortion = new Promise((_, reject) => signal.addEventListener('abort', reject));
      files.set(name, await Promise.race([directory.fetchBytes(url), abortion]));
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

/**
 * Makes the fake API serve the real voice clips and a stub for each video. Returns the served
 * bytes by key, which a test may change.
 */
export function serveMedia({ api, mediaCache }) {
  const servedFiles = new Map(
    catalog.exercises.flatMap(({ nameAudioKey, cueAudioKey, demoVideoKey }) => [
      [nameAudioKey, readClipFile(nameAudioKey)],
      [cueAudioKey, readClipFile(cueAudioKey)],
      [demoVideoKey, Buffer.from(demoVideoKey)],
    ]),
  );
  api.getMediaManifest = jest.fn(async () =>
    [...servedFiles].map(([key, bytes]) => ({ key, size: bytes.length, md5: computeMd5(bytes) })),
  );
  api.getMediaRequest = (key) => ({ url: key, headers: {} });
  mediaCache.directory.fetchBytes.mockImplementation(async (key) => servedFiles.get(key));
  return servedFiles;
}
