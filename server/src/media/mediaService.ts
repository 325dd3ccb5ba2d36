import { hash } from 'node:crypto';
import { gzipSync } from 'node:zlib';

import { ApiError } from '../apiError.js';
import { readMediaFiles, type MediaFile } from './mediaRepository.js';

/** One content coding of the manifest's JSON. */
interface EncodedManifest {
  body: Buffer;
  md5: string;
}

export interface MediaService {
  directory: string;
  manifest: { identity: EncodedManifest; gzip: EncodedManifest };
  getFile(key: string): MediaFile;
}

/** Computes the manifest once. A change to `directory` takes effect at the next start. */
export async function createMediaService(directory: string): Promise<MediaService> {
  const files = await readMediaFiles(directory);
  const filesByKey = new Map(files.map((file) => [file.key, file]));
  const manifestJson = Buffer.from(JSON.stringify({ files }));

  return {
    directory,
    manifest: { identity: addMd5(manifestJson), gzip: addMd5(gzipSync(manifestJson)) },

    getFile(key) {
      const file = filesByKey.get(key);
      if (!file) throw new ApiError('not_found', 'key is not in the media manifest');
      return file;
    },
  };
}

function addMd5(body: Buffer): EncodedManifest {
  return { body, md5: hash('md5', body) };
}
