import { getCalendars, getLocales } from 'expo-localization';

import type { RegionalFormat } from '@/types/calendar';

/** 22 November at 13:00, so that each field can be found by its digits. */
const SAMPLE_INSTANT = new Date(2001, 10, 22, 13);

/** Returns the phone's clock setting, and the order of day and month in its locale. */
export function readRegionalFormat(): RegionalFormat {
  // Not `formatToParts`: on iOS, Hermes guesses the type of each part.
  const formatSample = (options: Intl.DateTimeFormatOptions): string =>
    new Intl.DateTimeFormat(getLocales()[0].languageTag, options).format(SAMPLE_INSTANT);
  return {
    isMonthFirst: /11.*22/.test(formatSample({ day: 'numeric', month: 'numeric' })),
    uses24HourClock:
      getCalendars()[0].uses24hourClock ?? formatSample({ hour: 'numeric' }).includes('13'),
  };
}
