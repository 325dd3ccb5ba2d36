import { router, useFocusEffect } from 'expo-router';
import { useCallback } from 'react';

import { isProgrammeFinished } from '@/engines/programme/position';
import { useLatestRecords } from '@/hooks/useRecords';
import { hasPlan } from '@/stores/plan/planSelectors';

/** Opens the recap of a finished programme whenever the calling screen has the focus. */
export function useRecapPrompt(): void {
  const isRecapDue = useLatestRecords(
    (records) =>
      hasPlan(records) &&
      isProgrammeFinished(records.plan, records.profile) &&
      !records.plan.isRecapDismissed,
  );
  useFocusEffect(
    useCallback(() => {
      if (isRecapDue) router.navigate('/recap');
    }, [isRecapDue]),
  );
}
