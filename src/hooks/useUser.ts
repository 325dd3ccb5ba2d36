import { useMemo } from 'react';

import type { User } from '@/engines/training/user';
import { getUser } from '@/stores/plan/planSelectors';
import type { Pace } from '@/types/workout';

import { usePlanRecords, useRecords } from './useRecords';
import { useToday } from './useToday';

/** For screens that open after onboarding only. */
export function useUser(): User {
  const { profile, training, preferences, coach } = usePlanRecords();
  const today = useToday();
  return useMemo(
    () => getUser({ profile, training, preferences, coach }, today),
    [profile, training, preferences, coach, today],
  );
}

export function usePace(): Pace {
  return useRecords((records) => records.coach.pace);
}
