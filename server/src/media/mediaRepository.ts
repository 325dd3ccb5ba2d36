import { createHash } from 'node:crypto';
import { open, readdir } from 'node:fs/promises';
import { join } from 'node:path';

import { StartupError } from '../startupError.js';

const KEY_PATTERN = /^[a-z0-9][a-z0-9._-]*\.(mp4|mp3|m4a)$/i;
const READ_BUFFER_BYTES = 256 * 1024;

export interface MediaFile {
  key: string;
  size: number;
  md5: string;
}

/** Lists the regular files in `mediaDirectory` whose names are media keys, ordered by key. */
export async function readMediaFiles(mediaDirectory: string): Promise<MediaFile[]> {
  const entries = await readdir(mediaDirectory, { withFileTypes: true }).catch((error: unknown) => {
    throw new StartupError('Cannot read MEDIA_DIRECTORY', error);
  });
  const keys = entries
    .filter((entry) => entry.isFile() && KEY_PATTERN.test(entry.name))
    .map((entry) => entry.name)
    .sort();

  // With a buffer for each file, resident memory would grow with the size of the directory.
  const readBuffer = Buffer.alloc(READ_BUFFER_BYTES);
  const files: MediaFile[] = [];
  for (const key of keys) {
    files.push({ key, ...(await hashFile(join(mediaDirectory, key), readBuffer)) });
  }
  return files;
}

async function hashFile(filePath: string, readBuffer: Buffer): Promise<Omit<MediaFile, 'key'>> {
  const file = await open(filePath);
  try {
    const hash = createHash('md5');
    let size = 0;
    let bytesRead: number;
    do {
      ({ bytesRead } = await file.read(readBuffer));
      hash.update(readBuffer.subarray(0, bytesRead));
      size += bytesRead;
    } while (bytesRead > 0);
    return { size, md5: hash.digest('hex') };
  } finally {
    await file.close();
  }
}
