import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { createFile, MP4BoxBuffer } from 'mp4box';

import { catalog } from '@/catalog/catalog';
import { REP_SECONDS } from '@/engines/workout/durations';

const MEDIA_DIRECTORY = join(__dirname, '../../../server/media');
const STILLS_DIRECTORY = join(__dirname, '../../../assets/stills');
const MAX_VIDEO_BYTES = 200_000;

const { exercises } = catalog;

function readVideo(demoVideoKey) {
  return readFileSync(join(MEDIA_DIRECTORY, demoVideoKey));
}

function readTracks(demoVideoKey) {
  const file = createFile();
  file.appendBuffer(
    MP4BoxBuffer.fromArrayBuffer(new Uint8Array(readVideo(demoVideoKey)).buffer, 0),
  );
  return file.getInfo().tracks;
}

describe.each(exercises)('$id', ({ id, demoVideoKey }) => {
  test('the video has one H.264 track and no audio track', () => {
    expect(readTracks(demoVideoKey).map(({ codec }) => codec)).toEqual([
      expect.stringMatching(/^avc1\./),
    ]);
  });

  test('the video has a 3:2 aspect ratio', () => {
    const [{ video }] = readTracks(demoVideoKey);
    expect(video.width / video.height).toBe(3 / 2);
  });

  test('the video is at most 200 KB', () => {
    expect(readVideo(demoVideoKey).length).toBeLessThanOrEqual(MAX_VIDEO_BYTES);
  });

  test('the still is a WebP file', () => {
    const still = readFileSync(join(STILLS_DIRECTORY, `${id}.webp`));
    expect([still.toString('ascii', 0, 4), still.toString('ascii', 8, 12)]).toEqual([
      'RIFF',
      'WEBP',
    ]);
  });
});

test.each(exercises.filter(({ mode }) => mode === 'reps'))(
  'the video of $id lasts exactly one repetition',
  ({ demoVideoKey }) => {
    const [track] = readTracks(demoVideoKey);
    expect(track.samples_duration / track.timescale).toBe(REP_SECONDS);
  },
);

test('no two exercises share a video', () => {
  const hashes = exercises.map(({ demoVideoKey }) =>
    createHash('sha256').update(readVideo(demoVideoKey)).digest('hex'),
  );
  expect(new Set(hashes).size).toBe(exercises.length);
});
