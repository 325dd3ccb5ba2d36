import type { CachedFile } from '@/services/mediaCache/mediaCache';
import type { Runtime } from '@/stores/runtime';

import type { MediaState } from './mediaStore';

function indexByKey(files: readonly CachedFile[]): MediaState['files'] {
  return Object.fromEntries(files.map((file) => [file.key, file]));
}

export function listCachedFiles({ files }: MediaState): CachedFile[] {
  return Object.values(files).filter((file) => file !== undefined);
}

/** Reads the cache's files into the store, once. */
export function loadMediaFiles({ media, services }: Runtime): Promise<void> {
  media.loading ??= services.mediaCache.loadFiles().then(
    (files) => media.setState({ files: indexByKey(files) }),
    (error) => services.errorReporter.reportError(error),
  );
  return media.loading;
}

export function listMissingKeys({ media }: Runtime, keys: readonly string[]): string[] {
  const { files } = media.getState();
  return keys.filter((key) => !files[key]);
}

/** Deletes each cached file for which `isMatch` is true. Never rejects. */
export async function removeMediaFiles(
  { media, services }: Runtime,
  isMatch: (file: CachedFile) => boolean,
): Promise<void> {
  const files = listCachedFiles(media.getState());
  const removedFiles = files.filter(isMatch);
  if (removedFiles.length === 0) return;
  media.setState({ files: indexByKey(files.filter((file) => !isMatch(file))) });
  await Promise.all(removedFiles.map(services.mediaCache.remove)).catch(
    services.errorReporter.reportError,
  );
}

/** Stops all downloads and deletes every downloaded file. */
export async function clearMedia(runtime: Runtime): Promise<void> {
  const { media, services } = runtime;
  media.abortController.abort();
  try {
    await Promise.all([loadMediaFiles(runtime), ...media.transfers.values()]);
    await services.mediaCache.clear();
  } finally {
    // Replaced last, so that a download requested meanwhile does not write into the deletion.
    media.abortController = new AbortController();
  }
  media.setState(({ clearCount }) => ({
    files: {},
    refusal: undefined,
    clearCount: clearCount + 1,
  }));
}
