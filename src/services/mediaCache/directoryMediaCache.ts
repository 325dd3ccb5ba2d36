import type { MediaFile, MediaRequest } from '@/services/api/api';

import { DiskFullError, type CachedFile, type MediaCache } from './mediaCache';

export interface DirectoryEntry {
  name: string;
  uri: string;
}

/** The file primitives of one platform, on one flat directory. */
export interface MediaDirectory {
  listEntries(): Promise<DirectoryEntry[]>;
  getUri(name: string): Promise<string>;
  computeMd5(name: string): Promise<string | null>;
  readBytes(name: string): Promise<Uint8Array>;
  /** Overwrites `name`. It may leave a partial file when it rejects. */
  download(request: MediaRequest, name: string, signal: AbortSignal): Promise<void>;
  rename(name: string, newName: string): Promise<void>;
  /** Succeeds when `name` does not exist. */
  remove(name: string): Promise<void>;
  getAvailableBytes(): number;
}

/** Downloads leave this much free, so that they never take the space of a track or a record. */
const RESERVED_BYTES = 50_000_000;

/** A verified file is named `<md5>_<size>_<key>`, which makes the directory its own index. */
const VERIFIED_NAME_PATTERN = /^([0-9a-f]{32})_(\d+)_(.+)$/;

function getVerifiedName({ md5, size, key }: MediaFile): string {
  return `${md5}_${size}_${key}`;
}

function parseVerifiedName(name: string): MediaFile | undefined {
  const [, md5, size, key] = VERIFIED_NAME_PATTERN.exec(name) ?? [];
  return md5 && key ? { md5, size: Number(size), key } : undefined;
}

export function createDirectoryMediaCache(directory: MediaDirectory): MediaCache {
  async function loadFiles(): Promise<CachedFile[]> {
    const filesByKey = new Map<string, CachedFile>();
    for (const { name, uri } of await directory.listEntries()) {
      const file = parseVerifiedName(name);
      if (file && !filesByKey.has(file.key)) filesByKey.set(file.key, { ...file, uri });
      else await directory.remove(name);
    }
    return [...filesByKey.values()];
  }

  async function clear(): Promise<void> {
    const entries = await directory.listEntries();
    await Promise.all(entries.map(({ name }) => directory.remove(name)));
  }

  async function verifyFile(name: string, expected: MediaFile): Promise<void> {
    const md5 = await directory.computeMd5(name);
    if (md5 !== expected.md5) {
      throw new Error(`key "${expected.key}" must have md5 ${expected.md5}, received ${md5}`);
    }
  }

  async function download(
    file: MediaFile,
    request: MediaRequest,
    signal: AbortSignal,
  ): Promise<CachedFile> {
    if (directory.getAvailableBytes() < file.size + RESERVED_BYTES) {
      throw new DiskFullError(`no space for the ${file.size} bytes of key "${file.key}"`);
    }
    const partialName = `partial-${file.key}`;
    try {
      await directory.download(request, partialName, signal);
      await verifyFile(partialName, file);
      await directory.rename(partialName, getVerifiedName(file));
    } catch (error) {
      await directory.remove(partialName);
      throw error;
    }
    return { ...file, uri: await directory.getUri(getVerifiedName(file)) };
  }

  return {
    loadFiles,
    download,
    readBytes: (file) => directory.readBytes(getVerifiedName(file)),
    remove: (file) => directory.remove(getVerifiedName(file)),
    clear,
  };
}
