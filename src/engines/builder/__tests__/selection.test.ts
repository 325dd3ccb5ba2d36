import { catalog } from '@/catalog/catalog';
import { AREAS } from '@/types/catalog';
import { createUser, listIds } from '@dev/testing/programmeFixtures';

import { buildWorkout } from '../buildWorkout';
import { createItem } from '../items';
import { createBalanceScorer, getHistoryScore } from '../score';

const REQUEST = { areas: AREAS, minutes: 10, effort: 'normal', pace: 'normal' };
const POINTS = Object.fromEntries(catalog.exercises.map(({ id }) => [id, 3]));

/** Returns a user who knows every exercise, and played each of `workouts`, newest first. */
function createExperiencedUser(workouts = [], amounts = {}) {
  const recentWorkouts = workouts.map((ids) => ({
    setCounts: Object.fromEntries(ids.map((id) => [id, 1])),
  }));
  return createUser({}, {}, { points: POINTS, recentWorkouts, amounts });
}

function buildIds(request, user = createExperiencedUser()) {
  return listIds(buildWorkout({ ...REQUEST, ...request }, user).exercises);
}

function getScore(id, request, user = createExperiencedUser()) {
  return getHistoryScore(catalog.getExercise(id), { ...REQUEST, ...request }, user);
}

describe('the steps of a build', () => {
  it('repeat as many main exercises as the request asks for', () => {
    const previousIds = ['bridge', 'toe-taps', 'floor-angel'];

    const ids = buildIds({ repeatCount: 3 }, createExperiencedUser([previousIds, previousIds]));

    expect(ids).toEqual(expect.arrayContaining(previousIds));
  });

  it('add a main exercise for an area whose exercises all score low', () => {
    const armIds = catalog.exercises
      .filter(({ areas }) => areas.includes('arms'))
      .map(({ id }) => id);

    const ids = buildIds({ areas: ['glutes', 'arms'] }, createExperiencedUser([armIds, armIds]));

    expect(ids.filter((id) => armIds.includes(id)).map(catalog.getExercise)).toContainEqual(
      expect.objectContaining({ role: 'main' }),
    );
  });

  it('give a 20-minute workout a second warm-up', () => {
    const roles = buildIds({ minutes: 20 }).map((id) => catalog.getExercise(id).role);

    expect(roles.slice(0, 2)).toEqual(['warmUp', 'warmUp']);
  });

  it('pass over a long cool-down in a short workout', () => {
    const user = createExperiencedUser([['chest-opener']], { 'book-opening': 28 });
    const candidates = ['chin-nod', 'bridge', 'chest-opener', 'book-opening'].map(
      catalog.getExercise,
    );

    expect(buildIds({ candidates }, user).at(-1)).toBe('chest-opener');
  });

  it('stop at the number of exercises, however short they are', () => {
    const amounts = Object.fromEntries(
      catalog.exercises.map(({ id, minAmount }) => [id, minAmount]),
    );
    const setRanges = Object.fromEntries(
      catalog.exercises.map(({ id }) => [id, { min: 1, max: 1 }]),
    );

    expect(buildIds({ setRanges }, createExperiencedUser([], amounts))).toHaveLength(12);
  });

  it('take supporting exercises of difficulty 1 and 2 only', () => {
    const user = createUser({}, { cautions: ['shoulders'] }, { points: POINTS });

    const exercises = buildIds({ areas: ['arms'], minutes: 20, effort: 'strong' }, user).map(
      catalog.getExercise,
    );

    const supporting = exercises.filter(({ areas }) => !areas.includes('arms'));
    expect(Math.max(...supporting.map(({ difficulty }) => difficulty))).toBe(2);
  });
});

describe('the score', () => {
  it.each([
    ['in both of the last two workouts', [['bridge'], ['bridge']], -7],
    ['in the last workout', [['bridge'], []], -1.5],
    ['three workouts ago', [[], [], ['bridge']], 3.5],
    ['in no recent workout', [[]], 8],
  ])('of an exercise that was %s', (_, workouts, expected) => {
    expect(getScore('bridge', {}, createExperiencedUser(workouts))).toBe(expected);
  });

  it('falls from the first area, to another of its areas, to support for the trunk, to the rest', () => {
    const ids = ['straight-leg-raise', 'bridge', 'knee-folds', 'triceps-floor-press'];

    expect(ids.map((id) => getScore(id, { areas: ['thighs'] }))).toEqual([8, 6.5, 5, 1]);
  });

  it('favours a harder exercise more, the stronger the effort', () => {
    const scores = ['light', 'normal', 'strong'].map((effort) =>
      getScore('bridge-hold', { effort }),
    );

    expect(scores).toEqual([7, 8.5, 9]);
  });

  it('favours the early steps among unknown exercises', () => {
    expect(getScore('heel-slides', {}, createUser())).toBeGreaterThan(
      getScore('knee-press', {}, createUser()),
    );
  });
});

it('lowers a second step of a progression, and a second unknown exercise', () => {
  const user = createExperiencedUser([[], []]);
  user.training.points = { 'bridge-hold': 1, clam: 1 };
  const getBalanceScore = createBalanceScorer(
    [createItem(catalog.getExercise('bridge'), 1, user)],
    user,
  );

  const scores = ['bridge-hold', 'dart', 'clam'].map(catalog.getExercise).map(getBalanceScore);

  expect(scores).toEqual([-2, -1, 0]);
});
