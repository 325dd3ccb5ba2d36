import { router, useFocusEffect } from 'expo-router';
import { useCallback, useState, type ReactElement } from 'react';
import { useStore } from 'zustand';

import { goBack } from '@/components/ui/navigation';
import { formatWorkoutTitle } from '@/components/workout/workoutTitle';
import { findWorkoutToRate } from '@/engines/workout/openWorkouts';
import { useRuntime } from '@/hooks/useRuntime';
import { useSystemBack } from '@/hooks/useSystemBack';
import type { Workout } from '@/types/workout';

import { LeaveSheet } from './LeaveSheet';
import { PlayerView } from './PlayerView';
import { SoundSheet } from './SoundSheet';
import { PlayerContext } from './usePlayer';
import { usePlayerSession } from './usePlayerSession';

/** Plays `workout` as it was on mount, then opens its rating or goes back. */
export function Player({ workout }: { workout: Workout }): ReactElement {
  const { records } = useRuntime();
  const controller = usePlayerSession(workout, formatWorkoutTitle(workout.source));
  const hasEnded = useStore(controller.store, (state) => state.hasEnded);
  const [openSheet, setOpenSheet] = useState<'leave' | 'sound'>();
  const closeSheet = (): void => setOpenSheet(undefined);

  function requestLeave(): void {
    if (controller.store.getState().segment.kind === 'closing') return controller.leave();
    controller.pause();
    setOpenSheet('leave');
  }

  function openSound(): void {
    controller.pause();
    setOpenSheet('sound');
  }

  useSystemBack(requestLeave);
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
      <PlayerView onClose={requestLeave} onOpenSound={openSound} />
      {openSheet === 'leave' && !hasEnded && <LeaveSheet onClose={closeSheet} />}
      {openSheet === 'sound' && !hasEnded && <SoundSheet onClose={closeSheet} />}
    </PlayerContext>
  );
}
