import { catalog } from '@/catalog/catalog';

import { getWorkoutSeconds } from '../durations';

test('a workout lasts its rests, its repetitions and a 6 s closing', () => {
  const exercises = [{ exerciseId: 'bridge', amount: 8, sets: 2 }];

  expect(getWorkoutSeconds(exercises, catalog)).toBe(2 * (20 + 8 * 3) + 6);
});
