import { formatCount } from '@/engines/text/format';

const SECONDS_PER_MINUTE = 60;
const MINUTES_PER_HOUR = 60;

/** Returns "30 seconds", "15 minutes" or "3 hours". It rounds up, so that the next try succeeds. */
export function formatWait(seconds: number): string {
  if (seconds < SECONDS_PER_MINUTE) return formatCount(seconds, 'second');
  const minutes = Math.ceil(seconds / SECONDS_PER_MINUTE);
  if (minutes < 2 * MINUTES_PER_HOUR) return formatCount(minutes, 'minute');
  return formatCount(Math.ceil(minutes / MINUTES_PER_HOUR), 'hour');
}
