import { describe, expect, test } from 'vitest';

import { getSeamRatio, SAMPLE_RATE } from './measurement';
import { getLoopSeconds, listNotes, parseBar } from './score';
import { SCORES } from './scores';

const AAC_FRAME_SAMPLES = 1024;

function createSine(cycleCount) {
  return Float32Array.from({ length: 64_000 }, (_, index) =>
    Math.sin((2 * Math.PI * cycleCount * index) / 64_000),
  );
}

test('a bar is read as chords, notes and rests', () => {
  expect(parseBar('C4+Eb4:2 - F#4', 1)).toEqual([
    { pitch: 60, startBeat: 4, endBeat: 6 },
    { pitch: 63, startBeat: 4, endBeat: 6 },
    { pitch: 66, startBeat: 7, endBeat: 8 },
  ]);
});

test('a bar with three beats is refused', () => {
  expect(() => parseBar('C4:3', 0)).toThrow('bar must have 4 beats');
});

test('a loop that ends in phase has no click at its seam', () => {
  expect(getSeamRatio(createSine(200))).toBeCloseTo(1);
});

test('a loop that ends out of phase has a click at its seam', () => {
  expect(getSeamRatio(createSine(200.25))).toBeGreaterThan(10);
});

describe.each(Object.entries(SCORES))('%s', (_, score) => {
  test('lasts a whole number of AAC frames, so that the encoder appends no silence', () => {
    expect((getLoopSeconds(score) * SAMPLE_RATE) % AAC_FRAME_SAMPLES).toBe(0);
  });

  test('every part ends with the loop', () => {
    expect(score.parts.filter(({ bars }) => score.barCount % bars.length !== 0)).toEqual([]);
  });

  test('uses the seven notes of one key', () => {
    const notes = score.parts.flatMap((part) => listNotes(part, score.barCount));

    expect(new Set(notes.map(({ pitch }) => pitch % 12)).size).toBe(7);
  });
});
