import { useState } from 'react';

import { useExclusiveTask } from '@/hooks/useExclusiveTask';
import { useRuntime } from '@/hooks/useRuntime';
import type { BackupResult } from '@/storage/backupFile';
import { importBackup, pickBackup, type SettingsSource } from '@/stores/backup/backupActions';

interface BackupImport {
  /** The outcome for the last picked file. A cancelled picker leaves it as it is. */
  result?: BackupResult;
  isPicking: boolean;
  isImported: boolean;
  pickFile(): void;
  /** Merges `result.backup` into the records. */
  importFile(source: SettingsSource): void;
}

export function useBackupImport(): BackupImport {
  const runtime = useRuntime();
  const { pendingName, runTask } = useExclusiveTask<'pick'>();
  const [result, setResult] = useState<BackupResult>();
  const [isImported, setIsImported] = useState(false);

  function pickFile(): void {
    void runTask('pick', async () => {
      const pickedResult = await pickBackup(runtime);
      if (pickedResult) setResult(pickedResult);
    });
  }

  function importFile(source: SettingsSource): void {
    const backup = result?.backup;
    if (!backup) return;
    importBackup(runtime, backup.records, source);
    setIsImported(true);
  }

  return { result, isPicking: pendingName === 'pick', isImported, pickFile, importFile };
}
