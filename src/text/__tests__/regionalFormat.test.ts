import { formatDate, formatPastDate, formatTime, setRegionalFormat } from '@/text/formatDate';

const BRITISH = { isMonthFirst: false, uses24HourClock: true };
const AMERICAN = { isMonthFirst: true, uses24HourClock: false };

describe('formatTime', () => {
  it.each([
    ['18:00', '6:00 PM'],
    ['00:05', '12:05 AM'],
    ['12:30', '12:30 PM'],
  ])('case 71: writes %s as %s on a 12-hour clock', (time, expectedText) => {
    setRegionalFormat(AMERICAN);

    expect(formatTime(time)).toBe(expectedText);
  });

  it('keeps the leading zero on a 24-hour clock', () => {
    setRegionalFormat(BRITISH);

    expect(formatTime('07:30')).toBe('07:30');
  });
});

describe('dates', () => {
  it.each([
    [BRITISH, 'Sunday 10 January'],
    [AMERICAN, 'Sunday, January 10'],
  ])('follow the order of %j', (regionalFormat, expectedText) => {
    setRegionalFormat(regionalFormat);

    expect(formatDate('2027-01-10', 'weekdayDayMonth')).toBe(expectedText);
  });

  it('separate a past year with a comma when the month is first', () => {
    setRegionalFormat(AMERICAN);

    expect(formatPastDate('2026-12-31', '2027-01-10', 'dayMonth')).toBe('December 31, 2026');
  });
});
