export type NetworkType = 'wifi' | 'cellular' | 'none';

export interface Network {
  getType(): Promise<NetworkType>;
  /** Calls `listener` when the type may have changed. Returns the unsubscribe function. */
  subscribe(listener: () => void): () => void;
}
