import type { BackupFileStore } from './backupFileStore';

export function createDeviceBackupFileStore(): BackupFileStore {
  return {} as BackupFileStore; // TO BE WRITTEN
}
