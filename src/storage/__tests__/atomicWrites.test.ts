import { createSnapshot } from '@/stores/backup/backupActions';
import { createRecordsStore } from '@/stores/records/recordsStore';

import { RecordWriteError } from '../recordRepository';
import { createSampleStore, SAMPLE_SNAPSHOT } from './sampleRecords';

const [firstWeek, secondWeek] = SAMPLE_SNAPSHOT.weeks;

const OPERATIONS = {
  'a multi-key save': (records) =>
    records.save({
      weeks: [{ ...secondWeek, ticks: [] }],
      activeEnrollments: [],
      progression: { amounts: { bridge: 12 }, justRightStreak: 0, limitStreaks: {} },
      account: undefined,
    }),
  replaceAll: (records) =>
    records.replaceAll({
      ...SAMPLE_SNAPSHOT,
      profile: { ...SAMPLE_SNAPSHOT.profile, goal: 'posture' },
      activeEnrollments: [],
      pastEnrollments: [],
      weeks: [{ ...firstWeek, ticks: [] }],
    }),
};

/** Returns `store` with every write after the first `successCount` failing, until `recover`. */
function failWritesAfter(store, successCount) {
  let remainingCount = successCount;
  const guardWrite =
    (write) =>
    (...parameters) => {
      if (remainingCount-- <= 0) throw new Error('write failed');
      write(...parameters);
    };
  return {
    ...store,
    set: guardWrite(store.set),
    remove: guardWrite(store.remove),
    recover: () => (remainingCount = Infinity),
  };
}

function readAll(records) {
  const { account, summary } = records.getState();
  return { ...createSnapshot(records.getState()), account, summary };
}

function readAfterRelaunch(store) {
  return readAll(createRecordsStore(store));
}

describe.each(Object.entries(OPERATIONS))('%s', (_, runOperation) => {
  const stateBefore = readAfterRelaunch(createSampleStore());
  const referenceStore = createSampleStore();
  const writeSpies = [jest.spyOn(referenceStore, 'set'), jest.spyOn(referenceStore, 'remove')];
  runOperation(createRecordsStore(referenceStore));
  const stateAfter = readAfterRelaunch(referenceStore);
  const writeIndexes = writeSpies.flatMap((spy) => spy.mock.calls).map((_, index) => index);

  /** A killed process and a failed write leave the same stored values. */
  function interruptAt(writeIndex, store = createSampleStore()) {
    const failingStore = failWritesAfter(store, writeIndex);
    const records = createRecordsStore(failingStore);
    expect(() => runOperation(records)).toThrow(RecordWriteError);
    failingStore.recover();
    return { store, records };
  }

  it('changes the records and leaves no journal when no write fails', () => {
    expect(stateAfter).not.toEqual(stateBefore);
    expect(referenceStore.listKeys()).not.toContain('journal');
  });

  it.each(writeIndexes)('keeps the earlier state in memory when write %i fails', (writeIndex) => {
    expect(readAll(interruptAt(writeIndex).records)).toEqual(stateBefore);
  });

  it.each(writeIndexes)('loads the earlier records after a kill at write %i', (writeIndex) => {
    expect(readAfterRelaunch(interruptAt(writeIndex).store)).toEqual(stateBefore);
  });

  it.each(writeIndexes)('succeeds on a retry after write %i failed', (writeIndex) => {
    const { store, records } = interruptAt(writeIndex);

    runOperation(records);

    expect(readAfterRelaunch(store)).toEqual(stateAfter);
  });

  it.each(writeIndexes)(
    'leaks nothing into a later save after a kill at write %i',
    (writeIndex) => {
      const { store } = interruptAt(writeIndex);
      const coach = { mode: 'full', keepsMusicPlaying: false };

      createRecordsStore(store).save({ coach });

      expect(readAfterRelaunch(store)).toEqual({ ...stateBefore, coach });
    },
  );

  it.each(writeIndexes)(
    'loads the earlier records after a second kill at write %i',
    (writeIndex) => {
      const { store } = interruptAt(writeIndexes.at(-1));

      interruptAt(writeIndex, store);

      expect(readAfterRelaunch(store)).toEqual(stateBefore);
    },
  );
});
