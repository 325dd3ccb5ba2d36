import { useStore } from 'zustand';

import type { CalendarDate } from '@/types/calendar';

import { useRuntime } from './useRuntime';

export function useToday(): CalendarDate {
  return useStore(useRuntime().calendar, (state) => state.today);
}
