import { catalog } from '@/catalog/catalog';
import { mergeCheckIns } from '@/engines/backup/mergeCheckIns';
import { buildCountUpScript } from '@/engines/script/countUp';
import { isAllowed } from '@/engines/training/user';
import { GOALS, LEVELS } from '@/types/profile';
import { CAUTION_SETS, createUser, START_DATE } from '@dev/testing/programmeFixtures';

import { selectHold } from '../hold';
import { findOpenMilestone, listMilestoneWeeks } from '../milestones';
import { findOpenCheckIn, getTrend, listSeries } from '../results';

function createResult(changes) {
  return {
    planId: 'plan',
    weekNumber: 0,
    exerciseId: 'forearm-plank-on-knees',
    seconds: 20,
    date: START_DATE,
    recordedAt: `${START_DATE}T09:00:00.000Z`,
    ...changes,
  };
}

describe('milestones', () => {
  test.each([
    ['returning', 4, [0, 3, 5, 7]],
    ['returning', 3, [0, 3, 6, 9]],
    ['new', 3, [0, 4, 7, 10]],
    ['new', 2, [0, 4, 8, 12]],
  ])(
    'a %s user with %i workouts a week has them after weeks %j',
    (level, sessionsPerWeek, expected) => {
      expect(listMilestoneWeeks({ level, sessionsPerWeek })).toEqual(expected);
    },
  );

  test.each([
    [0, 0],
    [2, 0],
    [3, undefined],
    [8, undefined],
    [9, 3],
    [12, undefined],
    [27, 9],
    [40, 9],
  ])('after %i of 27 workouts the open one is week %s', (completedWorkoutCount, expected) => {
    const milestone = findOpenMilestone(
      { id: 'plan', completedWorkoutCount },
      createUser().answers,
    );

    expect(milestone?.weekNumber).toBe(expected);
  });
});

describe('the hold', () => {
  const users = GOALS.flatMap((goal) =>
    LEVELS.flatMap((level) =>
      CAUTION_SETS.map((cautions) => createUser({ goal, level }, { cautions })),
    ),
  );
  const programme = { id: 'plan', completedWorkoutCount: 9 };

  test('is an allowed one for every goal, level and set of cautions', () => {
    expect(
      users.filter((user) => !isAllowed(selectHold(undefined, user), user.preferences)),
    ).toEqual([]);
  });

  test('always has a count-up script', () => {
    const holdIds = [...new Set(users.map((user) => selectHold(undefined, user).id))];

    expect(() => holdIds.forEach((id) => buildCountUpScript(id, 'female', catalog))).not.toThrow();
  });

  test('stays for the programme, although she has learned a harder one', () => {
    const user = createUser({ goal: 'belly' }, {}, { points: { 'forearm-plank': 3 } });

    const checkIn = findOpenCheckIn([createResult()], programme, user);

    expect(checkIn).toMatchObject({ hold: { id: 'forearm-plank-on-knees' }, isHoldChanged: false });
  });

  test('changes when a later caution excludes it', () => {
    const user = createUser({ goal: 'belly' }, { cautions: ['shoulders'] });

    const checkIn = findOpenCheckIn([createResult()], programme, user);

    expect(checkIn).toMatchObject({ hold: { id: 'bridge-hold' }, isHoldChanged: true });
  });

  test('is absent when she has hidden every suitable one', () => {
    const user = createUser({}, { cautions: ['knees'], hiddenExerciseIds: ['bridge-hold'] });

    expect(findOpenCheckIn([], programme, user)).toBeUndefined();
  });
});

describe('results', () => {
  test('are compared only with those of the same hold and programme', () => {
    const latest = createResult({ weekNumber: 3 });
    const results = [
      createResult({ planId: 'earlier' }),
      createResult({ exerciseId: 'bridge-hold' }),
      latest,
    ];

    expect(listSeries(results, latest)).toEqual([latest]);
  });

  test.each([
    [[15], { kind: 'first' }],
    [[15, 19, 24], { kind: 'higher', gainSeconds: 9 }],
    [[15, 15], { kind: 'same' }],
    [[15, 30, 24], { kind: 'lower' }],
    [[15, 10, 12], { kind: 'lower' }],
  ])('of %j seconds have the trend %j', (durations, expected) => {
    expect(getTrend(durations.map((seconds) => createResult({ seconds })))).toMatchObject(expected);
  });

  test('are merged in order of time, with the later attempt at a milestone', () => {
    const retry = createResult({ seconds: 25, recordedAt: `${START_DATE}T09:05:00.000Z` });
    const later = createResult({ weekNumber: 3, recordedAt: '2027-02-01T09:00:00.000Z' });

    const { results } = mergeCheckIns([
      { results: [later] },
      { results: [createResult()] },
      { results: [retry] },
    ]);

    expect(results).toEqual([retry, later]);
  });
});
