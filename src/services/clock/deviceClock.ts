import { subscribeToForeground } from '@/services/appState/subscribeToForeground';
import type { CalendarDate } from '@/types/calendar';

import type { Clock } from './clock';

const SECOND_MS = 1000;
const MINUTE_MS = 60_000;

/** Uses a new formatter on each call, because Hermes caches the time zone of `Date` until restart. */
export function getLocalDate(instant: Date): CalendarDate {
  const [month, day, year] = new Intl.DateTimeFormat('en-US', {
    year: 'numeric',
    month: '2-digit',
    day: '2-digit',
  })
    .format(instant)
    .split('/');
  return `${year}-${month}-${day}`;
}

/** Every local midnight is the start of a minute, so no time-zone arithmetic is needed. */
function subscribeToMinuteStart(listener: () => void): () => void {
  let timer: ReturnType<typeof setTimeout>;
  function scheduleNextMinute(): void {
    timer = setTimeout(
      () => {
        scheduleNextMinute();
        listener();
      },
      MINUTE_MS - (Date.now() % MINUTE_MS),
    );
  }
  scheduleNextMinute();
  return () => clearTimeout(timer);
}

export function createDeviceClock(): Clock {
  let cached: { second: number; date: CalendarDate } | undefined;

  /** One tap reads the date many times, and a formatter is slow to create. */
  function getToday(): CalendarDate {
    const now = new Date();
    const second = Math.floor(now.getTime() / SECOND_MS);
    if (cached?.second !== second) cached = { second, date: getLocalDate(now) };
    return cached.date;
  }

  return {
    getNow: () => new Date(),
    getToday,
    subscribe(listener) {
      const unsubscribeFromMinutes = subscribeToMinuteStart(listener);
      const unsubscribeFromForeground = subscribeToForeground(listener);
      return () => {
        unsubscribeFromMinutes();
        unsubscribeFromForeground();
      };
    },
  };
}
