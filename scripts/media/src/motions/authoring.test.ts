import { describe, expect, it } from 'vitest';

import { mergePoses } from './authoring';

describe('mergePoses', () => {
  it('keeps the angles of a joint that a later pose omits', () => {
    expect(mergePoses({ hip: { flex: 50, abduct: 2 } }, { hip: { flex: 90 } })).toEqual({
      hip: { flex: 90, abduct: 2 },
    });
  });
});
