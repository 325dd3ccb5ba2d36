import { z } from 'zod/v3';

import { catalog } from '@/catalog/catalog';
import { getDayKind, getWeekNumber } from '@/engines/challenges/challengeDays';
import { getWorkoutSeconds } from '@/engines/workout/durations';
import { AREAS, CHALLENGE_DAY_COUNT } from '@/types/catalog';

const MAX_DIFFICULTY = { gentle: 2, stronger: 4 };

/** The exercises that each description names as the challenge's result. */
const PROMISED_EXERCISE_IDS = {
  'core-foundations': ['dead-bug', 'forearm-plank-on-knees'],
  'stronger-core': ['hundred', 'scissors', 'roll-up', 'forearm-plank'],
  'wake-up-your-glutes': ['bridge-hold', 'clam', 'donkey-kick'],
  'glute-power': ['marching-bridge', 'single-leg-bridge', 'kneeling-side-kick'],
  'steady-legs': ['straight-leg-raise', 'bridge-hold', 'inner-thigh-lift'],
  'stronger-thighs': ['kneeling-lean-back', 'single-leg-bridge'],
  'easy-arms': ['box-push-up'],
  'arm-strength': ['knee-push-up', 'reverse-tabletop', 'forearm-plank', 'side-plank'],
  'back-to-basics': ['dart', 'bird-dog'],
  'stronger-back': ['dart', 'swan-press', 'swimming'],
  'stand-taller': ['chest-opener', 'prone-t-lift'],
  'strong-and-upright': ['saw', 'swan-press', 'breaststroke'],
};

const challengeSchema = z.strictObject({
  id: z.string().regex(/^[a-z]+(-[a-z]+)*$/),
  title: z.string().min(1).max(24),
  description: z.string().regex(/^[A-Z][^.]+\.$/),
  area: z.enum(AREAS),
  intensity: z.enum(['gentle', 'stronger']),
  coverExerciseId: z.string(),
  weekNames: z.array(z.string().min(1).max(24)).length(4),
  dailyExerciseIds: z.array(z.array(z.string()).min(4).max(13)).length(CHALLENGE_DAY_COUNT),
});

const { challenges } = catalog;

function isLoadedFlexion({ role, spine }) {
  return role === 'main' && spine === 'flexion';
}

function createDay(exerciseIds, dayIndex) {
  const exercises = exerciseIds.map(catalog.getExercise);
  const items = exercises.map(({ id, baseAmount }) => ({
    exerciseId: id,
    amount: baseAmount,
    sets: 1,
  }));
  return {
    dayNumber: dayIndex + 1,
    exercises,
    mainExercises: exercises.filter(({ role }) => role === 'main'),
    seconds: getWorkoutSeconds(items, catalog, 'normal'),
  };
}

test('every entry matches the Challenge type', () => {
  expect(z.array(challengeSchema).safeParse(challenges).error?.issues).toBeUndefined();
});

test.each(AREAS)('%s has one gentle and one stronger challenge', (area) => {
  const areaChallenges = challenges.filter((challenge) => challenge.area === area);
  expect(areaChallenges.map(({ intensity }) => intensity)).toEqual(['gentle', 'stronger']);
});

test.each(['id', 'title', 'coverExerciseId'])('each challenge has its own %s', (field) => {
  expect(new Set(challenges.map((challenge) => challenge[field])).size).toBe(challenges.length);
});

