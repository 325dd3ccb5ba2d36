import { listWeeks } from '@/engines/progress/historyWeek';
import { createSnapshot } from '@/stores/backup/backupActions';
import { createRecordsStore } from '@/stores/records/recordsStore';

import { createSampleStore, createVersion1Store, readAfterLaunch } from './sampleRecords';

const FIRST_WEEK_KEY = 'week/2027-01-04';
const SAMPLE = readAfterLaunch(createSampleStore());

/** Reads every stored value, and waits for the deferred report of unreadable ones. */
async function loadAll(store) {
  const records = createRecordsStore(store);
  listWeeks(records.getState().history);
  await Promise.resolve();
  return records;
}

function truncateValue(store, key) {
  const rawValue = store.get(key).slice(0, -5);
  store.set(key, rawValue);
  return rawValue;
}

function listKeptValues(store) {
  const keys = store.listKeys().filter((key) => key.startsWith('unreadable/'));
  return keys.map(store.get);
}

it('reads only the weeks of the active challenges at launch', () => {
  const store = createSampleStore();
  const getSpy = jest.spyOn(store, 'get');

  createRecordsStore(store);

  expect(getSpy).not.toHaveBeenCalledWith(FIRST_WEEK_KEY);
});

describe.each([
  ['the current format', createSampleStore],
  ['format version 1', createVersion1Store],
])('an unreadable value in %s', (_, createStore) => {
  // The migration discards the summary of version 1 unread.
  const keys = createStore()
    .listKeys()
    .filter((key) => key !== 'summary');

  it.each(keys)('case 12: a truncated "%s" is reported and kept', async (key) => {
    const store = createStore();
    const rawValue = truncateValue(store, key);

    const records = await loadAll(store);

    expect(records.getState().damage.unreadableKeys).toEqual([key]);
    expect(listKeptValues(store)).toEqual([rawValue]);
  });

  it('case 12: leaves the other weeks loaded', async () => {
    const store = createStore();
    truncateValue(store, FIRST_WEEK_KEY);

    const { weeks } = createSnapshot((await loadAll(store)).getState());

    expect(weeks.at(-1)).toEqual(SAMPLE.weeks[1]);
  });

  it('case 12: is kept when its key is saved again at once', () => {
    const store = createStore();
    const rawValue = truncateValue(store, 'coach');

    createRecordsStore(store).save({ coach: SAMPLE.coach });

    expect(listKeptValues(store)).toEqual([rawValue]);
  });

  it('case 50: lost cautions are still to be confirmed after a relaunch', async () => {
    const store = createStore();
    truncateValue(store, 'preferences');

    await loadAll(store);

    expect(readAfterLaunch(store).preferences.areCautionsLost).toBe(true);
  });

  it('case 51: a lost week is out of the totals after a relaunch', async () => {
    const store = createStore();
    truncateValue(store, FIRST_WEEK_KEY);

    await loadAll(store);

    expect(createRecordsStore(store).getState().summary.completedWorkoutCount).toBe(1);
  });

  it('is recounted from the weeks when it is the summary', async () => {
    const store = createStore();
    truncateValue(store, 'summary');

    expect((await loadAll(store)).getState().summary).toEqual(SAMPLE.summary);
  });

  it.each([
    ['a newer format version', '{"version":3,"data":{"email":"ana@example.com"}}'],
    ['data that fails its schema', '{"version":1,"data":{"email":5}}'],
    ['an empty string', ''],
  ])('is the only value set aside when it has %s', async (_, rawValue) => {
    const store = createStore();
    store.set('account', rawValue);

    await loadAll(store);

    expect(listKeptValues(store)).toEqual([rawValue]);
  });
});

describe('eraseAll', () => {
  it('removes every value, unreadable ones included', async () => {
    const store = createSampleStore();
    truncateValue(store, 'coach');
    const records = await loadAll(store);

    records.eraseAll();

    expect(store.listKeys()).toEqual([]);
    expect(records.getState().plan).toBeUndefined();
  });
});
