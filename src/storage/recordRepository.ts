import { nanoid } from 'nanoid/non-secure';
import type { z } from 'zod/v3';

import type { RecordStore } from '@/services/recordStore/recordStore';

import { parseRecord, serializeRecord } from './recordFormat';
import { createTransactionalStore, type RawValues } from './transactionalStore';

const UNREADABLE_KEY_PREFIX = 'unreadable/';

export class RecordWriteError extends Error {
  constructor(keys: string[], cause: unknown) {
    super(`failed to write the records with keys ${keys.join(', ')}`, { cause });
    this.name = 'RecordWriteError';
  }
}

export interface RecordRepository {
  /** Returns undefined for a value that is absent or unreadable. */
  read<Data>(key: string, schema: z.ZodType<Data>): Data | undefined;
  listKeys(): string[];
  /** Writes all values atomically or throws `RecordWriteError`. Undefined removes the key. */
  write(valuesByKey: Record<string, unknown>): void;
}

/**
 * Reads and writes versioned, validated values. An unreadable value is reported to `onUnreadable`,
 * and the next write moves it to a key of its own, so that nothing overwrites it.
 */
export function createRecordRepository(
  recordStore: RecordStore,
  onUnreadable: (key: string) => void,
): RecordRepository {
  const store = createTransactionalStore(recordStore);
  const unreadableValues = new Map<string, string>();

  function read<Data>(key: string, schema: z.ZodType<Data>): Data | undefined {
    const rawValue = store.get(key);
    if (rawValue === undefined) return undefined;
    const data = parseRecord(rawValue, schema);
    if (data === undefined) {
      unreadableValues.set(key, rawValue);
      onUnreadable(key);
    }
    return data;
  }

  function write(valuesByKey: Record<string, unknown>): void {
    const changes: RawValues = {};
    for (const [key, rawValue] of unreadableValues) {
      changes[`${UNREADABLE_KEY_PREFIX}${key}/${nanoid()}`] = rawValue;
      changes[key] = null;
    }
    for (const [key, value] of Object.entries(valuesByKey)) {
      changes[key] = value === undefined ? null : serializeRecord(value);
    }
    try {
      store.commit(changes);
    } catch (cause) {
      throw new RecordWriteError(Object.keys(valuesByKey), cause);
    }
    unreadableValues.clear();
  }

  return { read, listKeys: store.listKeys, write };
}
