import { createEmptyWeek } from '@/engines/progress/historyWeek';
import { createMemoryRecordStore } from '@dev/fakeRecordStores';

import { openRecordDatabase } from '../recordDatabase';

function createTickedWeek(weekStart) {
  const tick = { enrollmentId: 'first', challengeId: 'easy-arms', dayNumber: 1, date: weekStart };
  return { ...createEmptyWeek(weekStart), ticks: [tick] };
}

/** Returns a database with one week, whose list has been read once. */
function openListedDatabase(store = createMemoryRecordStore()) {
  const database = openRecordDatabase(store, () => undefined);
  database.stage({ weeks: [createTickedWeek('2027-01-11')] });
  database.listWeekStarts();
  return database;
}

describe('listWeekStarts', () => {
  it('gains an earlier week in order', () => {
    const database = openListedDatabase();

    database.stage({ weeks: [createTickedWeek('2027-01-04')] });

    expect(database.listWeekStarts()).toEqual(['2027-01-04', '2027-01-11']);
  });

  it('loses a week that is emptied', () => {
    const database = openListedDatabase();

    database.stage({ weeks: [createEmptyWeek('2027-01-11')] });

    expect(database.listWeekStarts()).toEqual([]);
  });

  it('loses a week that turns out to be unreadable', () => {
    const store = createMemoryRecordStore();
    store.set('week/2027-01-04', '{');
    const database = openListedDatabase(store);

    database.getWeek('2027-01-04');

    expect(database.listWeekStarts()).toEqual(['2027-01-11']);
  });
});
