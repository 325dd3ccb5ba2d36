import type { BackupFileStore } from '@/services/backupFileStore/backupFileStore';

export function createPickedFile(text: string, byteCount = Buffer.byteLength(text)) {
  return { byteCount, readText: jest.fn(async () => text) };
}

/** The picker is cancelled unless a test sets its result with `pickFile.mockResolvedValue`. */
export function createFakeBackupFileStore(): jest.Mocked<BackupFileStore> {
  return {
    shareFile: jest.fn().mockResolvedValue(undefined),
    pickFile: jest.fn().mockResolvedValue(undefined),
    clear: jest.fn().mockResolvedValue(undefined),
  };
}
