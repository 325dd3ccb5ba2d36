import { hash } from 'node:crypto';
import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';

import { StartupError } from '../startupError.js';

const KEY_PATTERN = /^[a-z0-9-]+\.(mp4|name\.wav|cue\.wav)$/;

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

  const files: MediaFile[] = [];
  for (const key of keys) {
    const content = await readFile(join(mediaDirectory, key));
    files.push({ key, size: content.length, md5: hash('md5', content) });
  }
  return files;
}
