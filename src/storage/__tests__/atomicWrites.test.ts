import { createRecordsStore } from '@/stores/records/recordsStore';
import { createFailingStore } from '@dev/testing/failingStore';

import { createSampleStore, readAfterLaunch } from './sampleRecords';

const stateBefore = readAfterLaunch(createSampleStore());
const COACH = { ...stateBefore.coach, mode: 'brief' };

function saveSeveralKeys(records) {
  records.save({
    weeks: [{ ...stateBefore.weeks[1], ticks: [] }],
    enrollments: [],
    account: undefined,
  });
}

const referenceStore = createFailingStore(createSampleStore());
saveSeveralKeys(createRecordsStore(referenceStore));
const writeIndexes = Array.from({ length: referenceStore.getWriteCount() }, (_, index) => index);
const stateAfter = readAfterLaunch(referenceStore);

function interruptAt(writeIndex, store = createSampleStore()) {
  const failingStore = createFailingStore(store, writeIndex);
  const records = createRecordsStore(failingStore);
  saveSeveralKeys(records);
  failingStore.failAfter(Infinity);
  return { store, records };
}

it('changes the records and leaves no journal when no write fails', () => {
  expect(stateAfter).not.toEqual(stateBefore);
  expect(referenceStore.listKeys()).not.toContain('journal');
});

describe.each(writeIndexes)('a save that is interrupted at write %i', (writeIndex) => {
  it('applies in memory and reports the failure', () => {
    expect(interruptAt(writeIndex).records.getState()).toMatchObject({
      enrollments: [],
      writeStatus: 'failed',
    });
  });

  it('leaves the earlier records after a kill', () => {
    expect(readAfterLaunch(interruptAt(writeIndex).store)).toEqual(stateBefore);
  });

  it('is written by a retry', () => {
    const { store, records } = interruptAt(writeIndex);

    records.retryWrite();

    expect(readAfterLaunch(store)).toEqual(stateAfter);
  });

  it('is written together with the next save', () => {
    const { store, records } = interruptAt(writeIndex);

    records.save({ coach: COACH });

    expect(readAfterLaunch(store)).toEqual({ ...stateAfter, coach: COACH });
  });

  it('leaks nothing into a save after a kill', () => {
    const { store } = interruptAt(writeIndex);

    createRecordsStore(store).save({ coach: COACH });

    expect(readAfterLaunch(store)).toEqual({ ...stateBefore, coach: COACH });
  });

  it('leaves the earlier records when an earlier save was killed too', () => {
    const { store } = interruptAt(writeIndexes.at(-1));

    interruptAt(writeIndex, store);

    expect(readAfterLaunch(store)).toEqual(stateBefore);
  });
});
