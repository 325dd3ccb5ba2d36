import { z } from 'zod/v3';

import type { RecordStore } from '@/services/recordStore/recordStore';

import { parseRecord, serializeRecord } from './recordFormat';

/** Raw values by key. Null means that the key is absent. */
export type RawValues = Record<string, string | null>;

export interface TransactionalStore {
  get(key: string): string | undefined;
  listKeys(): string[];
  /** Writes all of `changes`, or throws and leaves every readable value as it was. */
  commit(changes: RawValues): void;
}

const JOURNAL_KEY = 'journal';
const journalSchema = z.record(z.string().nullable());

/**
 * Adds atomic multi-key writes to `store` with an undo journal. A commit first stores the previous
 * values under one key and removes that key last. While a journal exists, because a write failed
 * or the process was killed, reads see its values, and the next commit writes them back.
 */
export function createTransactionalStore(store: RecordStore): TransactionalStore {
  let journal: RawValues = parseRecord(store.get(JOURNAL_KEY) ?? '', journalSchema) ?? {};

  function get(key: string): string | undefined {
    return key in journal ? (journal[key] ?? undefined) : store.get(key);
  }

  function listKeys(): string[] {
    const storedKeys = store.listKeys().filter((key) => key !== JOURNAL_KEY && !(key in journal));
    return [...storedKeys, ...Object.keys(journal).filter((key) => journal[key] !== null)];
  }

  function commit(changes: RawValues): void {
    const writes = { ...journal, ...changes };
    const previousValues = Object.fromEntries(
      Object.keys(writes).map((key) => [key, get(key) ?? null]),
    );
    store.set(JOURNAL_KEY, serializeRecord(previousValues));
    journal = previousValues;

    for (const [key, value] of Object.entries(writes)) {
      if (value === null) store.remove(key);
      else store.set(key, value);
    }
    store.remove(JOURNAL_KEY);
    journal = {};
  }

  return { get, listKeys, commit };
}
