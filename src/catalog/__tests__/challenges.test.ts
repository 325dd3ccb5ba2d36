import { z } from 'zod/v3';

import { catalog } from '@/catalog/catalog';
import { getWorkoutSeconds } from '@/engines/workout/durations';
import { AREAS, CHALLENGE_DAY_COUNT } from '@/types/catalog';

const MAX_DIFFICULTY = { gentle: 2, stronger: 3 };

const challengeSchema = z.strictObject({
  id: z.string().regex(/^[a-z]+(-[a-z]+)*$/),
  title: z.string().min(1).max(24),
  description: z.string().regex(/^[A-Z][^.]+\.$/),
  area: z.enum(AREAS),
  intensity: z.enum(['gentle', 'stronger']),
  coverExerciseId: z.string(),
  dailyExerciseIds: z.array(z.array(z.string()).min(4).max(12)).length(CHALLENGE_DAY_COUNT),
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
    seconds: getWorkoutSeconds(items, catalog),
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
  const lightDays = days.filter(({ dayNumber }) => dayNumber % 7 === 0);
  const regularDays = days.filter(({ dayNumber }) => dayNumber % 7 !== 0);

  function findDayNumbers(predicate) {
    return days.filter(predicate).map(({ dayNumber }) => dayNumber);
  }

  test('contains its cover exercise', () => {
    expect(challenge.dailyExerciseIds.flat()).toContain(challenge.coverExerciseId);
  });

  test('reaches the difficulty of its intensity and never exceeds it', () => {
    const difficulties = days.flatMap(({ exercises }) =>
      exercises.map(({ difficulty }) => difficulty),
    );
    expect(Math.max(...difficulties)).toBe(MAX_DIFFICULTY[challenge.intensity]);
  });

  test('grows from about 5 to about 10 minutes', () => {
    const durations = regularDays.map(({ seconds }) => seconds);
    expect(durations).toEqual(durations.toSorted((first, second) => first - second));
    expect(Math.round(durations.at(0) / 60)).toBe(5);
    expect(Math.round(durations.at(-1) / 60)).toBe(10);
  });

  test('every seventh day is shorter than the six before it', () => {
    for (const { dayNumber, seconds } of lightDays) {
      const precedingDays = days.slice(dayNumber - 7, dayNumber - 1);
      expect(seconds).toBeLessThan(Math.min(...precedingDays.map((day) => day.seconds)));
    }
  });

  test('every seventh day has no loaded flexion and no move above difficulty 2', () => {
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