describe.each(challenges)('$id', (challenge) => {
  const days = challenge.dailyExerciseIds.map(createDay);
  const lightDays = days.filter(({ dayNumber }) => getDayKind(dayNumber) === 'light');
  const regularDays = days.filter(({ dayNumber }) => getDayKind(dayNumber) === 'regular');
  const finale = days.at(-1);

  function listRegularSeconds(weekNumber) {
    return regularDays
      .filter(({ dayNumber }) => getWeekNumber(dayNumber) === weekNumber)
      .map(({ seconds }) => seconds);
  }

  function findDayNumbers(predicate) {
    return days.filter(predicate).map(({ dayNumber }) => dayNumber);
  }

  test('contains its cover exercise', () => {
    expect(challenge.dailyExerciseIds.flat()).toContain(challenge.coverExerciseId);
  });

  test('never exceeds the difficulty of its intensity', () => {
    const difficulties = days.flatMap(({ exercises }) =>
      exercises.map(({ difficulty }) => difficulty),
    );
    expect(Math.max(...difficulties)).toBeLessThanOrEqual(MAX_DIFFICULTY[challenge.intensity]);
  });

  test('starts with a day of at most 5.5 minutes', () => {
    expect(days[0].seconds).toBeLessThanOrEqual(330);
  });

  test.each([2, 3, 4])('week %i starts longer than the week before it', (weekNumber) => {
    expect(listRegularSeconds(weekNumber)[0]).toBeGreaterThan(
      listRegularSeconds(weekNumber - 1)[0],
    );
  });

  test.each([2, 3, 4])('week %i brings a new main move', (weekNumber) => {
    const earlierIds = challenge.dailyExerciseIds.slice(0, (weekNumber - 1) * 7).flat();
    const weekExercises = days
      .filter(({ dayNumber }) => getWeekNumber(dayNumber) === weekNumber)
      .flatMap((day) => day.mainExercises);
    expect(weekExercises.filter(({ id }) => !earlierIds.includes(id))).not.toEqual([]);
  });

  test('the finale is the longest day', () => {
    expect(findDayNumbers(({ seconds }) => seconds >= finale.seconds)).toEqual([28]);
  });

  test('the finale has what the description promises', () => {
    expect(finale.exercises.map(({ id }) => id)).toEqual(
      expect.arrayContaining(PROMISED_EXERCISE_IDS[challenge.id]),
    );
  });

  test('the finale has no move that she meets for the first time', () => {
    const earlierIds = challenge.dailyExerciseIds.slice(0, -1).flat();
    expect(finale.exercises.filter(({ id }) => !earlierIds.includes(id))).toEqual([]);
  });

  test('a light day is shorter than every regular day of its week', () => {
    for (const { dayNumber, seconds } of lightDays) {
      expect(seconds).toBeLessThan(Math.min(...listRegularSeconds(getWeekNumber(dayNumber))));
    }
  });

  test('a light day has no loaded flexion and no move above difficulty 2', () => {
    const exercises = lightDays.flatMap((day) => day.exercises);
    expect(
      exercises.filter((exercise) => isLoadedFlexion(exercise) || exercise.difficulty > 2),
    ).toEqual([]);
  });

  test('no two days are equal', () => {
    expect(new Set(challenge.dailyExerciseIds.map(String)).size).toBe(CHALLENGE_DAY_COUNT);
  });

  test('a day runs warm-ups, then main moves, then cool-downs', () => {
    expect(
      findDayNumbers(
        ({ exercises }) =>
          !/^(warmUp)+(main)+(coolDown)+$/.test(exercises.map(({ role }) => role).join('')),
      ),
    ).toEqual([]);
  });

  test('a day has no move twice', () => {
    expect(findDayNumbers(({ exercises }) => new Set(exercises).size < exercises.length)).toEqual(
      [],
    );
  });

  test("most main moves of a day work the challenge's area", () => {
    expect(
      findDayNumbers(({ mainExercises }) => {
        const areaExercises = mainExercises.filter(({ areas }) => areas.includes(challenge.area));
        return areaExercises.length * 2 <= mainExercises.length;
      }),
    ).toEqual([]);
  });

  test('the main moves of a day visit each position once', () => {
    expect(
      findDayNumbers(({ mainExercises }) => {
        const positions = mainExercises.map(({ position }) => position);
        const visits = positions.filter((position, index) => position !== positions[index - 1]);
        return new Set(visits).size < visits.length;
      }),
    ).toEqual([]);
  });

  test('a day has at most two loaded-flexion moves in a row', () => {
    expect(
      findDayNumbers(({ exercises }) =>
        exercises.some(
          (_, index) => index >= 2 && exercises.slice(index - 2, index + 1).every(isLoadedFlexion),
        ),
      ),
    ).toEqual([]);
  });

  test('an extension move follows the last loaded flexion of a day', () => {
    expect(
      findDayNumbers(
        ({ exercises }) =>
          exercises.findLastIndex(isLoadedFlexion) >
          exercises.findLastIndex(({ spine }) => spine === 'extension'),
      ),
    ).toEqual([]);
  });
});
