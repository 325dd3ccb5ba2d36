import type { CalendarDate } from '@/types/calendar';

export interface Clock {
  getNow(): Date;
  getToday(): CalendarDate;
  /** Calls `listener` whenever the minute may have changed. Returns the unsubscribe function. */
  subscribe(listener: () => void): () => void;
}
