import { useState } from 'react';

import type { BackupResult } from '@/storage/backupFile';
import { importBackup, pickBackup } from '@/stores/backup/backupActions';

import { useExclusiveTask } from './useExclusiveTask';
import { useRuntime } from './useRuntime';

interface BackupImport {
  /** The outcome for the last picked file. A cancelled picker leaves it as it is. */
  result?: BackupResult;
  isPicking: boolean;
  isImported: boolean;
  pickFile(): void;
  /** Replaces the records with those of `result.backup`. */
  importFile(): void;
}

export function useBackupImport(): BackupImport {
  const runtime = useRuntime();
  const { pendingName, run } = useExclusiveTask<'pick'>();
  const [result, setResult] = useState<BackupResult>();
  const [isImported, setIsImported] = useState(false);

  function pickFile(): void {
    void run('pick', async () => {
      const pickedResult = await pickBackup(runtime);
      if (pickedResult) setResult(pickedResult);
    });
  }

  function importFile(): void {
    const backup = result?.backup;
    if (!backup) return;
    importBackup(runtime, backup.records);
    setIsImported(true);
  }

  return { result, isPicking: pendingName === 'pick', isImported, pickFile, importFile };
}
