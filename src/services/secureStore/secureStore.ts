/** Encrypted storage that is in no backup and never leaves the device. */
export interface SecureStore {
  get(key: string): string | undefined;
  set(key: string, value: string): void;
  remove(key: string): Promise<void>;
}
