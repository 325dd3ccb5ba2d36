import { describe, expect, it } from 'vitest';

import { MOTIONS } from '.';

describe('MOTIONS', () => {
  const ids = MOTIONS.map(({ id }) => id);

  it('has unique ids', () => {
    expect(ids).toEqual([...new Set(ids)]);
  });
});
