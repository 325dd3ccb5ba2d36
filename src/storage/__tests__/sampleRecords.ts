import backupSample from './samples/backup-v1.json';
import recordsSample from './samples/records-v1.json';
import { createMemoryRecordStore } from '../../../dev/fakeRecordStores';

/** The records that both samples hold. */
export const SAMPLE_SNAPSHOT = backupSample.records;

/** Returns a record store with the raw values of the stored-records sample. */
export function createSampleStore() {
  const store = createMemoryRecordStore();
  for (const [key, value] of Object.entries(recordsSample)) store.set(key, JSON.stringify(value));
  return store;
}
