import { getDueDate } from '@/engines/home/homeState';
import { usePlanRecords, useRecords } from '@/hooks/useRecords';
import { useToday } from '@/hooks/useToday';
import type { CalendarDate } from '@/types/calendar';

/** Returns the date on which the next plan workout is due. */
export function useDueDate(): CalendarDate {
  const today = useToday();
  const week = useRecords((records) => records.history.getWeek(today));
  return getDueDate(usePlanRecords().plan, week, today);
}
