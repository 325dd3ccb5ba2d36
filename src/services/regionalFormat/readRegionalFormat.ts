import { getCalendars, getLocales } from 'expo-localization';

import type { RegionalFormat } from '@/types/calendar';

/** Returns the phone's clock setting, and the order of day and month in its locale. */
export function readRegionalFormat(): RegionalFormat {
  const parts = new Intl.DateTimeFormat(getLocales()[0].languageTag, {
    day: 'numeric',
    month: 'numeric',
    hour: 'numeric',
  })
    .formatToParts(new Date())
    .map(({ type }) => type);
  return {
    isMonthFirst: parts.indexOf('month') < parts.indexOf('day'),
    uses24HourClock: getCalendars()[0].uses24hourClock ?? !parts.includes('dayPeriod'),
  };
}
