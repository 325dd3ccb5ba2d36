import { useIsFocused } from 'expo-router';
import { useState } from 'react';

import { useRecords } from '@/hooks/useRecords';
import { useRuntime } from '@/hooks/useRuntime';
import type { RecordsState } from '@/stores/records/recordsStore';

/** Returns the records as of the screen's last focus, so that a hidden screen ignores saves. */
export function useFocusedRecords(): RecordsState {
  const isFocused = useIsFocused();
  const [lastRecords, setLastRecords] = useState(useRuntime().records.getState);
  const focusedRecords = useRecords((records) => (isFocused ? records : undefined));
  if (focusedRecords && focusedRecords !== lastRecords) setLastRecords(focusedRecords);
  return lastRecords;
}
