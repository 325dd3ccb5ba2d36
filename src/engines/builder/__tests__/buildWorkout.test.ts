import { catalog } from '@/catalog/catalog';
import { canRemoveExercise, hideExercise } from '@/engines/exercises/preferenceChanges';
import { getWorkoutSeconds } from '@/engines/workout/durations';
import { AREAS, CAUTIONS } from '@/types/catalog';
import { playProgramme } from '@dev/testing/playProgramme';
import { AREA_SETS, CAUTION_SETS, createUser, listIds } from '@dev/testing/programmeFixtures';
import { createRandom } from '@dev/testing/seededRandom';

import { buildWorkout } from '../buildWorkout';

const EFFORTS = ['stretch', 'light', 'normal', 'strong'];
const MINUTES = [5, 10, 15, 20, 25, 30];

function buildTestWorkout(request, user = createUser()) {
  const fullRequest = {
    areas: ['glutes', 'thighs'],
    minutes: 10,
    effort: 'normal',
    pace: 'normal',
    ...request,
  };
  const { exercises, shortfall } = buildWorkout(fullRequest, user);
  const seconds = getWorkoutSeconds(exercises, catalog, fullRequest.pace);
  return {
    exercises: listIds(exercises).map(catalog.getExercise),
    shortfall,
    filledShare: seconds / (fullRequest.minutes * 60),
  };
}

function createRandomUser(random) {
  const limit = random.pickOne(['minAmount', 'baseAmount', 'maxAmount']);
  const amounts = Object.fromEntries(
    catalog.exercises.map((exercise) => [exercise.id, exercise[limit]]),
  );
  const user = createUser(
    { level: random.pickOne(['new', 'returning']) },
    { cautions: random.pickOne(CAUTION_SETS) },
    { amounts },
  );
  for (const { id } of random.pickSome(catalog.exercises, random.pickOne([0, 0.2, 0.6, 1]))) {
    if (canRemoveExercise(user.preferences, id, catalog))
      user.preferences = hideExercise(user.preferences, id);
  }
  return user;
}

describe('any mix of areas, length, effort, pace, amounts, cautions and hidden exercises', () => {
  const random = createRandom(12);
  const results = Array.from({ length: 1500 }, () => {
    const user = createRandomUser(random);
    const request = {
      areas: random.pickOne(AREA_SETS),
      minutes: random.pickOne(MINUTES),
      effort: random.pickOne(EFFORTS),
      pace: random.pickOne(['normal', 'relaxed']),
    };
    return { request, preferences: user.preferences, ...buildTestWorkout(request, user) };
  });

  it.each(
    Object.entries({
      'opens with a warm-up': ({ exercises }) => exercises[0].role === 'warmUp',
      'ends with a cool-down': ({ exercises }) => exercises.at(-1).role === 'coolDown',
      'has a main exercise unless it is a stretch': ({ exercises, request }) =>
        exercises.some(({ role }) => role === 'main') === (request.effort !== 'stretch'),
      'has no excluded exercise': ({ exercises, preferences }) =>
        exercises.every(
          ({ id, cautions }) =>
            !preferences.hiddenExerciseIds.includes(id) &&
            !cautions.some((caution) => preferences.cautions.includes(caution)),
        ),
      'is never over its time': ({ filledShare }) => filledShare <= 1,
      'says so when it is short': ({ filledShare, shortfall }) =>
        shortfall?.isShorter ? filledShare < 0.85 : filledShare >= 0.85,
      'says so when it leaves the areas': ({ exercises, request, shortfall }) =>
        exercises.some(({ areas }) => !areas.some((area) => request.areas.includes(area))) ===
        (shortfall?.hasSupportingExercises ?? false),
    }),
  )('%s', (_, isSatisfied) => {
    const violations = results.filter((result) => !isSatisfied(result));

    expect(
      violations
        .slice(0, 2)
        .map(({ request, exercises }) => [request, exercises.map(({ id }) => id)]),
    ).toEqual([]);
  });
});

describe('a class', () => {
  it.each(EFFORTS)('fills 80%% of its time at the effort %s, for any length and area', (effort) => {
    const requests = [...AREAS.map((area) => [area]), [...AREAS]].flatMap((areas) =>
      MINUTES.map((minutes) => ({ areas, minutes, effort })),
    );

    const shortRequests = requests.filter(
      (request) => buildTestWorkout(request, createUser({ level: 'new' })).filledShare < 0.8,
    );

    expect(shortRequests).toEqual([]);
  });

  it('is harder at the strong effort than at the normal one', () => {
    const { user } = playProgramme(createUser({ areas: [...AREAS] }), ['justRight']).end;
    const getMeanDifficulty = (effort) => {
      const { exercises } = buildTestWorkout({ areas: AREAS, minutes: 20, effort }, user);
      return exercises.reduce((sum, { difficulty }) => sum + difficulty, 0) / exercises.length;
    };

    expect(getMeanDifficulty('strong')).toBeGreaterThan(getMeanDifficulty('normal'));
  });

  it('has no unknown exercise above her level', () => {
    const { exercises } = buildTestWorkout(
      { areas: ['belly'], minutes: 30, effort: 'strong' },
      createUser({ level: 'new' }),
    );

    expect(Math.max(...exercises.map(({ difficulty }) => difficulty))).toBe(2);
  });

  it.each([
    ['cautions', { cautions: [...CAUTIONS] }],
    ['cautionsAndHiddenExercises', { cautions: ['shoulders'], hiddenExerciseIds: ['hundred'] }],
  ])('gives the reason %s when few exercises are left', (reason, preferences) => {
    const { shortfall } = buildTestWorkout(
      { areas: ['arms'], minutes: 30 },
      createUser({}, preferences),
    );

    expect(shortfall).toMatchObject({ reason, isShorter: true, hasSupportingExercises: true });
  });

  it('supports a loaded flexion with an extension of another area when cautions leave none', () => {
    const requiredChoices = [[catalog.getExercise('half-roll-back')]];

    const { exercises } = buildTestWorkout(
      { areas: ['belly'], requiredChoices },
      createUser({}, { cautions: ['shoulders'] }),
    );

    expect(exercises.map(({ id }) => id)).toContain('half-roll-back');
  });
});
