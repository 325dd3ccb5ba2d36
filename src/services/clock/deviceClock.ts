import { subscribeToForeground } from '@/services/appState/subscribeToForeground';
import type { CalendarDate } from '@/types/calendar';

import type { Clock } from './clock';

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
  return {
    getNow: () => new Date(),
    getToday: () => getLocalDate(new Date()),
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
