import {
  createSampleStore,
  createVersion1Store,
  readAfterLaunch,
} from '@/storage/__tests__/sampleRecords';
import { createRecordsStore } from '@/stores/records/recordsStore';
import { createFailingStore } from '@dev/testing/failingStore';

const MIGRATED = readAfterLaunch(createSampleStore());

const referenceStore = createFailingStore(createVersion1Store());
createRecordsStore(referenceStore);
const writeIndexes = Array.from({ length: referenceStore.getWriteCount() }, (_, index) => index);

it('leaves only values of the current version', () => {
  const versions = referenceStore
    .listKeys()
    .map((key) => JSON.parse(referenceStore.get(key)).version);

  expect(new Set(versions)).toEqual(new Set([2]));
});

it.each(writeIndexes)('runs again after a kill at write %i', (writeIndex) => {
  const store = createVersion1Store();

  createRecordsStore(createFailingStore(store, writeIndex));

  expect(readAfterLaunch(store)).toEqual(MIGRATED);
});

it('opens the records on a full disk', () => {
  expect(readAfterLaunch(createFailingStore(createVersion1Store(), 0))).toEqual(MIGRATED);
});

it('is written by a retry once the disk has space', () => {
  const store = createFailingStore(createVersion1Store(), 0);
  const records = createRecordsStore(store);
  store.failAfter(Infinity);

  records.retryWrite();

  expect(store.listKeys().sort()).toEqual(createSampleStore().listKeys().sort());
});

it('undoes the unfinished save of a journal that version 1 left', () => {
  const store = createVersion1Store();
  const previousValues = {
    'week/2027-01-11': store.get('week/2027-01-11'),
    'week/2027-01-18': null,
  };
  store.set('journal', JSON.stringify({ version: 1, data: previousValues }));
  store.remove('week/2027-01-11');
  store.set('week/2027-01-18', store.get('week/2027-01-04'));

  createRecordsStore(store);

  expect(readAfterLaunch(store)).toEqual(MIGRATED);
});

it("recovers a lost week's ticks from their enrollments", () => {
  const store = createVersion1Store();
  store.remove('week/2027-01-11');

  expect(createRecordsStore(store).getState().activeEnrollments[0].ticks).toHaveLength(2);
});
