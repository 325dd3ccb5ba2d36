import { useEffect, useState } from 'react';

import { useRuntime } from '@/hooks/useRuntime';

/** Returns the current time, renewed each minute. */
export function useNow(): Date {
  const { clock } = useRuntime().services;
  const [now, setNow] = useState(() => clock.getNow());
  useEffect(() => clock.subscribe(() => setNow(clock.getNow())), [clock]);
  return now;
}
