import { expect, test } from '@playwright/test';

import { composeLongestTrack } from '../dev/testing/trackFixtures';
import { COACH_VOICES } from '../src/types/coach';

const MAX_ERROR_SECONDS = 0.12;
/** -40 dBFS. */
const SOUND_THRESHOLD = 0.01;
/** A seek to this offset of a count lands inside the spoken word. */
const WORD_OFFSET_SECONDS = 0.2;
const SEEK_COUNT = 4;

async function decodeWithMpg123(file: Uint8Array) {
  const { MPEGDecoder } = await import('mpg123-decoder');
  const decoder = new MPEGDecoder();
  await decoder.ready;
  const { channelData, sampleRate, errors } = decoder.decode(file);
  decoder.free();
  return { samples: channelData[0], sampleRate, errors };
}

function listCounts({ cues }) {
  return cues.filter(({ kind }) => kind === 'count');
}

for (const voice of COACH_VOICES) {
  test(`a decoder finds each count of the ${voice} voice within 120 ms of its time`, async () => {
    const { timeline, file } = composeLongestTrack({ voice });

    const { samples, sampleRate, errors } = await decodeWithMpg123(file);

    const delays = listCounts(timeline).map(({ startSeconds }) => {
      const startIndex = Math.round(startSeconds * sampleRate);
      return (
        samples.subarray(startIndex).findIndex((sample) => Math.abs(sample) > SOUND_THRESHOLD) /
        sampleRate
      );
    });
    expect(errors).toEqual([]);
    expect(samples.length / sampleRate).toBeCloseTo(timeline.durationSeconds, 1);
    expect(delays.length).toBeGreaterThan(100);
    // A count that began early would have sound at its very first sample.
    expect(Math.min(...delays)).toBeGreaterThan(0);
    expect(Math.max(...delays)).toBeLessThanOrEqual(MAX_ERROR_SECONDS);
  });
}

/**
 * Runs in the page. Seeks into a word, and returns the time from the first sound to the next word.
 * The time is counted in samples on the audio thread, so a busy machine does not change it.
 */
async function measureTimeToNextWord({ positionSeconds, threshold }) {
  const processorSource = `registerProcessor('meter', class extends AudioWorkletProcessor {
    process([[samples = []]]) {
      if (!samples.some((sample) => Math.abs(sample) > ${threshold})) return true;
      this.firstSoundTime ??= currentTime;
      if (currentTime - this.lastSoundTime > 1) this.port.postMessage(currentTime - this.firstSoundTime);
      this.lastSoundTime = currentTime;
      return true;
    }
  })`;
  const context = new AudioContext({ latencyHint: 'playback' });
  await context.audioWorklet.addModule(
    URL.createObjectURL(new Blob([processorSource], { type: 'text/javascript' })),
  );
  const meter = new AudioWorkletNode(context, 'meter');
  const track = await (await fetch('/track.mp3')).blob();
  const audio = new Audio(URL.createObjectURL(track));
  context.createMediaElementSource(audio).connect(meter).connect(context.destination);
  audio.currentTime = positionSeconds;
  await audio.play();
  const seconds = await new Promise<number>(
    (resolve) => (meter.port.onmessage = ({ data }) => resolve(data)),
  );
  audio.pause();
  await context.close();
  return seconds;
}

test('after a seek anywhere in the track, the next count is within 120 ms of its time', async ({
  page,
}) => {
  const { timeline, file } = composeLongestTrack({ mode: 'countsOnly' });
  await page.route('/track.mp3', (route) =>
    route.fulfill({ body: Buffer.from(file), contentType: 'audio/mpeg' }),
  );
  await page.route('/blank', (route) =>
    route.fulfill({ body: '<p>Track</p>', contentType: 'text/html' }),
  );
  await page.goto('/blank');
  // Audio may start only after a gesture.
  await page.getByText('Track').click();
  const pairs = timeline.cues
    .map((cue, index) => [cue, timeline.cues[index + 1]])
    .filter(
      ([cue, next]) =>
        cue.kind === 'count' && next?.kind === 'count' && next.startSeconds - cue.endSeconds > 1.5,
    );

  const errorsSeconds = [];
  for (let index = 0; index < SEEK_COUNT; index++) {
    const [cue, next] = pairs[Math.round((index / (SEEK_COUNT - 1)) * (pairs.length - 1))];
    const positionSeconds = cue.startSeconds + WORD_OFFSET_SECONDS;
    const seconds = await page.evaluate(measureTimeToNextWord, {
      positionSeconds,
      threshold: SOUND_THRESHOLD,
    });
    errorsSeconds.push(Math.abs(positionSeconds + seconds - next.startSeconds));
  }

  expect(Math.max(...errorsSeconds)).toBeLessThanOrEqual(MAX_ERROR_SECONDS);
});
