import {
  estimateGoalDate,
  getGoalWeekCount,
  getNextWorkoutDate,
  isWorkoutDay,
  spreadWeekDays,
} from '../schedule';

/** A Monday. */
const TODAY = '2027-01-11';

const plan = { startDate: TODAY, weekDays: [1, 3, 5] };

describe('getGoalWeekCount', () => {
  it.each([
    [2, 'new', 12],
    [3, 'new', 10],
    [4, 'new', 8],
    [6, 'new', 8],
    [2, 'returning', 11],
    [5, 'returning', 7],
  ] as const)('maps %i sessions at level %s to %i weeks', (sessionsPerWeek, level, expected) => {
    expect(getGoalWeekCount({ sessionsPerWeek, level })).toBe(expected);
  });
});

describe('estimateGoalDate', () => {
  it('counts calendar days across a change of year', () => {
    expect(estimateGoalDate('2027-12-20', { sessionsPerWeek: 4, level: 'new' })).toBe('2028-02-14');
  });
});

describe('spreadWeekDays', () => {
  it.each([
    [2, [1, 4]],
    [3, [1, 3, 5]],
    [4, [1, 2, 4, 6]],
    [5, [1, 2, 3, 5, 6]],
    [6, [1, 2, 3, 4, 5, 6]],
  ])('spreads %i sessions from a Monday as %j', (sessionsPerWeek, expected) => {
    expect(spreadWeekDays(TODAY, sessionsPerWeek)).toEqual(expected);
  });

  it('includes a Sunday start date as 0, listed last', () => {
    expect(spreadWeekDays('2027-01-10', 3)).toEqual([2, 4, 0]);
  });
});

describe('isWorkoutDay', () => {
  it.each([
    ['the start date', TODAY, true],
    ['a rest day', '2027-01-12', false],
    ['a listed week day before the start date', '2027-01-08', false],
  ])('classifies %s', (_, date, expected) => {
    expect(isWorkoutDay(plan, date)).toBe(expected);
  });
});

describe('getNextWorkoutDate', () => {
  it.each([
    ['a workout day', TODAY, '2027-01-13'],
    ['the last workout day of a week', '2027-01-15', '2027-01-18'],
    ['a date long before the start date', '2026-11-01', TODAY],
  ])('returns the workout day that follows %s', (_, afterDate, expected) => {
    expect(getNextWorkoutDate(plan, afterDate)).toBe(expected);
  });

  it('throws when weekDays is empty', () => {
    expect(() => getNextWorkoutDate({ ...plan, weekDays: [] }, TODAY)).toThrow('plan.weekDays');
  });
});
