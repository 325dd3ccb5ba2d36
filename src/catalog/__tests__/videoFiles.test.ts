import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { createFile, MP4BoxBuffer } from 'mp4box';

import { catalog } from '@/catalog/catalog';

const MEDIA_DIRECTORY = join(__dirname, '../../../server/media');
const MAX_BYTES_PER_SECOND = 200_000 / 3;
const MAX_TOTAL_BYTES = 42_000_000;

const videos = catalog.exercises.flatMap((exercise) =>
  [exercise.demoVideoKey, `${exercise.id}.dark.mp4`].map((key) => ({ key, exercise })),
);

function readVideo(key) {
  return readFileSync(join(MEDIA_DIRECTORY, key));
}

function readTracks(key) {
  const file = createFile();
  file.appendBuffer(MP4BoxBuffer.fromArrayBuffer(new Uint8Array(readVideo(key)).buffer, 0));
  return file.getInfo().tracks;
}

function readLoopSeconds(key) {
  const [track] = readTracks(key);
  return track.samples_duration / track.timescale;
}

describe.each(videos)('$key', ({ key }) => {
  test('has one H.264 track and no audio track', () => {
    expect(readTracks(key).map(({ codec }) => codec)).toEqual([expect.stringMatching(/^avc1\./)]);
  });

  test('has a 3:2 aspect ratio', () => {
    const [{ video }] = readTracks(key);
    expect(video.width / video.height).toBe(3 / 2);
  });

  test('is at most 200 KB per 3 s of loop', () => {
    expect(readVideo(key).length / readLoopSeconds(key)).toBeLessThanOrEqual(MAX_BYTES_PER_SECOND);
  });
});

test.each(videos.filter(({ exercise }) => exercise.mode === 'reps'))(
  '$key lasts exactly one repetition, or one on each side if it alternates',
  ({ key, exercise: { secondsPerRep, isAlternating } }) => {
    expect(readLoopSeconds(key)).toBe(isAlternating ? 2 * secondsPerRep : secondsPerRep);
  },
);

test('no two videos are the same', () => {
  const hashes = videos.map(({ key }) => createHash('sha256').update(readVideo(key)).digest('hex'));
  expect(new Set(hashes).size).toBe(videos.length);
});

test('all videos together are at most 42 MB', () => {
  const totalBytes = videos.reduce((sum, { key }) => sum + readVideo(key).length, 0);
  expect(totalBytes).toBeLessThanOrEqual(MAX_TOTAL_BYTES);
});
