import { getClockCorrection } from '@/engines/calendar/clockCorrection';
import type { Runtime } from '@/stores/runtime';

/** Moves the records that a clock set far ahead has dated in the future. */
export function correctFutureDates({ records, services }: Runtime): void {
  const changes = getClockCorrection(records.getState(), services.clock.getToday());
  if (changes) records.save(changes);
}
