import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Services } from '@/services/services';

export interface MediaState {} // TO BE WRITTEN

export function createMediaStore(services: Services): StoreApi<MediaState> {
  return createStore<MediaState>(() => ({}));
}
