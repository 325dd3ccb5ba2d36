import { router } from 'expo-router';
import { useEffect, useState, type ReactElement } from 'react';

import { BackupPreview } from '@/components/backup/BackupPreview';
import { PROBLEM_MESSAGES } from '@/components/backup/problemMessages';
import { useBackupImport } from '@/components/backup/useBackupImport';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { showToast } from '@/components/ui/Toast';
import { TopBar } from '@/components/ui/TopBar';
import { useRecords } from '@/hooks/useRecords';
import { hasPlan } from '@/stores/plan/planSelectors';

export default function ImportRoute(): ReactElement {
  const { result, isPicking, isImported, pickFile, importFile } = useBackupImport();
  const [hadPlan] = useState(useRecords(hasPlan));
  const message = result?.problem && PROBLEM_MESSAGES[result.problem];

  // An effect, because on a new phone Home is a route only after the render that sees the plan.
  useEffect(() => {
    if (!isImported) return;
    showToast('Backup imported', 'Your plan and history are on this phone.');
    // From another stack, dismissTo would open Home on top of Settings instead of popping to it.
    if (hadPlan && router.canGoBack()) router.back();
    router.dismissTo('/');
  }, [isImported, hadPlan]);

  if (result?.backup) {
    return (
      <BackupPreview
        backup={result.backup}
        isPicking={isPicking}
        onPickAnother={pickFile}
        onImport={importFile}
      />
    );
  }
  return (
    <Screen
      header={<TopBar title="Import a backup" />}
      footer={
        <Button
          title="Choose a file"
          icon="document-outline"
          isBusy={isPicking}
          onPress={pickFile}
        />
      }
    >
      {message && !isPicking && (
        <Banner
          tone="error"
          title={message.title}
          text={`${message.advice} Nothing has changed.`}
        />
      )}
      <EmptyState
        title="Bring your history"
        text="Choose a file that you exported from Backup in Matwell's Settings. You'll see what it holds before anything changes."
        pictureExerciseId="bridge"
      />
    </Screen>
  );
}
