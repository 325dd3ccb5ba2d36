import { catalog } from '@/catalog/catalog';
import { getWorkoutSeconds } from '@/engines/workout/durations';
import { playProgramme } from '@dev/testing/playProgramme';
import { createTestPlan, createUser, listIds } from '@dev/testing/programmeFixtures';

import { listSwapOptions, swapInPlan } from '../swap';
import { listReplacements } from '../swapOptions';

describe('every offered swap in a plan workout', () => {
  const swaps = [['belly'], ['back', 'glutes', 'arms']]
    .flatMap((areas) => playProgramme(createUser({ areas }), ['justRight'], 20).states)
    .filter((_, index) => index % 3 === 0)
    .flatMap(({ plan, user }) =>
      listIds(plan.nextWorkout.exercises)
        .map(catalog.getExercise)
        .flatMap((original) =>
          listSwapOptions({ kind: 'plan' }, original, plan, user).map((option) => {
            const swap = { exerciseId: original.id, replacementId: option.exerciseId };
            const after = swapInPlan(plan, swap, user).nextWorkout.exercises;
            const exercises = listIds(after).map(catalog.getExercise);
            return { original, option, before: plan.nextWorkout.exercises, after, exercises, user };
          }),
        ),
    );

  it('changes that exercise alone, to the amount and sets that were shown', () => {
    const sortItems = (items) => items.map((item) => JSON.stringify(item)).sort();

    expect(swaps.length).toBeGreaterThan(100);
    expect(swaps.map(({ after }) => sortItems(after))).toEqual(
      swaps.map(({ before, original, option }) =>
        sortItems(before.map((item) => (item.exerciseId === original.id ? option : item))),
      ),
    );
  });

  it.each(
    Object.entries({
      role: ({ original, option }) => catalog.getExercise(option.exerciseId).role === original.role,
      time: ({ after }) => getWorkoutSeconds(after, catalog, 'normal') <= 600,
      areas: ({ exercises, user }) =>
        user.answers.areas.every((area) => exercises.some(({ areas }) => areas.includes(area))),
      extension: ({ exercises }) =>
        !exercises.some(({ role, spine }) => role === 'main' && spine === 'flexion') ||
        exercises.some(({ spine }) => spine === 'extension'),
    }),
  )('keeps the %s', (_, isSatisfied) => {
    expect(swaps.filter((swap) => !isSatisfied(swap)).map(({ option }) => option)).toEqual([]);
  });
});

describe('listReplacements', () => {
  it.each([
    [2, false],
    [3, true],
  ])('with %i points for a step offers the next one above her level: %s', (points, expected) => {
    const user = createUser({ level: 'new' }, {}, { points: { 'bridge-hold': points } });
    const workout = {
      exercises: [{ exerciseId: 'bridge-hold', amount: 20, sets: 1 }],
      areas: ['glutes'],
      minutes: 10,
    };

    const ids = listIds(listReplacements(workout, catalog.getExercise('bridge-hold'), user));

    expect(ids.includes('marching-bridge')).toBe(expected);
  });
});

it('offers no swap for the last cool-down that suits every caution', () => {
  const user = createUser(
    { areas: ['thighs'] },
    { cautions: ['knees', 'shoulders'], hiddenExerciseIds: ['chest-opener'] },
  );

  expect(
    listSwapOptions(
      { kind: 'plan' },
      catalog.getExercise('hamstring-stretch'),
      createTestPlan(user),
      user,
    ),
  ).toEqual([]);
});
