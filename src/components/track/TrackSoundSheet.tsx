import type { ReactElement, ReactNode } from 'react';

import { MusicField } from '@/components/coach/MusicField';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';

interface TrackSoundSheetProps {
  pausedTitle: string;
  resumeTitle: string;
  onResume: () => void;
  onClose: () => void;
  /** The settings above the music. */
  children?: ReactNode;
}

/** The Sound sheet of a paused workout, lesson or check-in. */
export function TrackSoundSheet({
  pausedTitle,
  resumeTitle,
  onResume,
  onClose,
  children,
}: TrackSoundSheetProps): ReactElement {
  function resume(): void {
    onClose();
    onResume();
  }

  return (
    <Sheet
      title="Sound"
      titleAccessory={<Badge title={pausedTitle} icon="pause" tone="selected" />}
      onClose={onClose}
      actions={<Button title={resumeTitle} onPress={resume} />}
    >
      {children}
      <MusicField />
    </Sheet>
  );
}
