import type { z } from 'zod/v3';

import { FORMAT_VERSION, parseEnvelope, WEEK_KEY_PREFIX } from '../recordFormat';
import type { TransactionalStore } from '../transactionalStore';
import { VERSION_1_SCHEMAS, version1WeekSchema, type Version1Records } from './version1';

type RecordReader = <Data>(
  key: string,
  schema: z.ZodType<Data>,
  version: number,
) => Data | undefined;

const VERSION = 1;
const SUMMARY_KEY = 'summary';

/** The migration is atomic, so one value of the current version shows that it is done. */
export function hasVersion1Records(store: TransactionalStore): boolean {
  const hasVersion = (version: number): boolean =>
    [...Object.keys(VERSION_1_SCHEMAS), SUMMARY_KEY].some(
      (key) => parseEnvelope(store.get(key))?.version === version,
    );
  return !hasVersion(FORMAT_VERSION) && hasVersion(VERSION);
}

/** Reads every record of version 1, and stages the removal of its key. */
export function takeVersion1Records(
  store: TransactionalStore,
  readRecord: RecordReader,
): Version1Records {
  function takeRecord<Data>(key: string, schema: z.ZodType<Data>): Data | undefined {
    const data = readRecord(key, schema, VERSION);
    store.stage(key, null);
    return data;
  }

  store.stage(SUMMARY_KEY, null);
  const entries = Object.entries(VERSION_1_SCHEMAS).map(([key, schema]) => [
    key,
    takeRecord<unknown>(key, schema),
  ]);
  const weekKeys = store.listKeys().filter((key) => key.startsWith(WEEK_KEY_PREFIX));
  const weeks = weekKeys.sort().flatMap((key) => takeRecord(key, version1WeekSchema) ?? []);
  return { ...Object.fromEntries(entries), weeks };
}
