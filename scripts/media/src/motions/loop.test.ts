import { describe, expect, it } from 'vitest';

import { createLoop } from './loop';

function createMotion(id) {
  return {
    id,
    camera: { azimuth: 0, elevation: 10 },
    pose: {},
    contacts: {},
    keyframes: [{ time: 0 }],
  };
}

describe('createLoop', () => {
  it.each([
    ['bridge', 3],
    ['teaser', 6],
    ['dead-bug', 6],
    ['saw', 12],
  ])('times %s from the catalogue', (id, expectedSeconds) => {
    expect(createLoop(createMotion(id)).loopSeconds).toBe(expectedSeconds);
  });

  it('rejects a timed move without loopSeconds', () => {
    expect(() => createLoop(createMotion('hundred'))).toThrow('needs loopSeconds');
  });

  it('rejects an id that is not in the catalogue', () => {
    expect(() => createLoop(createMotion('cartwheel'))).toThrow('not in the catalogue');
  });
});
