import { Directory, File, Paths } from 'expo-file-system';

import { createDirectoryMediaCache } from './directoryMediaCache';
import type { MediaCache } from './mediaCache';

export function createDeviceMediaCache(): MediaCache {
  const directory = new Directory(Paths.document, 'media');
  const getFile = (name: string): File => new File(directory, name);

  return createDirectoryMediaCache({
    listEntries: async () => (directory.exists ? directory.list() : []),
    getUri: async (name) => getFile(name).uri,
    computeMd5: async (name) => getFile(name).md5,
    readBytes: (name) => getFile(name).bytes(),
    async download({ url, headers }, name, signal) {
      directory.create({ idempotent: true });
      await File.downloadFileAsync(url, getFile(name), { headers, signal, idempotent: true });
    },
    rename: (name, newName) => getFile(name).move(getFile(newName)),
    async remove(name) {
      const file = getFile(name);
      if (file.exists) file.delete();
    },
    getAvailableBytes: () => Paths.availableDiskSpace,
  });
}
