import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { gunzipSync } from 'node:zlib';

import { createSnapshot } from '@/stores/backup/backupActions';
import { createRecordsStore } from '@/stores/records/recordsStore';
import { createMemoryRecordStore } from '@dev/fakeRecordStores';

import recordsSample from './samples/records-v1.json';

export function createStoreWith(rawValues: Record<string, string>) {
  const store = createMemoryRecordStore();
  for (const [key, rawValue] of Object.entries(rawValues)) store.set(key, rawValue);
  return store;
}

/** Returns a record store that holds the small sample of format version 1. */
export function createVersion1Store() {
  const entries = Object.entries(recordsSample).map(([key, value]) => [key, JSON.stringify(value)]);
  return createStoreWith(Object.fromEntries(entries));
}

/** Returns a record store that holds the same sample in the current format. */
export function createSampleStore() {
  const store = createVersion1Store();
  createRecordsStore(store);
  return store;
}

/** Returns everything that a launch on `store` can read. */
export function readAfterLaunch(store) {
  const state = createRecordsStore(store).getState();
  return { ...createSnapshot(state), account: state.account, summary: state.summary };
}

/** Returns the text of a file that the first release wrote for a scenario. */
export function readScenarioSample(scenario: string, kind: 'records' | 'backup') {
  const path = join(__dirname, 'samples/version1', `${scenario}.${kind}.json`);
  const isCompressed = scenario === 'history-ten-years';
  return (isCompressed ? gunzipSync(readFileSync(`${path}.gz`)) : readFileSync(path)).toString();
}
