import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { catalog } from '@/catalog/catalog';
import { clipAssets } from '@/catalog/clipAssets';
import { isBundledClip, SAMPLE_CLIP_ID } from '@/catalog/coachCatalog';
import clips from '@/catalog/coaching/clips.json';
import { getMusicKey } from '@/engines/script/mediaKeys';
import { COACH_VOICES, MUSIC_LOOP_IDS } from '@/types/coach';
import { buildTestTimeline, createExercise } from '@dev/testing/scriptFixtures';
import { readClipFile } from '@dev/testing/trackFixtures';

const MEDIA_DIRECTORY = join(__dirname, '../../../server/media');
const FRAME_BYTES = 144;
const FRAME_HEADER = 0xfff364c4;
const BYTES_PER_SECOND = 6000;

const bundledIds = Object.keys(clips.bundled);
const downloadedIds = Object.keys(clips.downloaded);

function getTotalBytes(clipIds) {
  return COACH_VOICES.flatMap((voice) =>
    clipIds.map((clipId) => readClipFile(clipId, voice).length),
  ).reduce((sum, bytes) => sum + bytes);
}

function isValidClip(clipId, voice) {
  const bytes = readClipFile(clipId, voice);
  const frameOffsets = Array.from(
    { length: bytes.length / FRAME_BYTES },
    (_, index) => index * FRAME_BYTES,
  );
  return (
    bytes.length === Math.round(catalog.coach.getClipSeconds(clipId, voice) * BYTES_PER_SECOND) &&
    // The byte after the header is 0 when the frame borrows no bits from earlier frames.
    frameOffsets.every(
      (offset) => bytes.readUInt32BE(offset) === FRAME_HEADER && bytes[offset + 4] === 0,
    )
  );
}

describe.each(COACH_VOICES)('the %s voice', (voice) => {
  test('every clip is independent MP3 frames, and as long as the catalog says', () => {
    expect(
      [...bundledIds, ...downloadedIds].filter((clipId) => !isValidClip(clipId, voice)),
    ).toEqual([]);
  });

  test('every bundled clip has an asset', () => {
    expect(new Set(Object.keys(clipAssets[voice]))).toEqual(new Set(bundledIds));
  });
});

test('counts, amounts, tones, closings and the sample need no download', () => {
  const { cues } = buildTestTimeline(
    catalog.exercises.map(({ id, maxAmount }) => createExercise(id, maxAmount, 3)),
  );
  const clipIds = cues
    .filter(({ kind }) => ['count', 'amount', 'tone', 'closing'].includes(kind))
    .flatMap((cue) => cue.clipIds);

  expect([...clipIds, SAMPLE_CLIP_ID].filter((clipId) => !isBundledClip(clipId))).toEqual([]);
});

test('the bundled clips total at most 1 MB', () => {
  expect(getTotalBytes(bundledIds)).toBeLessThanOrEqual(1_000_000);
});

test('the downloaded clips total at most 38 MB', () => {
  expect(getTotalBytes(downloadedIds)).toBeLessThanOrEqual(38_000_000);
});

test.each(MUSIC_LOOP_IDS)('%s is an MPEG-4 audio file', (loopId) => {
  expect(readFileSync(join(MEDIA_DIRECTORY, getMusicKey(loopId))).toString('ascii', 4, 11)).toBe(
    'ftypM4A',
  );
});
