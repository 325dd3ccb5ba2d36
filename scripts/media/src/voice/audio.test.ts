import { expect, test } from 'vitest';

import { getLevelingGainDb } from './audio';

function createSquareWave(amplitude) {
  return Array.from({ length: 4800 }, (_, index) => (index % 2 === 0 ? amplitude : -amplitude));
}

test('the gain brings a -30 dBFS signal to -11 dBFS', () => {
  expect(getLevelingGainDb(createSquareWave(1036))).toBeCloseTo(19, 1);
});

test('a pause does not change the gain', () => {
  expect(getLevelingGainDb([...createSquareWave(1036), ...createSquareWave(0)])).toBeCloseTo(19, 1);
});
