import type { MediaFile, MediaRequest } from '@/services/api/api';

/** A file that matched the manifest. Its `uri` is valid until the app exits, so it is never stored. */
export interface CachedFile extends MediaFile {
  uri: string;
}

export class DiskFullError extends Error {
  override name = 'DiskFullError';
}

export interface MediaCache {
  listFiles(): Promise<CachedFile[]>;
  /**
   * Stores `file` in place of any other version of its key. Rejects and keeps nothing new when the
   * transfer fails, when its size or md5 differs from `file`, or with `DiskFullError`.
   */
  download(file: MediaFile, request: MediaRequest, signal: AbortSignal): Promise<CachedFile>;
  readBytes(file: CachedFile): Promise<Uint8Array>;
  clear(): Promise<void>;
}
