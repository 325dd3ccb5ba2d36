import { ApiError, type MediaFile } from '@/services/api/api';
import { DiskFullError } from '@/services/mediaCache/mediaCache';
import type { NetworkType } from '@/services/network/network';
import type { Runtime } from '@/stores/runtime';

const CONCURRENT_DOWNLOAD_COUNT = 3;
/** The native download has no timeout of its own. No file exceeds 400 KB. */
const DOWNLOAD_TIMEOUT_MS = 30_000;

interface DownloadOptions {
  isWifiOnly?: boolean;
  /** Stops the remaining files. Those in progress finish, since another caller may share them. */
  signal?: AbortSignal;
  /** Called when the server has answered, before the first file. */
  onManifest?: () => void;
}

/** Reads the cache's files into the store, once. */
export function loadMediaFiles({ media, services }: Runtime): Promise<void> {
  media.loading ??= services.mediaCache.listFiles().then(
    (files) => media.setState({ files: Object.fromEntries(files.map((file) => [file.key, file])) }),
    (error) => services.errorReporter.reportError(error),
  );
  return media.loading;
}

export function listMissingKeys({ media }: Runtime, keys: readonly string[]): string[] {
  return keys.filter((key) => !media.getState().files[key]);
}

async function fetchManifest({ services }: Runtime): Promise<MediaFile[] | undefined> {
  try {
    return await services.api.getMediaManifest();
  } catch (error) {
    // An unreachable server or an expired sign-in only stops downloads.
    if (!(error instanceof ApiError)) services.errorReporter.reportError(error);
    return undefined;
  }
}

async function transferFile({ media, services }: Runtime, file: MediaFile): Promise<void> {
  const clearSignal = media.abortController.signal;
  const transferController = new AbortController();
  const abortTransfer = (): void => transferController.abort();
  const timeout = setTimeout(abortTransfer, DOWNLOAD_TIMEOUT_MS);
  clearSignal.addEventListener('abort', abortTransfer);
  try {
    const request = services.api.getMediaRequest(file.key);
    const cachedFile = await services.mediaCache.download(file, request, transferController.signal);
    media.setState(({ files }) => ({
      files: { ...files, [file.key]: cachedFile },
      isDiskFull: false,
    }));
  } catch (error) {
    // After any failure the file stays missing, so the next caller requests it again.
    if (error instanceof DiskFullError) media.setState({ isDiskFull: true });
  } finally {
    clearTimeout(timeout);
    clearSignal.removeEventListener('abort', abortTransfer);
  }
}

async function updateFile(runtime: Runtime, file: MediaFile): Promise<void> {
  const { transfers, getState } = runtime.media;
  if (getState().files[file.key]?.md5 === file.md5) return;
  const transfer =
    transfers.get(file.key) ??
    transferFile(runtime, file).finally(() => transfers.delete(file.key));
  transfers.set(file.key, transfer);
  await transfer;
}

/**
 * Downloads, in order, each of `keys` that is missing or whose checksum has changed. Never rejects:
 * the store says which files arrived. Resolves to whether the server answered.
 */
export async function downloadMedia(
  runtime: Runtime,
  keys: readonly string[],
  { isWifiOnly = false, signal, onManifest }: DownloadOptions = {},
): Promise<boolean> {
  const clearSignal = runtime.media.abortController.signal;
  const allowedTypes: NetworkType[] = isWifiOnly ? ['wifi'] : ['wifi', 'cellular'];
  async function canDownload(): Promise<boolean> {
    const networkType = await runtime.services.network.getType();
    return allowedTypes.includes(networkType) && !signal?.aborted && !clearSignal.aborted;
  }

  await loadMediaFiles(runtime);
  if (keys.length === 0) return true;
  const manifest = (await canDownload()) ? await fetchManifest(runtime) : undefined;
  if (!manifest) return false;
  onManifest?.();

  const queue = keys.flatMap((key) => manifest.find((file) => file.key === key) ?? []);
  async function drainQueue(): Promise<void> {
    for (let file = queue.shift(); file && (await canDownload()); file = queue.shift()) {
      await updateFile(runtime, file);
    }
  }
  await Promise.all(Array.from({ length: CONCURRENT_DOWNLOAD_COUNT }, drainQueue));
  return true;
}

/** Stops all downloads and deletes every downloaded file. */
export async function clearMedia(runtime: Runtime): Promise<void> {
  const { media, services } = runtime;
  media.abortController.abort();
  try {
    await Promise.all([loadMediaFiles(runtime), ...media.transfers.values()]);
    await services.mediaCache.clear();
    media.setState({ files: {}, isDiskFull: false });
  } finally {
    // Replaced last, so that a download requested meanwhile does not write into the deletion.
    media.abortController = new AbortController();
  }
}
