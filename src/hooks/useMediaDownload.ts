import { useEffect } from 'react';

import { downloadMissingMedia } from '@/stores/media/mediaDownloads';

import { useRuntime } from './useRuntime';

/** Downloads `key` on any connection while it is missing, and tries again when the network changes. */
export function useMediaDownload(key: string | undefined): void {
  const runtime = useRuntime();
  useEffect(() => {
    if (!key) return undefined;
    const downloadFile = (): void => void downloadMissingMedia(runtime, [key]);
    downloadFile();
    return runtime.services.network.subscribe(downloadFile);
  }, [runtime, key]);
}
