import type { BackupFileStore } from '@/services/backupFileStore/backupFileStore';

export function createBrowserBackupFileStore(): BackupFileStore {
  return {} as BackupFileStore; // TO BE WRITTEN
}
