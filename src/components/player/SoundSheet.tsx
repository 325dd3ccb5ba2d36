import type { ReactElement } from 'react';

import { CoachingField } from '@/components/coach/CoachingField';
import { MusicField } from '@/components/coach/MusicField';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';

import { usePlayerController } from './usePlayer';

/** Saves each change as a coach setting, which the running workout follows. */
export function SoundSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { play } = usePlayerController();

  function resumeWorkout(): void {
    onClose();
    play();
  }

  return (
    <Sheet
      title="Sound"
      titleAccessory={<Badge title="Workout paused" icon="pause" tone="selected" />}
      onClose={onClose}
      actions={<Button title="Carry on" onPress={resumeWorkout} />}
    >
      <CoachingField />
      <MusicField />
    </Sheet>
  );
}
