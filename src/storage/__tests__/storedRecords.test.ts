import { createSnapshot } from '@/stores/backup/backupActions';
import { createRecordsStore } from '@/stores/records/recordsStore';

import { createSampleStore, SAMPLE_SNAPSHOT } from './sampleRecords';

const RECORD_KEYS = createSampleStore().listKeys();

/** Reads every stored value, and waits for the deferred report of unreadable ones. */
async function loadAll(store) {
  const records = createRecordsStore(store);
  const { history } = records.getState();
  history.listWeekStarts().forEach(history.getWeek);
  history.listPastEnrollments();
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

describe('the version 1 sample of the stored records', () => {
  it('loads without loss', async () => {
    const state = (await loadAll(createSampleStore())).getState();

    expect(state.hasUnreadableRecords).toBe(false);
    expect(createSnapshot(state)).toEqual(SAMPLE_SNAPSHOT);
    expect(state.account).toEqual({ email: 'ana@example.com' });
    expect(state.summary).toMatchObject({ activeDayCount: 4, completedWorkoutCount: 2 });
  });

  it('reads no week at launch', () => {
    const store = createSampleStore();
    const getSpy = jest.spyOn(store, 'get');

    createRecordsStore(store);

    expect(getSpy).not.toHaveBeenCalledWith(expect.stringMatching(/^week\//));
  });
});

describe('an unreadable value', () => {
  it.each(RECORD_KEYS)('case 12: a truncated "%s" is reported and kept', async (key) => {
    const store = createSampleStore();
    const rawValue = truncateValue(store, key);

    const records = await loadAll(store);
    expect(records.getState().hasUnreadableRecords).toBe(true);
    records.acknowledgeUnreadableRecords();

    expect(listKeptValues(store)).toEqual([rawValue]);
  });

  it('case 12: leaves the other records loaded', async () => {
    const store = createSampleStore();
    truncateValue(store, 'week/2027-01-04');

    const snapshot = createSnapshot((await loadAll(store)).getState());

    const [, secondWeek] = SAMPLE_SNAPSHOT.weeks;
    const emptyWeek = { weekStart: '2027-01-04', workouts: [], ticks: [] };
    expect(snapshot).toEqual({ ...SAMPLE_SNAPSHOT, weeks: [emptyWeek, secondWeek] });
  });

  it('case 12: is not written over at launch', async () => {
    const store = createSampleStore();
    const rawValue = truncateValue(store, 'progression');

    await loadAll(store);

    expect(store.get('progression')).toBe(rawValue);
  });

  it('case 12: is kept when its key is saved again', async () => {
    const store = createSampleStore();
    const rawValue = truncateValue(store, 'progression');

    (await loadAll(store)).save({ progression: SAMPLE_SNAPSHOT.progression });

    expect(listKeptValues(store)).toEqual([rawValue]);
    expect(createRecordsStore(store).getState().progression).toEqual(SAMPLE_SNAPSHOT.progression);
  });

  it('is no longer reported or counted once it is acknowledged', async () => {
    const store = createSampleStore();
    truncateValue(store, 'week/2027-01-04');
    (await loadAll(store)).acknowledgeUnreadableRecords();

    const state = (await loadAll(store)).getState();

    expect(state.hasUnreadableRecords).toBe(false);
    expect(state.summary.completedWorkoutCount).toBe(1);
  });

  it('is recounted from the weeks when it is the summary', async () => {
    const store = createSampleStore();
    const { summary } = createRecordsStore(store).getState();
    truncateValue(store, 'summary');

    expect((await loadAll(store)).getState().summary).toEqual(summary);
  });

  it.each([
    ['a newer format version', '{"version":2,"data":{"mode":"full","keepsMusicPlaying":false}}'],
    ['data that fails its schema', '{"version":1,"data":{"mode":"loud"}}'],
    ['an empty string', ''],
  ])('is kept when it has %s', async (_, rawValue) => {
    const store = createSampleStore();
    store.set('coach', rawValue);

    (await loadAll(store)).acknowledgeUnreadableRecords();

    expect(listKeptValues(store)).toEqual([rawValue]);
  });
});

describe('eraseAll', () => {
  it('removes every value, unreadable ones included', async () => {
    const store = createSampleStore();
    truncateValue(store, 'coach');
    const records = await loadAll(store);

    records.eraseAll();
    records.save({ onboarding: { goal: 'back' } });

    expect(store.listKeys()).toEqual(['onboarding']);
    expect(records.getState().plan).toBeUndefined();
  });
});
