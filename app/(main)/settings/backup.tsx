import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { formatDamage } from '@/components/app/damageText';
import { BackupContents } from '@/components/backup/BackupContents';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { ConfirmationSheet } from '@/components/ui/ConfirmationSheet';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { TopBar } from '@/components/ui/TopBar';
import { useExclusiveTask } from '@/hooks/useExclusiveTask';
import { usePlanRecords, useRecords } from '@/hooks/useRecords';
import { useRuntime } from '@/hooks/useRuntime';
import { exportBackup } from '@/stores/backup/backupActions';
import { checkRecords, dismissDamageNotice } from '@/stores/records/damageActions';

export default function BackupSettingsRoute(): ReactElement {
  const runtime = useRuntime();
  const { profile } = usePlanRecords();
  const { enrollments, summary } = useRecords((records) => records);
  const { pendingName, runTask } = useExclusiveTask<'export'>();
  const [hasExportFailed, setHasExportFailed] = useState(false);
  const [damageText, setDamageText] = useState<string>();

  async function shareBackup(): Promise<void> {
    setHasExportFailed(false);
    try {
      await exportBackup(runtime);
    } catch (error) {
      runtime.services.errorReporter.reportError(error);
      setHasExportFailed(true);
    }
    // Closed last, because iOS cannot present the share sheet while another is being dismissed.
    setDamageText(undefined);
  }

  function checkThenShare(): void {
    const unreadableKeys = checkRecords(runtime);
    if (unreadableKeys.length === 0) return void runTask('export', shareBackup);
    setDamageText(formatDamage(unreadableKeys));
    // The sheet takes the notice's place.
    dismissDamageNotice(runtime);
  }

  return (
    <Screen
      header={<TopBar title="Backup" />}
      footer={
        <>
          <Button
            title="Export a backup"
            icon="share-outline"
            isBusy={pendingName === 'export'}
            onPress={checkThenShare}
          />
          <Button
            title="Import a backup"
            variant="link"
            onPress={() => router.navigate('/import')}
          />
        </>
      }
    >
      {hasExportFailed && (
        <Banner
          tone="error"
          title="Couldn't export your backup"
          text="Your phone may be out of space. Free some up and try again."
        />
      )}
      <Text color="textMuted">
        Your records live on this phone, and we have no copy. Export them as one file to keep them
        safe or move to a new phone.
      </Text>
      <BackupContents
        title="What it will hold"
        records={{ profile, enrollments }}
        summary={summary}
      />
      <Text variant="bodySmall" color="textMuted">
        The file also has your settings, height and weight, and anyone who has it can read it. It
        never has your sign-in or subscription.
      </Text>
      {damageText && (
        <ConfirmationSheet
          title="Some saved data couldn't be read"
          text={`${damageText} This backup will have everything else. Keep any older backup: importing it brings lost history back.`}
          confirmTitle="Export the rest"
          isBusy={pendingName === 'export'}
          onConfirm={() => void runTask('export', shareBackup)}
          onCancel={() => setDamageText(undefined)}
        />
      )}
    </Screen>
  );
}
