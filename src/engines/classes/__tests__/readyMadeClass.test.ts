import { catalog } from '@/catalog/catalog';
import { isAllowed } from '@/engines/training/user';
import { READY_MADE_IDS } from '@/types/classes';
import { CAUTION_SETS, createUser, listIds, START_DATE } from '@dev/testing/programmeFixtures';

import { getClassWorkout } from '../classWorkout';
import { READY_MADE_CLASSES } from '../readyMadeClasses';

function getWorkout(id, user) {
  return getClassWorkout({ kind: 'readyMade', id }, user);
}

function listClassIds(id, user) {
  return listIds(getWorkout(id, user).exercises);
}

describe.each(READY_MADE_IDS)('%s', (id) => {
  const { moves } = READY_MADE_CLASSES[id];

  test('is played as listed by someone who knows every exercise', () => {
    const points = Object.fromEntries(catalog.exercises.map((exercise) => [exercise.id, 1]));

    expect(listClassIds(id, createUser({}, {}, { points }))).toEqual(moves.map(([first]) => first));
  });

  test('keeps at least four exercises, all allowed and each once, under every set of cautions', () => {
    const failures = CAUTION_SETS.filter((cautions) => {
      const user = createUser({ level: 'new' }, { cautions });
      const exercises = listClassIds(id, user).map(catalog.getExercise);
      const allowed = new Set(
        exercises.filter((exercise) => isAllowed(exercise, user.preferences)),
      );
      return allowed.size < Math.max(4, exercises.length);
    });

    expect(failures).toEqual([]);
  });

  test('has other exercises, and says why, when all of its own are hidden', () => {
    const hiddenExerciseIds = moves.flat();

    const { exercises, shortfall } = getWorkout(id, createUser({}, { hiddenExerciseIds }));

    expect(exercises).not.toEqual([]);
    expect(listIds(exercises).filter((other) => hiddenExerciseIds.includes(other))).toEqual([]);
    expect(shortfall.reason).toBe('hiddenExercises');
  });
});

test('Classical mat has easier steps, in order, for the moves that she has not learned', () => {
  const user = createUser({}, {}, { points: { 'roll-up': 1 } });

  expect(listClassIds('classical-mat', user).slice(2, 5)).toEqual([
    'hundred-prep',
    'roll-up',
    'single-leg-circles',
  ]);
});

test('a swap takes the position of the exercise that it replaces', () => {
  const daySwaps = { date: START_DATE, replacements: { 'hundred-prep': 'knee-folds' } };

  expect(listClassIds('classical-mat', createUser({}, { daySwaps }))[2]).toBe('knee-folds');
});

test('a move that a caution leaves without a stand-in makes the class shorter, with the reason', () => {
  const { shortfall } = getWorkout('stiff-back', createUser({}, { cautions: ['knees'] }));

  expect(shortfall).toMatchObject({ reason: 'cautions', isShorter: true });
});
