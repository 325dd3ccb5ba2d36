import type { TimeOfDay } from '@/types/calendar';

export const DEFAULT_REMINDER_TIME: TimeOfDay = '18:00';

export type TimePart = 'hour' | 'minute';

const TIME_PARTS = {
  hour: { index: 0, step: 1, limit: 24 },
  minute: { index: 1, step: 5, limit: 60 },
} satisfies Record<TimePart, object>;

/** Returns the two digits of the hour or the minute. */
export function getTimePart(time: TimeOfDay, part: TimePart): string {
  return time.split(':')[TIME_PARTS[part].index] ?? '';
}

/** Moves the hour by one or the minute by five. Each wraps without changing the other. */
export function stepTime(time: TimeOfDay, part: TimePart, direction: 1 | -1): TimeOfDay {
  const { index, step, limit } = TIME_PARTS[part];
  const parts = time.split(':');
  parts[index] = String((Number(parts[index]) + direction * step + limit) % limit).padStart(2, '0');
  return parts.join(':');
}
