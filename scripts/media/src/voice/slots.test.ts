import { expect, test } from 'vitest';

import { slots } from './clips';
import { findSlotOverruns } from './slots';

test('a sequence that is longer than its slot is reported once', () => {
  const slot = { clipIds: ['20', '4'], maxSeconds: 3 };
  expect(findSlotOverruns([slot, slot], () => 2)).toEqual(['20 + 4 lasts 4.00 s, maximum 3 s']);
});

test('a sequence that fills its slot exactly is accepted', () => {
  expect(findSlotOverruns([{ clipIds: ['20', '4'], maxSeconds: 3 }], () => 1.5)).toEqual([]);
});

test('the slot of an amount above 20 holds the tens, the units, the unit and the sides', () => {
  expect(slots).toContainEqual({ clipIds: ['20', '4', 'seconds', 'each-side'], maxSeconds: 3 });
});
