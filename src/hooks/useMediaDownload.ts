import { useEffect } from 'react';

import { downloadMedia, listMissingKeys, loadMediaFiles } from '@/stores/media/mediaActions';

import { useRuntime } from './useRuntime';

/** Downloads `key` on any connection while it is missing, and tries again when the network changes. */
export function useMediaDownload(key: string): void {
  const runtime = useRuntime();
  useEffect(() => {
    async function downloadMissingFile(): Promise<void> {
      await loadMediaFiles(runtime);
      await downloadMedia(runtime, listMissingKeys(runtime, [key]));
    }
    void downloadMissingFile();
    return runtime.services.network.subscribe(downloadMissingFile);
  }, [runtime, key]);
}
