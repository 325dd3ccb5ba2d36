/** Synchronous key-value storage without transactions. `set` and `remove` throw on a full disk. */
export interface RecordStore {
  get(key: string): string | undefined;
  set(key: string, value: string): void;
  remove(key: string): void;
  listKeys(): string[];
  clear(): void;
}
