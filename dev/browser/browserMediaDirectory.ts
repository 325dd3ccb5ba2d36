import { md5 } from '@noble/hashes/legacy';
import { bytesToHex } from '@noble/hashes/utils';
import { createStore, del, entries, get, set } from 'idb-keyval';

import type { DirectoryEntry, MediaDirectory } from '@/services/mediaCache/directoryMediaCache';

import type { SwitchesStore } from '../switches';

function toEntry([name, blob]: [string, Blob]): DirectoryEntry {
  return { name, uri: URL.createObjectURL(blob) };
}

/** Keeps the files in IndexedDB, so that they survive a reload. */
export function createBrowserMediaDirectory(switches: SwitchesStore): MediaDirectory {
  const store = createStore('matwell-media', 'files');

  async function getBlob(name: string): Promise<Blob> {
    const blob = await get<Blob>(name, store);
    if (!blob) throw new Error(`no file is stored under name "${name}"`);
    return blob;
  }

  async function readBytes(name: string): Promise<Uint8Array> {
    return new Uint8Array(await (await getBlob(name)).arrayBuffer());
  }

  return {
    listEntries: async () => (await entries<string, Blob>(store)).map(toEntry),
    getUri: async (name) => URL.createObjectURL(await getBlob(name)),
    computeMd5: async (name) => bytesToHex(md5(await readBytes(name))),
    readBytes,
    async download({ url, headers }, name, signal) {
      const response = await fetch(url, { headers, signal });
      if (!response.ok) throw new Error(`GET ${url} answered status ${response.status}`);
      await set(name, await response.blob(), store);
    },
    async rename(name, newName) {
      await set(newName, await getBlob(name), store);
      await del(name, store);
    },
    remove: (name) => del(name, store),
    getAvailableBytes: () => (switches.getState().storageFault === 'diskFull' ? 0 : Infinity),
  };
}
