import { addHours } from 'date-fns/addHours';

const HOURS_PER_DAY = 24;
/** The stores, and with them the Terms, require a cancellation this long before a period ends. */
const CANCELLATION_NOTICE_HOURS = 24;

/** The stores count elapsed time, so a change of the clocks moves the local time of the end. */
export function getTrialEnd(start: Date, trialDayCount: number): Date {
  return addHours(start, trialDayCount * HOURS_PER_DAY);
}

/** Returns the last moment at which cancelling avoids the charge for the next period. */
export function getCancellationDeadline(periodEnd: Date): Date {
  return addHours(periodEnd, -CANCELLATION_NOTICE_HOURS);
}
