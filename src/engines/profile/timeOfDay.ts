import { lightFormat } from 'date-fns/lightFormat';

import type { TimeOfDay } from '@/types/calendar';

export const DEFAULT_REMINDER_TIME: TimeOfDay = '18:00';

/**
 * A day on which no time zone changes its clocks, so that it has every time of day. It is recent,
 * so that JavaScript and the system's picker agree on the offset of a zone that has changed.
 */
const REFERENCE_DATE = '2026-01-10';

/** Returns the local time of day of `instant`. */
export function getTimeOfDay(instant: Date): TimeOfDay {
  return lightFormat(instant, 'HH:mm');
}

/** Returns a `Date` at the local `time`, for the APIs that take no time without a date. */
export function toReferenceInstant(time: TimeOfDay): Date {
  return new Date(`${REFERENCE_DATE}T${time}`);
}
