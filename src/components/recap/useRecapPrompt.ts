import { router, useFocusEffect } from 'expo-router';
import { useCallback } from 'react';

import { isProgrammeFinished } from '@/engines/programme/position';
import { useLatestRecords } from '@/hooks/useRecords';

/** Opens the recap of a finished programme whenever the calling screen has the focus. */
export function useRecapPrompt(): void {
  const isRecapDue = useLatestRecords(
    ({ plan, profile }) =>
      !!plan && !!profile && isProgrammeFinished(plan, profile) && !plan.isRecapDismissed,
  );
  useFocusEffect(
    useCallback(() => {
      if (isRecapDue) router.navigate('/recap');
    }, [isRecapDue]),
  );
}
