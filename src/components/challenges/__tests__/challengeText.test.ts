import { addCalendarDays } from '@/engines/calendar/dates';
import { DAY_NUMBERS } from '@/engines/challenges/enrollment';

import { formatEnrollmentSummary, formatNextStep } from '../challengeText';

const START_DATE = '2027-01-11';

function createTickedEnrollment(dayNumbers) {
  const ticks = dayNumbers.map((dayNumber) => ({
    dayNumber,
    date: addCalendarDays(START_DATE, dayNumber - 1),
  }));
  return { startDate: START_DATE, finishDate: '2027-02-07', ticks };
}

describe('formatNextStep', () => {
  it.each([
    [[1], '2027-01-13', 'Day 3 is ready'],
    [[1, 3], '2027-01-13', 'Day 2 is still open'],
    [[1, 2, 3], '2027-01-13', 'Day 4 opens tomorrow'],
    [[1], '2027-06-01', 'Day 2 is still open'],
    [[], '2027-01-08', 'Day 1 is ready'],
    [DAY_NUMBERS, '2028-01-01', 'Finished 7 February 2027'],
  ])('with ticks %j on %s is "%s"', (dayNumbers, today, expectedText) => {
    expect(formatNextStep(createTickedEnrollment(dayNumbers), today)).toBe(expectedText);
  });
});

describe('formatEnrollmentSummary', () => {
  it.each([
    [[1, 2], 'Started 11 January.'],
    [[1], 'Started 11 January. Day 2 is still open.'],
    [[], 'Started 11 January. 2 earlier days are still open.'],
  ])('with ticks %j on day 3 is "%s"', (dayNumbers, expectedText) => {
    expect(formatEnrollmentSummary(createTickedEnrollment(dayNumbers), '2027-01-13')).toBe(
      expectedText,
    );
  });
});
