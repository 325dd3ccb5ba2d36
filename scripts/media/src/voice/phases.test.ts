import { expect, test } from 'vitest';

import exerciseTexts from '../../../../src/catalog/coaching/exerciseTexts.json';
import { MOTIONS } from '../motions';

/** Its video flutters and shows no breath. */
const UNSYNCHRONIZED_ID = 'swimming';

test('the phase cues of a timed exercise repeat with its video', () => {
  const mismatches = MOTIONS.filter(({ id, loopSeconds }) => {
    const { phases, exit } = exerciseTexts[id];
    const cycleSeconds = phases.reduce((sum, { seconds }) => sum + seconds, 0);
    return exit && id !== UNSYNCHRONIZED_ID && cycleSeconds !== loopSeconds;
  });

  expect(mismatches.map(({ id }) => id)).toEqual([]);
});
