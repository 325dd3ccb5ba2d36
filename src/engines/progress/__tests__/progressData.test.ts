import { getWeekStart } from '@/engines/calendar/dates';

import { getGoalProgress } from '../goalProgress';
import { getDayActivity, getMonthRange, listCalendarWeeks } from '../monthCalendar';
import { getProgressData } from '../progressData';
import { countWeekStreak } from '../weekStreak';

/** Mondays and Thursdays, from Monday 4 January. */
const PLAN = { startDate: '2027-01-04', estimatedGoalDate: '2027-03-29', weekDays: [1, 4] };

function createWorkout(date, overrides = {}) {
  const { amount = 8, ...properties } = overrides;
  return {
    id: date,
    date,
    status: 'completed',
    exercises: [
      { exerciseId: 'bridge', amount, sets: 2 },
      { exerciseId: 'clam', amount: 10, sets: 1 },
    ],
    finishedExerciseIds: ['bridge'],
    ...properties,
  };
}

/** An entry is a workout, or the date of a completed one. */
function createHistory(entries) {
  const workouts = entries.map((entry) =>
    typeof entry === 'string' ? createWorkout(entry) : entry,
  );
  return {
    getWeek: jest.fn((date) => ({
      weekStart: getWeekStart(date),
      workouts: workouts.filter((workout) => getWeekStart(workout.date) === getWeekStart(date)),
      ticks: [],
    })),
    listWeekStarts: () => [...new Set(workouts.map(({ date }) => getWeekStart(date)))].sort(),
  };
}

describe('countWeekStreak', () => {
  const TWO_WEEKS = ['2027-01-04', '2027-01-07', '2027-01-12', '2027-01-17'];

  it('counts active days on unscheduled weekdays too', () => {
    expect(countWeekStreak(createHistory(TWO_WEEKS), PLAN, '2027-01-17')).toBe(2);
  });

  it('is not broken by the unfinished current week', () => {
    expect(countWeekStreak(createHistory(TWO_WEEKS), PLAN, '2027-01-24')).toBe(2);
  });

  it('ends at a week below the target', () => {
    const history = createHistory([...TWO_WEEKS, '2027-01-18']);

    expect(countWeekStreak(history, PLAN, '2027-01-25')).toBe(0);
  });

  it('counts two workouts on one day as one day', () => {
    expect(countWeekStreak(createHistory(['2027-01-04', '2027-01-04']), PLAN, '2027-01-05')).toBe(
      0,
    );
  });

  it("asks only for the scheduled days of the plan's first week", () => {
    const plan = { ...PLAN, startDate: '2027-01-07' };

    expect(countWeekStreak(createHistory(['2027-01-07']), plan, '2027-01-11')).toBe(1);
  });
});

describe('getProgressData', () => {
  function getTrends(entries) {
    return getProgressData(createHistory(entries), PLAN, '2027-01-13').exerciseTrends;
  }

  it('lists finished exercises only, also those of a skipped workout', () => {
    expect(getTrends([createWorkout('2027-01-04', { status: 'skipped' })])).toMatchObject([
      { exerciseId: 'bridge', workoutCount: 1 },
    ]);
  });

  it('measures the change by date after a clock set back', () => {
    const workouts = [
      createWorkout('2027-01-07', { amount: 11 }),
      createWorkout('2027-01-04', { amount: 8 }),
    ];

    expect(getTrends(workouts)).toMatchObject([{ change: 3 }]);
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

    listCalendarWeeks(history, '2027-02-01');

    expect(history.getWeek).toHaveBeenCalledTimes(4);
  });

  it("leaves out the active days of a neighbouring month's part of a week", () => {
    const weeks = listCalendarWeeks(createHistory(['2026-12-31', '2027-01-01']), '2027-01-01');

    expect(weeks.flat().filter((day) => day.isActive)).toMatchObject([{ date: '2027-01-01' }]);
  });

  it('reaches back to the month of the first entry, not of its Monday', () => {
    expect(getMonthRange(createHistory(['2027-01-02']), '2027-03-05')).toEqual({
      first: '2027-01-01',
      last: '2027-03-01',
    });
  });

  it('reaches entries that are later than a clock set back', () => {
    expect(getMonthRange(createHistory(['2027-02-02']), '2027-01-31').last).toBe('2027-02-01');
  });

  it('leaves out a workout in which nothing was finished', () => {
    const history = createHistory([createWorkout('2027-01-04', { finishedExerciseIds: [] })]);

    expect(getDayActivity(history, '2027-01-04').workouts).toEqual([]);
  });
});

describe('getGoalProgress', () => {
  it.each([
    ['2026-12-01', 0, 1],
    ['2027-01-10', 6, 1],
    ['2027-01-11', 7, 2],
    ['2028-01-01', 84, 12],
  ])('on %s is %i days in, in week %i', (today, elapsedDayCount, weekNumber) => {
    expect(getGoalProgress(PLAN, today)).toEqual({
      elapsedDayCount,
      weekNumber,
      dayCount: 84,
      weekCount: 12,
    });
  });
});
