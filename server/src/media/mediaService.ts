import { hash } from 'node:crypto';

import { ApiError } from '../apiError.js';
import { readMediaFiles, type MediaFile } from './mediaRepository.js';

export interface MediaService {
  directory: string;
  manifest: { files: MediaFile[] };
  manifestMd5: string;
  getFile(key: string): MediaFile;
}

/** Computes the manifest once. A change to `directory` takes effect at the next start. */
export async function createMediaService(directory: string): Promise<MediaService> {
  const files = await readMediaFiles(directory);
  const filesByKey = new Map(files.map((file) => [file.key, file]));

  return {
    directory,
    manifest: { files },
    manifestMd5: hash('md5', JSON.stringify(files)),

    getFile(key) {
      const file = filesByKey.get(key);
      if (!file) throw new ApiError('not_found', 'key is not in the media manifest');
      return file;
    },
  };
}
