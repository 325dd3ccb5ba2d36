import { catalog } from '@/catalog/catalog';

import { getExerciseSeconds, getWorkoutSeconds } from '../durations';

test.each([
  ['a repetition lasts 3 s', 'bridge', 8, 1, 20 + 8 * 3],
  ['a slow repetition lasts 6 s', 'teaser', 3, 1, 20 + 3 * 6],
  ['a hold lasts its amount', 'bridge-hold', 20, 1, 20 + 20],
  ['sets are 10 s apart', 'bridge', 8, 2, 20 + 24 + 10 + 24],
  ['a side switch takes 8 s', 'clam', 8, 1, 20 + 24 + 8 + 24],
  ['alternating sides have no switch', 'toe-taps', 6, 1, 20 + 18 + 18],
])('%s', (_title, exerciseId, amount, sets, expectedSeconds) => {
  expect(getExerciseSeconds({ exerciseId, amount, sets }, catalog, 'normal')).toBe(expectedSeconds);
});

test('sets are 20 s apart at the relaxed pace', () => {
  const item = { exerciseId: 'bridge', amount: 8, sets: 2 };

  expect(getExerciseSeconds(item, catalog, 'relaxed')).toBe(20 + 24 + 20 + 24);
});

test('a workout ends with a 6 s closing', () => {
  const exercises = [{ exerciseId: 'bridge', amount: 8, sets: 1 }];

  expect(getWorkoutSeconds(exercises, catalog, 'normal')).toBe(20 + 24 + 6);
});
