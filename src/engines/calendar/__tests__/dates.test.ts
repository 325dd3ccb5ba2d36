import { addCalendarDays, countDaysBetween, getWeekDay, getWeekStart, listDates } from '../dates';
import { addCalendarMonths, listMonthWeekStarts } from '../months';

describe('addCalendarDays', () => {
  it.each([
    ['2027-12-31', 1, '2028-01-01'],
    ['2028-02-28', 1, '2028-02-29'],
    ['2027-03-01', -1, '2027-02-28'],
    ['2027-09-04', 1, '2027-09-05'],
  ])('moves %s by %i to %s', (date, dayCount, expectedDate) => {
    expect(addCalendarDays(date, dayCount)).toBe(expectedDate);
  });
});

describe('countDaysBetween', () => {
  it('is negative when the end is earlier', () => {
    expect(countDaysBetween('2027-01-02', '2026-12-30')).toBe(-3);
  });
});

describe('getWeekStart', () => {
  it('puts a Sunday at the end of its week', () => {
    expect(getWeekStart('2027-01-03')).toBe('2026-12-28');
  });

  it('keeps a Monday', () => {
    expect(getWeekStart('2027-01-04')).toBe('2027-01-04');
  });
});

describe('getWeekDay', () => {
  it('numbers Monday to Sunday as 1-6 and 0', () => {
    expect(listDates('2027-01-11', 7).map(getWeekDay)).toEqual([1, 2, 3, 4, 5, 6, 0]);
  });
});

describe('addCalendarMonths', () => {
  it('stops at the last day of a shorter month', () => {
    expect(addCalendarMonths('2027-03-31', -1)).toBe('2027-02-28');
  });
});

describe('listMonthWeekStarts', () => {
  it('gives four weeks to a February that starts on a Monday', () => {
    expect(listMonthWeekStarts('2027-02-01')).toHaveLength(4);
  });

  it('gives six weeks to a long month that starts on a Sunday', () => {
    expect(listMonthWeekStarts('2027-08-01')).toEqual([
      '2027-07-26',
      '2027-08-02',
      '2027-08-09',
      '2027-08-16',
      '2027-08-23',
      '2027-08-30',
    ]);
  });
});
