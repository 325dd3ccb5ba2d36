import type { ReactElement } from 'react';

import { CoachingField } from '@/components/coach/CoachingField';
import { TrackSoundSheet } from '@/components/track/TrackSoundSheet';

import { usePlayerController } from './usePlayer';

/** Saves each change as a coach setting, which the running workout follows. */
export function SoundSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { play } = usePlayerController();
  return (
    <TrackSoundSheet
      pausedTitle="Workout paused"
      resumeTitle="Carry on"
      onResume={play}
      onClose={onClose}
    >
      <CoachingField />
    </TrackSoundSheet>
  );
}
