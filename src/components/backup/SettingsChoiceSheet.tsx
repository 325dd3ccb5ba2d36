import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import type { SettingsSource } from '@/stores/backup/backupActions';

interface SettingsChoiceSheetProps {
  onChoose: (source: SettingsSource) => void;
  onClose: () => void;
}

export function SettingsChoiceSheet({ onChoose, onClose }: SettingsChoiceSheetProps): ReactElement {
  return (
    <Sheet
      title="Which plan and settings?"
      text="Workouts and ticks from both are kept. Choose whose plan, amounts, cautions and other settings to carry on with."
      onClose={onClose}
      actions={
        <>
          <Button title="Keep this phone's" onPress={() => onChoose('phone')} />
          <Button title="Use the backup's" variant="secondary" onPress={() => onChoose('backup')} />
          <Button title="Cancel" variant="link" onPress={onClose} />
        </>
      }
    />
  );
}
