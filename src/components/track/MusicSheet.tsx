import type { ReactElement } from 'react';

import { MusicField } from '@/components/coach/MusicField';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';

interface MusicSheetProps {
  resumeTitle: string;
  onResume: () => void;
  onClose: () => void;
}

/** The Sound sheet of a lesson or a check-in, whose words do not depend on the coaching mode. */
export function MusicSheet({ resumeTitle, onResume, onClose }: MusicSheetProps): ReactElement {
  function resume(): void {
    onClose();
    onResume();
  }

  return (
    <Sheet
      title="Sound"
      titleAccessory={<Badge title="Paused" icon="pause" tone="selected" />}
      onClose={onClose}
      actions={<Button title={resumeTitle} onPress={resume} />}
    >
      <MusicField />
    </Sheet>
  );
}
