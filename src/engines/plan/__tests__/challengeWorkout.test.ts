import { catalog } from '@/catalog/catalog';
import { CAUTIONS, CHALLENGE_DAY_COUNT } from '@/types/catalog';

import { getChallengeWorkout } from '../challengeWorkout';
import {
  CAUTION_SETS,
  createContext,
  createProgression,
  getExercises,
  listAreaExerciseIds,
  listIds,
  TODAY,
  TOMORROW,
} from './planFixtures';
import { listSafetyViolations } from './ruleViolations';

const GLUTES_DAY = ['glute-squeeze', 'bridge', 'clam', 'donkey-kick', 'figure-four-stretch'];
const challenge = {
  ...catalog.challenges[0],
  area: 'glutes' as const,
  dailyExerciseIds: [GLUTES_DAY],
};

function getFirstDay(preferences = {}, date = TODAY) {
  return getChallengeWorkout(challenge, 1, date, createContext({}, preferences));
}

function listChallengeViolations(listedChallenge, dayNumber: number, preferences) {
  const context = createContext({ level: 'new' }, preferences);
  const workout = getChallengeWorkout(listedChallenge, dayNumber, TODAY, context);
  return listSafetyViolations(workout, context).map(
    (rule) => `${rule}: ${listedChallenge.id} day ${dayNumber}`,
  );
}

describe('getChallengeWorkout', () => {
  it('returns one set of each listed exercise, in order', () => {
    expect(getFirstDay()).toMatchObject(GLUTES_DAY.map((exerciseId) => ({ exerciseId, sets: 1 })));
  });

  it('uses the current amounts', () => {
    const context = createContext({}, {}, createProgression({ amounts: { bridge: 13 } }));

    expect(getChallengeWorkout(challenge, 1, TODAY, context)[1].amount).toBe(13);
  });

  it('substitutes an exercise of the same area for a cautioned one', () => {
    const workout = getFirstDay({ cautions: ['wrists'] });

    const added = getExercises(workout).filter(({ id }) => !GLUTES_DAY.includes(id));
    expect(added).toMatchObject([{ role: 'main', areas: expect.arrayContaining(['glutes']) }]);
  });

  it('applies a permanent replacement', () => {
    const workout = getFirstDay({ replacements: { bridge: 'frog-bridge' } });

    expect(listIds(workout)[1]).toBe('frog-bridge');
  });

  it('substitutes another exercise when the replacement is already listed', () => {
    const workout = getFirstDay({ replacements: { bridge: 'clam' } });

    expect(new Set(listIds(workout)).size).toBe(GLUTES_DAY.length);
  });

  it('keeps the original when its replacement is cautioned', () => {
    const workout = getFirstDay({ replacements: { clam: 'fire-hydrant' }, cautions: ['wrists'] });

    expect(listIds(workout)).toContain('clam');
  });

  it('terminates on a cycle of replacements', () => {
    const workout = getFirstDay({
      replacements: { bridge: 'frog-bridge', 'frog-bridge': 'bridge' },
    });

    expect(workout).toHaveLength(GLUTES_DAY.length);
  });

  it.each([
    [TODAY, 'frog-bridge'],
    [TOMORROW, 'bridge'],
  ])('applies a day swap on its date only: %s has %s', (date, expected) => {
    const daySwaps = { date: TODAY, replacements: { bridge: 'frog-bridge' } };

    expect(listIds(getFirstDay({ daySwaps }, date))[1]).toBe(expected);
  });

  it('ignores a day swap whose target is already listed', () => {
    const daySwaps = { date: TODAY, replacements: { bridge: 'clam' } };

    expect(listIds(getFirstDay({ daySwaps }))).toEqual(GLUTES_DAY);
  });

  it('takes main exercises from other areas when its whole area is hidden', () => {
    const workout = getFirstDay({ hiddenExerciseIds: listAreaExerciseIds('glutes') });

    expect(getExercises(workout).filter(({ role }) => role === 'main')).toHaveLength(3);
  });

  it('throws for a dayNumber outside the challenge', () => {
    expect(() => getChallengeWorkout(catalog.challenges[0], 29, TODAY, createContext())).toThrow(
      'dayNumber must be 1-28, received 29',
    );
  });

  it('is playable for all 64 caution sets in every challenge', () => {
    const violations = catalog.challenges.flatMap((listed) =>
      CAUTION_SETS.flatMap((cautions, index) =>
        listChallengeViolations(listed, (index % CHALLENGE_DAY_COUNT) + 1, { cautions }),
      ),
    );

    expect(violations).toEqual([]);
  });

  it('is playable on every day with all cautions and its whole area hidden', () => {
    const violations = catalog.challenges.flatMap((listed) =>
      listed.dailyExerciseIds.flatMap((_, dayIndex) =>
        listChallengeViolations(listed, dayIndex + 1, {
          cautions: [...CAUTIONS],
          hiddenExerciseIds: listAreaExerciseIds(listed.area),
        }),
      ),
    );

    expect(violations).toEqual([]);
  });
});
