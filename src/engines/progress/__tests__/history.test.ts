import { createHistoryRecords, createTestWorkout } from '@dev/testing/historyFixtures';

import { findLastActiveDate } from '../activeDays';
import { listLogsBetween } from '../exerciseLogs';
import { listExerciseTrends } from '../exerciseTrends';
import { getDayActivity, getMonthRange, listCalendarWeeks } from '../monthCalendar';
import { countWeekStreak } from '../weekStreak';

/** Mondays and Thursdays, from Monday 4 January. */
const PLAN = { startDate: '2027-01-04', weekDays: [1, 4] };

function createWorkout(date, { amount = 8, ...overrides } = {}) {
  const exercises = [
    { exerciseId: 'bridge', amount, sets: 2 },
    { exerciseId: 'clam', amount: 10, sets: 1 },
  ];
  return createTestWorkout(date, {
    status: 'completed',
    exercises,
    finishedExerciseIds: ['bridge'],
    ...overrides,
  });
}

/** An entry is a workout, or the date of a completed one. */
function createRecords(entries, plan = PLAN) {
  const workouts = entries.map((entry, index) =>
    typeof entry === 'string' ? createWorkout(entry, { id: String(index) }) : entry,
  );
  return createHistoryRecords(workouts, plan);
}

function createHistory(entries) {
  return createRecords(entries).history;
}

describe('countWeekStreak', () => {
  const TWO_WEEKS = ['2027-01-04', '2027-01-07', '2027-01-12', '2027-01-17'];

  it('counts active days on unscheduled weekdays too', () => {
    expect(countWeekStreak(createRecords(TWO_WEEKS), PLAN, '2027-01-17')).toBe(2);
  });

  it('is not broken by the unfinished current week', () => {
    expect(countWeekStreak(createRecords(TWO_WEEKS), PLAN, '2027-01-24')).toBe(2);
  });

  it('loads only the current week', () => {
    const records = createRecords(TWO_WEEKS);

    countWeekStreak(records, PLAN, '2027-01-24');

    expect(records.history.getWeek.mock.calls).toEqual([['2027-01-24']]);
  });

  it('ends at a week below the target', () => {
    const records = createRecords([...TWO_WEEKS, '2027-01-18']);

    expect(countWeekStreak(records, PLAN, '2027-01-25')).toBe(0);
  });

  it('counts two workouts on one day as one day', () => {
    expect(countWeekStreak(createRecords(['2027-01-04', '2027-01-04']), PLAN, '2027-01-05')).toBe(
      0,
    );
  });

  it("asks only for the scheduled days of the plan's first week", () => {
    const plan = { ...PLAN, startDate: '2027-01-07' };

    expect(countWeekStreak(createRecords(['2027-01-07'], plan), plan, '2027-01-11')).toBe(1);
  });
});

describe('listExerciseTrends', () => {
  function getTrends(entries) {
    return listExerciseTrends(createRecords(entries).summary.exercises);
  }

  it('lists finished exercises only, also those of a skipped workout', () => {
    expect(getTrends([createWorkout('2027-01-04', { status: 'skipped' })])).toMatchObject([
      { exerciseId: 'bridge', finishedCount: 1 },
    ]);
  });

  it('measures the change by date after a clock set back', () => {
    const workouts = [
      createWorkout('2027-01-07', { amount: 11 }),
      createWorkout('2027-01-04', { amount: 8 }),
    ];

    expect(getTrends(workouts)).toMatchObject([{ firstAmount: 8, latestAmount: 11 }]);
  });

  it('dates the best amount by its first workout', () => {
    const workouts = [8, 12, 12, 9].map((amount, index) =>
      createWorkout(`2027-01-0${index + 4}`, { amount }),
    );

    expect(getTrends(workouts)).toMatchObject([
      { bestAmount: 12, bestDate: '2027-01-05', recentAmounts: [8, 12, 12, 9] },
    ]);
  });

  it('lists the most often done exercise first', () => {
    const clamWorkouts = ['2027-01-05', '2027-01-06'].map((date) =>
      createWorkout(date, { finishedExerciseIds: ['clam'] }),
    );

    expect(getTrends(['2027-01-04', ...clamWorkouts])).toMatchObject([
      { exerciseId: 'clam' },
      { exerciseId: 'bridge' },
    ]);
  });
});

describe('the month calendar', () => {
  it('loads only the weeks of its month', () => {
    const history = createHistory(['2020-05-05', '2027-02-02']);

    listCalendarWeeks(history, '2027-02-01', '2027-03-01');

    expect(history.getWeek).toHaveBeenCalledTimes(4);
  });

  it("leaves out the active days of a neighbouring month's part of a week", () => {
    const weeks = listCalendarWeeks(
      createHistory(['2026-12-31', '2027-01-01']),
      '2027-01-01',
      '2027-03-01',
    );

    expect(weeks.flat().filter((day) => day.isActive)).toMatchObject([{ date: '2027-01-01' }]);
  });

  it('reaches back to the month of the first entry, not of its Monday', () => {
    expect(getMonthRange(createHistory(['2027-01-02']), '2027-03-05')).toEqual({
      first: '2027-01-01',
      last: '2027-03-01',
    });
  });

  it('case 46: marks a day with only an unfinished workout', () => {
    const history = createHistory([
      createWorkout('2027-01-04', { status: 'skipped' }),
      '2027-01-05',
    ]);

    const days = listCalendarWeeks(history, '2027-01-01', '2027-01-13').flat();

    expect(days.filter((day) => day.isPartlyDone)).toMatchObject([
      { date: '2027-01-04', isActive: false },
    ]);
  });

  it('leaves out a workout in which nothing was finished', () => {
    const history = createHistory([createWorkout('2027-01-04', { finishedExerciseIds: [] })]);

    expect(getDayActivity(history, '2027-01-04').workouts).toEqual([]);
  });
});

it('loads only the weeks between the two dates of a chart', () => {
  const history = createHistory(['2020-05-05', '2027-01-04', '2027-01-07']);

  const logs = listLogsBetween(history, 'bridge', '2027-01-05', '2027-01-13');

  expect(logs).toMatchObject([{ date: '2027-01-07' }]);
  expect(history.getWeek.mock.calls).toEqual([['2027-01-04']]);
});

it('finds the last active day before a week without one, and none after today', () => {
  const history = createHistory([
    '2027-01-05',
    createWorkout('2027-01-12', { status: 'skipped' }),
    '2027-01-15',
  ]);

  expect(findLastActiveDate(history, '2027-01-13')).toBe('2027-01-05');
});
