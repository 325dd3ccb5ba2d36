import { getCalendars, getLocales } from 'expo-localization';

import { readRegionalFormat } from '../readRegionalFormat';

jest.mock('expo-localization', () => ({ getCalendars: jest.fn(), getLocales: jest.fn() }));

it.each([
  ['en-GB', null, { isMonthFirst: false, uses24HourClock: true }],
  ['en-US', null, { isMonthFirst: true, uses24HourClock: false }],
  ['en-US', true, { isMonthFirst: true, uses24HourClock: true }],
  ['de-DE', false, { isMonthFirst: false, uses24HourClock: false }],
  ['ja-JP', null, { isMonthFirst: true, uses24HourClock: true }],
])('reads %s with the 24-hour setting %s as %j', (languageTag, uses24hourClock, expected) => {
  getLocales.mockReturnValue([{ languageTag }]);
  getCalendars.mockReturnValue([{ uses24hourClock }]);

  expect(readRegionalFormat()).toEqual(expected);
});
