import { router, useFocusEffect } from 'expo-router';
import { useCallback, useMemo, useState, type ReactElement } from 'react';
import { useStore } from 'zustand';

import { goBack } from '@/components/ui/navigation';
import { formatWorkoutTitle } from '@/components/workout/workoutTitle';
import { PlayerContext } from '@/hooks/usePlayer';
import { usePlayerSession } from '@/hooks/usePlayerSession';
import { useRuntime } from '@/hooks/useRuntime';
import { useSystemBack } from '@/hooks/useSystemBack';
import { findWorkoutToRate } from '@/stores/workout/workoutSelectors';
import type { Workout } from '@/types/workout';

import { LeaveSheet } from './LeaveSheet';
import { PlayerView } from './PlayerView';

/** Plays `workout` as it was on mount, then opens its rating or goes back. */
export function Player({ workout }: { workout: Workout }): ReactElement {
  const { records } = useRuntime();
  const controller = usePlayerSession(workout, formatWorkoutTitle(workout.source));
  const hasEnded = useStore(controller.store, (state) => state.phase === 'ended');
  const [isLeaveSheetOpen, setIsLeaveSheetOpen] = useState(false);

  const requestLeave = useCallback(() => {
    if (controller.store.getState().segment.kind === 'closing') return controller.leave();
    controller.pause();
    setIsLeaveSheetOpen(true);
  }, [controller]);
  useSystemBack(requestLeave);

  // Memoised, because the navigation hooks render this component again as the screen opens.
  const view = useMemo(() => <PlayerView onClose={requestLeave} />, [requestLeave]);

  // Waits for focus, since the track can end while an exercise's detail is open above the player.
  useFocusEffect(
    useCallback(() => {
      if (!hasEnded) return;
      if (findWorkoutToRate(records.getState())) router.replace('/rate');
      else goBack();
    }, [hasEnded, records]),
  );

  return (
    <PlayerContext value={controller}>
      {view}
      {isLeaveSheetOpen && !hasEnded && <LeaveSheet onClose={() => setIsLeaveSheetOpen(false)} />}
    </PlayerContext>
  );
}
