import { countWeekStreak } from '../weekStreak';
import { createRecords, PLAN } from './progressFixtures';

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
