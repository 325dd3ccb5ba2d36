import { describe, expect, it } from 'vitest';

import { MOTIONS } from '.';
import { mergePoses } from './authoring';
import exercises from '../../../../src/catalog/exercises.json';
import { REPETITION_SECONDS } from '../motion/motion';

describe('MOTIONS', () => {
  const ids = MOTIONS.map(({ id }) => id);

  it('has unique ids', () => {
    expect(ids).toEqual([...new Set(ids)]);
  });

  it('has only ids from the catalogue', () => {
    expect(exercises.map(({ id }) => id)).toEqual(expect.arrayContaining(ids));
  });

  it('loops once per repetition in every counted move', () => {
    const countedIds = exercises.filter(({ mode }) => mode === 'reps').map(({ id }) => id);
    const loopLengths = MOTIONS.filter(({ id }) => countedIds.includes(id)).map(
      ({ loopSeconds }) => loopSeconds,
    );
    expect(new Set(loopLengths)).toEqual(new Set([REPETITION_SECONDS]));
  });
});

describe('mergePoses', () => {
  it('keeps the angles of a joint that a later pose omits', () => {
    expect(mergePoses({ hip: { flex: 50, abduct: 2 } }, { hip: { flex: 90 } })).toEqual({
      hip: { flex: 90, abduct: 2 },
    });
  });
});
