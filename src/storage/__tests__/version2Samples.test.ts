import { createSnapshot } from '@/stores/backup/backupActions';
import { createRecordsStore } from '@/stores/records/recordsStore';

import { parseBackup } from '../backupFile';
import { createStoreWith } from './sampleRecords';
import backupSample from './samples/version2/rating-pending.backup.json';
import recordsSample from './samples/version2/rating-pending.records.json';

it('a backup of format version 2 parses to every value that it holds', () => {
  const { backup } = parseBackup(JSON.stringify(backupSample));

  expect(backup?.records).toEqual(backupSample.records);
});

it('stored records of format version 2 open with the values of their backup', () => {
  const records = createRecordsStore(createStoreWith(recordsSample)).getState();

  expect(createSnapshot(records)).toEqual(backupSample.records);
});
