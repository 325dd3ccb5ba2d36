import { expect, test } from 'vitest';

import { formatWait } from '../src/common/formatWait.js';

test.for([
  [1, '1 second'],
  [60, '1 minute'],
  [841, '15 minutes'],
  [3600, '1 hour'],
  [3601, '1 hour 1 minute'],
  [86_000, '23 hours 54 minutes'],
] as const)('case 68: formats a wait of %i seconds as "%s"', ([seconds, expected]) => {
  expect(formatWait(seconds)).toBe(expected);
});
