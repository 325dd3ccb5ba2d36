import type { BackupFileStore } from '@/services/backupFileStore/backupFileStore';

/** Stands in for the share sheet with a download, and for the file picker with a file input. */
export function createBrowserBackupFileStore(): BackupFileStore {
  return {
    async shareFile(fileName, text) {
      const link = document.createElement('a');
      link.href = URL.createObjectURL(new Blob([text], { type: 'application/json' }));
      link.download = fileName;
      link.click();
      URL.revokeObjectURL(link.href);
    },
    pickFile: () =>
      new Promise((resolve) => {
        const input = document.createElement('input');
        input.type = 'file';
        input.oncancel = () => resolve(undefined);
        input.onchange = () => {
          const file = input.files?.[0];
          resolve(file && { byteCount: file.size, readText: () => file.text() });
        };
        input.click();
      }),
    // The page keeps no copy of a download.
    clear: async () => undefined,
  };
}
