import { useMemo, useState, type ReactElement } from 'react';

import { catalog } from '@/catalog/catalog';
import { Button } from '@/components/ui/Button';
import { ConfirmationSheet } from '@/components/ui/ConfirmationSheet';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { TopBar } from '@/components/ui/TopBar';
import { summarizeWeeks } from '@/engines/progress/historySummary';
import { formatCount } from '@/engines/text/format';
import { formatDate } from '@/engines/text/formatDate';
import { useRecords } from '@/hooks/useRecords';
import type { Backup } from '@/storage/backupFile';

import { BackupContents } from './BackupContents';

interface BackupPreviewProps {
  backup: Backup;
  isPicking: boolean;
  onPickAnother: () => void;
  onImport: () => void;
}

/** Shows what a valid backup holds, and asks before it replaces any record. */
export function BackupPreview({
  backup: { exportedOn, records },
  isPicking,
  onPickAnother,
  onImport,
}: BackupPreviewProps): ReactElement {
  const backupSummary = useMemo(() => summarizeWeeks(records.weeks, catalog), [records]);
  const { completedWorkoutCount, activeDayCount } = useRecords((state) => state.summary);
  // History can outlive an unreadable plan or profile.
  const hasRecords = useRecords((state) => !!state.profile || !!state.plan) || activeDayCount > 0;
  const [isConfirming, setIsConfirming] = useState(false);

  function confirmImport(): void {
    setIsConfirming(false);
    onImport();
  }

  return (
    <Screen
      header={<TopBar title="Import a backup" />}
      footer={
        <>
          <Button
            title="Import this backup"
            onPress={hasRecords ? () => setIsConfirming(true) : onImport}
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
        Your settings come with it. Your sign-in and subscription are not part of a backup.
      </Text>
      {isConfirming && (
        <ConfirmationSheet
          title="Replace what's on this phone?"
          text={`Your current plan, challenges and history (${formatCount(completedWorkoutCount, 'workout')}) will be replaced by the backup. This can't be undone.`}
          confirmTitle="Replace with backup"
          isDestructive
          onConfirm={confirmImport}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </Screen>
  );
}
