import type { MediaFile, MediaRequest } from '@/services/api/api';

/** A file that matched the manifest. Its `uri` is valid until the app exits, so it is never stored. */
export interface CachedFile extends MediaFile {
  uri: string;
}

export class DiskFullError extends Error {
  override name = 'DiskFullError';
}

export interface MediaCache {
  /** Lists one version of each key. Deletes every other file, such as a partial download. */
  loadFiles(): Promise<CachedFile[]>;
  /**
   * Stores `file` beside any other version of its key. Rejects and keeps nothing new when the
   * transfer fails, when its md5 differs from `file`, or with `DiskFullError`.
   */
  download(file: MediaFile, request: MediaRequest, signal: AbortSignal): Promise<CachedFile>;
  readBytes(file: CachedFile): Promise<Uint8Array>;
  remove(file: CachedFile): Promise<void>;
  clear(): Promise<void>;
}
