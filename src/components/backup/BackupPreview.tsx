import { useState, type ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { TopBar } from '@/components/ui/TopBar';
import { summarizeWeeks } from '@/engines/progress/historySummary';
import { useRecords } from '@/hooks/useRecords';
import type { Backup } from '@/storage/backupFile';
import type { SettingsSource } from '@/stores/backup/backupActions';
import { hasPlan } from '@/stores/plan/planSelectors';
import { formatDate } from '@/text/formatDate';

import { BackupContents } from './BackupContents';
import { SettingsChoiceSheet } from './SettingsChoiceSheet';

interface BackupPreviewProps {
  backup: Backup;
  isPicking: boolean;
  onPickAnother: () => void;
  onImport: (source: SettingsSource) => void;
}

/** Shows what a valid backup holds, and asks whose plan to keep when the phone has one. */
export function BackupPreview({
  backup: { exportedOn, records },
  isPicking,
  onPickAnother,
  onImport,
}: BackupPreviewProps): ReactElement {
  const backupSummary = summarizeWeeks(records.weeks);
  const hasOwnPlan = useRecords(hasPlan);
  const [isChoosing, setIsChoosing] = useState(false);

  function importWith(source: SettingsSource): void {
    setIsChoosing(false);
    onImport(source);
  }

  return (
    <Screen
      header={<TopBar title="Import a backup" />}
      footer={
        <>
          <Button
            title="Import this backup"
            onPress={() => (hasOwnPlan ? setIsChoosing(true) : onImport('backup'))}
          />
          <Button
            title="Choose another file"
            variant="link"
            isBusy={isPicking}
            onPress={onPickAnother}
          />
        </>
      }
    >
      <Text variant="headline" role="heading">
        Your backup
      </Text>
      <Text color="textMuted">Exported on {formatDate(exportedOn, 'dayMonthYear')}</Text>
      <BackupContents title="What it holds" records={records} summary={backupSummary} />
      <Text variant="bodySmall" color="textMuted">
        {hasOwnPlan
          ? 'Its history is added to the one on this phone.'
          : 'Your settings come with it.'}{' '}
        Your sign-in and subscription are not part of a backup.
      </Text>
      {isChoosing && (
        <SettingsChoiceSheet onChoose={importWith} onClose={() => setIsChoosing(false)} />
      )}
    </Screen>
  );
}
