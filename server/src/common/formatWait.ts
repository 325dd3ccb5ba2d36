// The app imports this module too, so it imports nothing.

const SECONDS_PER_MINUTE = 60;
const MINUTES_PER_HOUR = 60;

/** Returns "30 seconds", "15 minutes" or "1 hour 5 minutes", rounded up so that a retry succeeds. */
export function formatWait(seconds: number): string {
  if (seconds < SECONDS_PER_MINUTE) return formatUnit(seconds, 'second');
  const totalMinutes = Math.ceil(seconds / SECONDS_PER_MINUTE);
  const hours = Math.floor(totalMinutes / MINUTES_PER_HOUR);
  const minutes = totalMinutes % MINUTES_PER_HOUR;
  if (hours === 0) return formatUnit(minutes, 'minute');
  if (minutes === 0) return formatUnit(hours, 'hour');
  return `${formatUnit(hours, 'hour')} ${formatUnit(minutes, 'minute')}`;
}

function formatUnit(count: number, unit: string): string {
  return `${count} ${unit}${count === 1 ? '' : 's'}`;
}
