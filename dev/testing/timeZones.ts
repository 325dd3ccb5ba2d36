import fc from 'fast-check';

import { getLocalDate } from '@/services/clock/deviceClock';
import { createRuntime } from '@/stores/createRuntime';

import { createTestEnvironment } from './testEnvironment';

export const HOUR_MS = 3_600_000;

/** Santiago and Havana skip midnight in spring, and Lord Howe shifts by half an hour. */
export const timeZoneArbitrary = fc.constantFrom(
  'UTC',
  'America/Los_Angeles',
  'America/Santiago',
  'America/Havana',
  'Europe/Berlin',
  'Asia/Kathmandu',
  'Australia/Lord_Howe',
  'Pacific/Kiritimati',
  'Pacific/Pago_Pago',
);

/** Year ends, a leap day, and the daylight saving changes of the zones above. */
const BOUNDARY_DATES = [
  '2027-01-01',
  '2027-03-14',
  '2027-03-28',
  '2027-04-04',
  '2027-09-05',
  '2027-10-03',
  '2027-10-31',
  '2027-11-07',
  '2028-01-01',
  '2028-02-29',
];

/** An instant in milliseconds, within two days of a boundary date. */
export const instantArbitrary = fc
  .tuple(fc.constantFrom(...BOUNDARY_DATES), fc.integer({ min: -48 * 4, max: 48 * 4 }))
  .map(([date, quarterHourCount]) => Date.parse(date) + (quarterHourCount * HOUR_MS) / 4);

/** Returns the app's local date for `instant` on a phone that is set to `timeZone`. */
export function getDateInZone(instant: Date, timeZone: string) {
  const { DateTimeFormat } = Intl;
  const spy = jest
    .spyOn(Intl, 'DateTimeFormat')
    .mockImplementation((locale, options) => new DateTimeFormat(locale, { ...options, timeZone }));
  const date = getLocalDate(instant);
  spy.mockRestore();
  return date;
}

/** Returns a runtime with a plan, whose clock reads `device`. A test may change both properties. */
export function createZonedRuntime(device: { instantMs: number; timeZone: string }) {
  const { services } = createTestEnvironment({ now: '2026-12-01T09:00' });
  const clock = {
    getNow: () => new Date(device.instantMs),
    getToday: () => getDateInZone(new Date(device.instantMs), device.timeZone),
    subscribe: () => () => undefined,
  };
  return createRuntime({ ...services, clock });
}
