import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { BackupFileStore } from './backupFileStore';

function getExportDirectory(): Directory {
  return new Directory(Paths.cache, 'backup');
}

function deleteExportDirectory(): void {
  const directory = getExportDirectory();
  if (directory.exists) directory.delete();
}

export function createDeviceBackupFileStore(): BackupFileStore {
  return {
    // The file outlives the call, because on Android the receiving app may read it later.
    async shareFile(fileName, text) {
      deleteExportDirectory();
      const directory = getExportDirectory();
      directory.create();
      const file = new File(directory, fileName);
      file.write(text);
      await shareAsync(file.uri, {
        mimeType: 'application/json',
        UTI: 'public.json',
        dialogTitle: 'Save your Matwell backup',
      });
    },
    // No MIME type filter: mail and chat apps often save JSON under another type.
    async pickFile() {
      const { result: file } = await File.pickFileAsync({ mimeTypes: '*/*' });
      return file ? { byteCount: file.size, readText: () => file.text() } : undefined;
    },
    clear: async () => deleteExportDirectory(),
  };
}
