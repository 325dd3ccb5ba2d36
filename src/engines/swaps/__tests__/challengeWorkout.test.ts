import { catalog } from '@/catalog/catalog';
import { getWorkoutSeconds } from '@/engines/workout/durations';
import { CAUTIONS } from '@/types/catalog';
import { CAUTION_SETS, createUser, listIds, START_DATE } from '@dev/testing/programmeFixtures';

import { getChallengeShortfall, getChallengeWorkout } from '../challengeWorkout';

const DAY_IDS = ['glute-squeeze', 'bridge', 'marching-bridge', 'clam', 'figure-four-stretch'];
const CHALLENGE = { ...catalog.challenges[0], area: 'glutes', dailyExerciseIds: [DAY_IDS] };

function listDayIds(preferences, training?) {
  return listIds(getChallengeWorkout(CHALLENGE, 1, createUser({}, preferences, training)));
}

function listAddedIds(preferences, training?) {
  return listDayIds(preferences, training).filter((id) => !DAY_IDS.includes(id));
}

describe('getChallengeWorkout', () => {
  it('has one set of each listed exercise, in order, at her amounts', () => {
    const workout = getChallengeWorkout(
      CHALLENGE,
      1,
      createUser({}, {}, { amounts: { bridge: 12 } }),
    );

    expect(listIds(workout)).toEqual(DAY_IDS);
    expect(workout[1]).toEqual({ exerciseId: 'bridge', amount: 12, sets: 1 });
  });

  it('substitutes a similar exercise for a cautioned one', () => {
    expect(listAddedIds({ cautions: ['shoulders'] })).toEqual(['side-lying-leg-lift']);
  });

  it('plays her replacement for an exercise that she swapped for good', () => {
    expect(
      listAddedIds({ hiddenExerciseIds: ['clam'], replacements: { clam: 'fire-hydrant' } }),
    ).toEqual(['fire-hydrant']);
  });

  it.each([
    [START_DATE, ['donkey-kick']],
    ['2027-01-10', []],
  ])('with a day swap of %s adds %j', (date, expected) => {
    expect(listAddedIds({ daySwaps: { date, replacements: { clam: 'donkey-kick' } } })).toEqual(
      expected,
    );
  });

  it('substitutes another exercise when her replacement is listed already', () => {
    expect(listAddedIds({ hiddenExerciseIds: ['clam'], replacements: { clam: 'bridge' } })).toEqual(
      ['side-lying-leg-lift'],
    );
  });

  it('plays the previous step after a step back', () => {
    expect(listAddedIds({}, { steppedBackIds: ['marching-bridge'] })).toEqual(['bridge-hold']);
  });

  it('leaves out an exercise that awaits its introduction', () => {
    const ids = listDayIds(
      { cautions: ['lowerBack'] },
      { pendingIntroductionIds: ['marching-bridge'] },
    );

    expect(ids).not.toContain('marching-bridge');
  });

  it('ends a cycle of replacements', () => {
    const replacements = { clam: 'donkey-kick', 'donkey-kick': 'clam' };

    expect(listDayIds({ hiddenExerciseIds: ['clam', 'donkey-kick'], replacements })).toHaveLength(
      5,
    );
  });

  it('takes main exercises from other areas, and says so, when its whole area is hidden', () => {
    const hiddenExerciseIds = catalog.exercises
      .filter(({ areas }) => areas.includes('glutes'))
      .map(({ id }) => id);
    const user = createUser({}, { hiddenExerciseIds });

    const workout = getChallengeWorkout(CHALLENGE, 1, user);

    expect(listIds(workout).map((id) => catalog.getExercise(id).role)).toContain('main');
    expect(getChallengeShortfall(CHALLENGE, 1, workout, user)).toMatchObject({
      reason: 'hiddenExercises',
      uncoveredAreas: ['glutes'],
    });
  });

  it('throws for a dayNumber outside the challenge', () => {
    expect(() => getChallengeWorkout(CHALLENGE, 2, createUser())).toThrow('dayNumber must be 1-1');
  });

  it.each(catalog.challenges)('has no cautioned or repeated exercise in $id', (challenge) => {
    const faultyDays = CAUTION_SETS.flatMap((cautions) =>
      [1, 14, 28].filter((dayNumber) => {
        const ids = listIds(
          getChallengeWorkout(challenge, dayNumber, createUser({}, { cautions })),
        );
        const isCautioned = (id) =>
          catalog.getExercise(id).cautions.some((own) => cautions.includes(own));
        return ids.length === 0 || new Set(ids).size < ids.length || ids.some(isCautioned);
      }),
    );

    expect(faultyDays).toEqual([]);
  });
});

describe('the finale with any one caution', () => {
  const cases = catalog.challenges.flatMap((challenge) =>
    CAUTIONS.map((caution) => {
      const user = createUser({ level: 'new' }, { cautions: [caution] });
      return {
        name: `${challenge.id} with the ${caution} caution`,
        firstDay: getChallengeWorkout(challenge, 1, user),
        finale: getChallengeWorkout(challenge, 28, user),
      };
    }),
  );

  it('is longer than day 1', () => {
    const getSeconds = (exercises) => getWorkoutSeconds(exercises, catalog, 'normal');

    const failures = cases.filter(
      ({ firstDay, finale }) => getSeconds(finale) <= getSeconds(firstDay),
    );

    expect(failures.map(({ name }) => name)).toEqual([]);
  });

  it('has a main exercise that day 1 lacks', () => {
    const failures = cases.filter(({ firstDay, finale }) =>
      listIds(finale).every(
        (id) => catalog.getExercise(id).role !== 'main' || listIds(firstDay).includes(id),
      ),
    );

    expect(failures.map(({ name }) => name)).toEqual([]);
  });
});
