import type { MediaFile, MediaRequest } from '@/services/api/api';

import { DiskFullError, type CachedFile, type MediaCache } from './mediaCache';

/** The file primitives of one platform, on one flat directory. */
export interface MediaDirectory {
  listNames(): Promise<string[]>;
  describe(name: string): Promise<{ size: number; uri: string }>;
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

/** A verified file is named `<md5>-<key>`, which makes the directory its own index. */
const VERIFIED_NAME_PATTERN = /^([0-9a-f]{32})-(.+)$/;

function getVerifiedName({ md5, key }: MediaFile): string {
  return `${md5}-${key}`;
}

function parseVerifiedName(name: string): Pick<MediaFile, 'key' | 'md5'> | undefined {
  const [, md5, key] = VERIFIED_NAME_PATTERN.exec(name) ?? [];
  return md5 && key ? { md5, key } : undefined;
}

export function createDirectoryMediaCache(directory: MediaDirectory): MediaCache {
  async function listFiles(): Promise<CachedFile[]> {
    const files: CachedFile[] = [];
    for (const name of await directory.listNames()) {
      const identity = parseVerifiedName(name);
      if (identity) files.push({ ...identity, ...(await directory.describe(name)) });
    }
    return files;
  }

  async function removeFiles(isMatch: (name: string) => boolean): Promise<void> {
    const names = (await directory.listNames()).filter(isMatch);
    await Promise.all(names.map((name) => directory.remove(name)));
  }

  async function verifyFile(name: string, expected: MediaFile): Promise<void> {
    const { size } = await directory.describe(name);
    const md5 = await directory.computeMd5(name);
    if (size !== expected.size || md5 !== expected.md5) {
      throw new Error(
        `key "${expected.key}" must have size ${expected.size} and md5 ${expected.md5}, received ${size} and ${md5}`,
      );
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
      await removeFiles((name) => parseVerifiedName(name)?.key === file.key);
      await directory.rename(partialName, getVerifiedName(file));
    } finally {
      await directory.remove(partialName);
    }
    return { ...file, ...(await directory.describe(getVerifiedName(file))) };
  }

  return {
    listFiles,
    download,
    readBytes: (file) => directory.readBytes(getVerifiedName(file)),
    clear: () => removeFiles(() => true),
  };
}
