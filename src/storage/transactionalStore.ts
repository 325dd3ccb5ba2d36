import { z } from 'zod/v3';

import type { RecordStore } from '@/services/recordStore/recordStore';

import { parseEnvelope, serializeRecord } from './recordFormat';

/** Raw values by key. Null means that the key is absent. */
type RawValues = Record<string, string | null>;

/** Reads see every staged value, whether or not it has been committed. */
export interface TransactionalStore {
  get(key: string): string | undefined;
  listKeys(): string[];
  /** Adds a value to the next commit. Null removes the key. */
  stage(key: string, rawValue: string | null): void;
  /** Writes all staged values, or none and returns false. Unwritten values stay staged. */
  commit(): boolean;
}

const JOURNAL_KEY = 'journal';
/** The same in every format version. */
const journalSchema = z.record(z.string().nullable());

/**
 * Adds atomic multi-key writes to `store` with an undo journal. A commit first stores the previous
 * values under one key and removes that key last. While a journal exists, because a write failed
 * or the process was killed, its values are the committed ones, and the next commit restores them.
 */
export function createTransactionalStore(store: RecordStore): TransactionalStore {
  let journal = journalSchema.safeParse(parseEnvelope(store.get(JOURNAL_KEY))?.data).data ?? {};
  let staged: RawValues = {};

  function getCommitted(key: string): string | null {
    return (key in journal ? journal[key] : store.get(key)) ?? null;
  }

  function get(key: string): string | undefined {
    return (key in staged ? staged[key] : getCommitted(key)) ?? undefined;
  }

  function listKeys(): string[] {
    const overrides = { ...journal, ...staged };
    const storedKeys = store.listKeys().filter((key) => key !== JOURNAL_KEY && !(key in overrides));
    return [...storedKeys, ...Object.keys(overrides).filter((key) => overrides[key] !== null)];
  }

  function writeValues(values: RawValues): void {
    const previousValues = Object.fromEntries(
      Object.keys(values).map((key) => [key, getCommitted(key)]),
    );
    store.set(JOURNAL_KEY, serializeRecord(previousValues));
    journal = previousValues;

    for (const [key, value] of Object.entries(values)) {
      if (value === null) store.remove(key);
      else store.set(key, value);
    }
    store.remove(JOURNAL_KEY);
    journal = {};
  }

  function commit(): boolean {
    if (Object.keys(staged).length === 0) return true;
    try {
      writeValues({ ...journal, ...staged });
    } catch {
      return false;
    }
    staged = {};
    return true;
  }

  return { get, listKeys, stage: (key, rawValue) => (staged[key] = rawValue), commit };
}
