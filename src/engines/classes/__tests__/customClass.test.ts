import { catalog } from '@/catalog/catalog';
import { swapPermanently } from '@/engines/exercises/preferenceChanges';
import { getSwappedPreferences, listSwapOptions } from '@/engines/swaps/swap';
import { recordWorkout } from '@/engines/training/recordWorkout';
import { applyStepBack } from '@/engines/training/steps';
import { getWorkoutSeconds } from '@/engines/workout/durations';
import { CAUTIONS } from '@/types/catalog';
import { CLASS_EFFORTS, CLASS_FOCUSES, CLASS_MINUTES_OPTIONS } from '@/types/classes';
import { createTestPlan, createUser, listIds, START_DATE } from '@dev/testing/programmeFixtures';

import { getClassWorkout } from '../classWorkout';

const MIN_FILLED_SHARE = 0.8;
const SELECTIONS = CLASS_FOCUSES.flatMap((focus) =>
  CLASS_MINUTES_OPTIONS.flatMap((minutes) =>
    CLASS_EFFORTS.map((effort) => ({ kind: 'custom', focus, minutes, effort })),
  ),
);
const BELLY_CLASS = { kind: 'custom', focus: 'belly', minutes: 10, effort: 'strong' };

function getFilledShare({ exercises, minutes }) {
  return getWorkoutSeconds(exercises, catalog, 'normal') / (minutes * 60);
}

/** Returns the sorted exercise ids of `count` classes, each completed before the next is built. */
function playClasses(selection, initialUser, count) {
  let user = initialUser;
  return Array.from({ length: count }, (_, index) => {
    const { exercises } = getClassWorkout(selection, user);
    const source = { kind: 'class', selection };
    const workout = {
      id: String(index),
      source,
      status: 'completed',
      exercises,
      finishedExerciseIds: listIds(exercises),
    };
    user = { ...user, training: recordWorkout(user.training, workout) };
    return listIds(exercises).sort().join();
  });
}

describe.each(['none', ...CAUTIONS])(
  'every focus, length and effort, with the caution %s',
  (caution) => {
    const cautions = caution === 'none' ? [] : [caution];
    let classes;

    beforeAll(() => {
      const user = createUser({ level: 'new' }, { cautions });
      classes = SELECTIONS.map((selection) => ({ selection, ...getClassWorkout(selection, user) }));
    });

    test('fills at least 80% of its time, or says why not', () => {
      const unexplained = classes.filter(
        (entry) => getFilledShare(entry) < MIN_FILLED_SHARE && !entry.shortfall?.isShorter,
      );

      expect(unexplained).toEqual([]);
    });

    test('never outlasts its time', () => {
      expect(classes.filter((entry) => getFilledShare(entry) > 1)).toEqual([]);
    });

    test('has no exercise with that caution', () => {
      const exercises = classes
        .flatMap((entry) => listIds(entry.exercises))
        .map(catalog.getExercise);

      expect(exercises.filter((exercise) => exercise.cautions.includes(caution))).toEqual([]);
    });
  },
);

test('a focus that a caution leaves too small names the caution as the reason', () => {
  const user = createUser({}, { cautions: ['shoulders'] });

  const { shortfall } = getClassWorkout({ ...BELLY_CLASS, focus: 'arms', minutes: 30 }, user);

  expect(shortfall).toMatchObject({ reason: 'cautions', isShorter: true });
});

test('a class has her amounts', () => {
  const amounts = Object.fromEntries(catalog.exercises.map(({ id, maxAmount }) => [id, maxAmount]));

  const { exercises } = getClassWorkout(BELLY_CLASS, createUser({}, {}, { amounts }));

  expect(exercises.map((item) => item.amount)).toEqual(listIds(exercises).map((id) => amounts[id]));
});

test.each([
  ['belly', 5, 'strong', []],
  ['wholeBody', 30, 'stretch', []],
  ['arms', 5, 'stretch', ['shoulders']],
  ['arms', 30, 'light', ['shoulders']],
])(
  'each %s class of %i minutes (%s) differs from the one before',
  (focus, minutes, effort, cautions) => {
    const selection = { kind: 'custom', focus, minutes, effort };

    const classes = playClasses(selection, createUser({}, { cautions }), 15);

    expect(classes.filter((ids, index) => ids === classes[index - 1])).toEqual([]);
  },
);

test.each([
  ['for today', START_DATE],
  ['for good', undefined],
])('a swap %s changes that one exercise', (_, date) => {
  const user = createUser();
  const idsBefore = listIds(getClassWorkout(BELLY_CLASS, user).exercises);
  const original = idsBefore.map(catalog.getExercise).find(({ role }) => role === 'main');
  const target = { kind: 'class', selection: BELLY_CLASS };
  const [{ exerciseId: replacementId }] = listSwapOptions(
    target,
    original,
    createTestPlan(user),
    user,
  );
  const preferences = getSwappedPreferences(user.preferences, {
    exerciseId: original.id,
    replacementId,
    date,
  });

  const { exercises } = getClassWorkout(BELLY_CLASS, { ...user, preferences });

  const expectedIds = idsBefore.map((id) => (id === original.id ? replacementId : id));
  expect(listIds(exercises).sort()).toEqual(expectedIds.sort());
});

test('a step back changes that one exercise, to its previous step', () => {
  const user = createUser();
  const idsBefore = listIds(getClassWorkout(BELLY_CLASS, user).exercises);
  const training = applyStepBack(catalog.getExercise('hundred'), user);

  const { exercises } = getClassWorkout(BELLY_CLASS, { ...user, training });

  expect(idsBefore).toContain('hundred');
  expect(listIds(exercises)).toEqual(
    idsBefore.map((id) => (id === 'hundred' ? 'hundred-prep' : id)),
  );
});

test('a gentle class gets no harder exercise when it already holds the replacement of a swap', () => {
  const user = createUser();
  const preferences = swapPermanently(user.preferences, 'side-plank-on-knees', 'heel-slides');
  const selection = { ...BELLY_CLASS, minutes: 15, effort: 'light' };

  const { exercises } = getClassWorkout(selection, { ...user, preferences });

  expect(listIds(exercises).filter((id) => catalog.getExercise(id).difficulty > 2)).toEqual([]);
});
