import { expect, test } from 'vitest';

import { getLevelingGainDb } from './audio';

function createSquareWave(amplitude) {
  return Array.from({ length: 3200 }, (_, index) => (index % 2 === 0 ? amplitude : -amplitude));
}

test('the gain brings a -30 dBFS signal to -18 dBFS', () => {
  expect(getLevelingGainDb(createSquareWave(1036))).toBeCloseTo(12, 1);
});

test('a pause does not change the gain', () => {
  expect(getLevelingGainDb([...createSquareWave(1036), ...createSquareWave(0)])).toBeCloseTo(12, 1);
});

test('the gain keeps the peak at or below -1 dBFS', () => {
  expect(getLevelingGainDb([16384, ...createSquareWave(1036)])).toBeCloseTo(5, 1);
});
