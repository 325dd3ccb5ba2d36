import { catalog } from '@/catalog/catalog';
import { buildTimeline } from '@/engines/workout/timeline';
import { layOutTrack } from '@/engines/workout/trackLayout';
import { findWavSamples } from '@/engines/workout/wav';
import { readClipFile } from '@dev/testing/fakeMediaServices';
import { BRIDGE } from '@dev/testing/playerFixtures';

import { joinTrackChunks } from '../../../../dev/joinTrackChunks';

const SAMPLE_RATE = 16_000;
const SPEECH_PEAK = 2000;

const samplesByClipId = new Map();

function getSamples(clipId) {
  if (!samplesByClipId.has(clipId)) {
    samplesByClipId.set(clipId, findWavSamples(readClipFile(clipId)));
  }
  return samplesByClipId.get(clipId);
}

function composeWav(timeline, clips = timeline.clipIds.map((id) => [id, getSamples(id)])) {
  return Buffer.from(joinTrackChunks(layOutTrack(timeline, new Map(clips))));
}

function getPeak(wav, startSeconds, endSeconds) {
  let peak = 0;
  for (let index = startSeconds * SAMPLE_RATE; index < endSeconds * SAMPLE_RATE; index++) {
    peak = Math.max(peak, Math.abs(wav.readInt16LE(44 + 2 * index)));
  }
  return peak;
}

function listCueFaults({ cues, durationSeconds }) {
  return cues.flatMap(({ startSeconds, endSeconds, clipIds }, index) => {
    const byteCount = clipIds.reduce((sum, clipId) => sum + getSamples(clipId).length, 0);
    const isTooLong = byteCount / 2 / SAMPLE_RATE > endSeconds - startSeconds;
    const isOverlapping = endSeconds > (cues[index + 1]?.startSeconds ?? durationSeconds);
    return isTooLong || isOverlapping ? [{ clipIds, isTooLong, isOverlapping }] : [];
  });
}

test.each(['full', 'countsOnly'])(
  'in %s mode, the real clips fit and no cues overlap, for every exercise and amount',
  (mode) => {
    const faults = catalog.exercises.flatMap(({ id, minAmount, maxAmount }) => {
      const exercises = Array.from({ length: maxAmount - minAmount + 1 }, (_, index) => ({
        exerciseId: id,
        amount: minAmount + index,
        sets: 3,
      }));
      return listCueFaults(buildTimeline(exercises, catalog, mode));
    });

    expect(faults).toEqual([]);
  },
);

test('the track has speech at every count and silence between the counts', () => {
  const wav = composeWav(buildTimeline([BRIDGE], catalog, 'full'));

  for (let startSeconds = 20; startSeconds < 44; startSeconds += 3) {
    expect(getPeak(wav, startSeconds, startSeconds + 0.25)).toBeGreaterThan(SPEECH_PEAK);
    expect(getPeak(wav, startSeconds + 1.5, startSeconds + 3)).toBe(0);
  }
});

test('the track is a WAV file as long as the timeline', () => {
  const wav = composeWav(buildTimeline([BRIDGE], catalog, 'full'));

  expect(wav.subarray(8, 40)).toEqual(readClipFile('1').subarray(8, 40));
  expect(wav.readUInt32LE(4)).toBe(wav.length - 8);
  expect(findWavSamples(wav).length).toBe(50 * SAMPLE_RATE * 2);
});

test('a clip that is longer than its slot is cut at the end of the slot', () => {
  const longClip = new Uint8Array(30 * SAMPLE_RATE * 2).fill(64);

  const wav = composeWav(buildTimeline([BRIDGE], catalog, 'full'), [['bridge.cue.wav', longClip]]);

  expect(getPeak(wav, 13.5, 13.75)).toBeGreaterThan(SPEECH_PEAK);
  expect(getPeak(wav, 13.75, 50)).toBe(0);
});

test('findWavSamples skips a metadata chunk', () => {
  const clip = readClipFile('1');
  const metadata = Buffer.from('LIST\x03\0\0\0abc\0', 'latin1');

  const samples = findWavSamples(
    Buffer.concat([clip.subarray(0, 36), metadata, clip.subarray(36)]),
  );

  expect(samples.equals(clip.subarray(44))).toBe(true);
});

test.each([
  ['another sample rate', (clip) => clip.fill(0x44, 24, 25)],
  ['two channels', (clip) => clip.fill(2, 22, 23)],
  ['a truncated header', (clip) => clip.subarray(0, 30)],
  ['a web page', () => Buffer.from('<html>Sign in to Wi-Fi</html>')],
])('findWavSamples refuses %s', (_, damageClip) => {
  expect(findWavSamples(damageClip(readClipFile('1')))).toBeUndefined();
});
