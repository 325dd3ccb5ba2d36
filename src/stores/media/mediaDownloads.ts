import { ApiError, type MediaFile } from '@/services/api/api';
import { DiskFullError } from '@/services/mediaCache/mediaCache';
import type { NetworkType } from '@/services/network/network';
import type { Runtime } from '@/stores/runtime';

import { listMissingKeys, loadMediaFiles, removeMediaFiles } from './mediaActions';
import type { Manifest } from './mediaStore';

/** Most files are clips of a few kilobytes, whose time is spent on latency. */
const CONCURRENT_DOWNLOAD_COUNT = 5;
/** The native download has no timeout of its own. A file gets the base plus its time at this rate. */
const BASE_TIMEOUT_MS = 15_000;
const MIN_BYTES_PER_MS = 15;

interface DownloadOptions {
  isWifiOnly?: boolean;
  /** Stops the remaining files. Those in progress finish, since another caller may share them. */
  signal?: AbortSignal;
}

async function fetchManifest(runtime: Runtime): Promise<Manifest | undefined> {
  const { media, services } = runtime;
  try {
    const files = await services.api.getMediaManifest();
    const manifest = new Map(files.map((file) => [file.key, file]));
    media.manifest = manifest;
    media.setState({ refusal: undefined });
    // iCloud backs up the media directory, so it holds nothing that the server has retired.
    await removeMediaFiles(runtime, ({ key }) => !manifest.has(key));
    return manifest;
  } catch (error) {
    // An unreachable server or an expired sign-in only stops downloads.
    if (!(error instanceof ApiError)) services.errorReporter.reportError(error);
    else media.setState({ refusal: error.code === 'unauthorized' ? 'signedOut' : undefined });
    return undefined;
  }
}

function requestManifest(runtime: Runtime): Promise<Manifest | undefined> {
  const { media } = runtime;
  media.manifestRequest ??= fetchManifest(runtime).finally(() => {
    media.manifestRequest = undefined;
  });
  return media.manifestRequest;
}

function isCached({ media }: Runtime, file: MediaFile): boolean {
  return media.getState().files[file.key]?.md5 === file.md5;
}

function listOutdatedFiles(
  runtime: Runtime,
  manifest: Manifest,
  keys: readonly string[],
): MediaFile[] {
  return keys.flatMap((key) => manifest.get(key) ?? []).filter((file) => !isCached(runtime, file));
}

async function transferFile({ media, services }: Runtime, file: MediaFile): Promise<void> {
  const clearSignal = media.abortController.signal;
  const transferController = new AbortController();
  const abortTransfer = (): void => transferController.abort();
  const timeout = setTimeout(abortTransfer, BASE_TIMEOUT_MS + file.size / MIN_BYTES_PER_MS);
  clearSignal.addEventListener('abort', abortTransfer);
  try {
    const request = services.api.getMediaRequest(file.key);
    const cachedFile = await services.mediaCache.download(file, request, transferController.signal);
    const { files } = media.getState();
    media.setState({ files: { ...files, [file.key]: cachedFile } });
    const previousFile = files[file.key];
    if (previousFile) await services.mediaCache.remove(previousFile);
  } catch (error) {
    // After any failure the file stays missing, so the next caller requests it again.
    if (error instanceof DiskFullError) media.setState({ refusal: 'diskFull' });
  } finally {
    clearTimeout(timeout);
    clearSignal.removeEventListener('abort', abortTransfer);
  }
}

async function updateFile(runtime: Runtime, file: MediaFile): Promise<void> {
  const { transfers } = runtime.media;
  if (isCached(runtime, file)) return;
  const transfer =
    transfers.get(file.key) ??
    transferFile(runtime, file).finally(() => transfers.delete(file.key));
  transfers.set(file.key, transfer);
  await transfer;
}

/**
 * Downloads, in order, each of `keys` that is missing or whose checksum has changed. Never rejects:
 * the store says which files arrived.
 */
export async function downloadMedia(
  runtime: Runtime,
  keys: readonly string[],
  { isWifiOnly = false, signal }: DownloadOptions = {},
): Promise<void> {
  const { media, services } = runtime;
  const clearSignal = media.abortController.signal;
  const allowedTypes: NetworkType[] = isWifiOnly ? ['wifi'] : ['wifi', 'cellular'];
  async function canDownload(): Promise<boolean> {
    const networkType = await services.network.getType();
    if (networkType === 'none') media.setState({ refusal: undefined });
    return allowedTypes.includes(networkType) && !signal?.aborted && !clearSignal.aborted;
  }

  await loadMediaFiles(runtime);
  if (keys.length === 0) return;
  if (media.manifest && listOutdatedFiles(runtime, media.manifest, keys).length === 0) return;
  // Requested before every batch, because that also renews the access token of the downloads.
  const manifest = (await canDownload()) ? await requestManifest(runtime) : undefined;
  if (!manifest) return;

  const queue = listOutdatedFiles(runtime, manifest, keys);
  async function drainQueue(): Promise<void> {
    for (let file = queue.shift(); file && (await canDownload()); file = queue.shift()) {
      await updateFile(runtime, file);
    }
  }
  await Promise.all(Array.from({ length: CONCURRENT_DOWNLOAD_COUNT }, drainQueue));
}

/** Like `downloadMedia` on any connection, but leaves outdated files to the pre-fetch on Wi-Fi. */
export async function downloadMissingMedia(
  runtime: Runtime,
  keys: readonly string[],
  signal?: AbortSignal,
): Promise<void> {
  await loadMediaFiles(runtime);
  await downloadMedia(runtime, listMissingKeys(runtime, keys), { signal });
}
