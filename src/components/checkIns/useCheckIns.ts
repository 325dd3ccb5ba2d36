import { findOpenCheckIn, type OpenCheckIn } from '@/engines/checkIns/results';
import { usePlanRecords, useRecords } from '@/hooks/useRecords';
import { useUser } from '@/hooks/useUser';
import type { CheckIn } from '@/types/checkIns';

export function useCheckInResults(): CheckIn[] {
  return useRecords((records) => records.checkIns.results);
}

export function useOpenCheckIn(): OpenCheckIn | undefined {
  const results = useCheckInResults();
  const { plan } = usePlanRecords();
  const user = useUser();
  return findOpenCheckIn(results, plan, user);
}
