import { getDayActivity, getMonthRange, listCalendarWeeks } from '../monthCalendar';
import { createHistory, createWorkout } from './progressFixtures';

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
