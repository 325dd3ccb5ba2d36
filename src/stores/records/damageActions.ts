import { listWeeks } from '@/engines/progress/historyWeek';
import type { Runtime } from '@/stores/runtime';

export function dismissDamageNotice({ records }: Runtime): void {
  records.save({ damage: { unreadableKeys: [] } });
}

/** Reads all of history. Returns the unreadable keys that the user has not been told about. */
export function checkRecords({ records }: Runtime): string[] {
  listWeeks(records.getState().history);
  // A save is what records the unreadable values and recounts the totals.
  records.save({});
  return records.getState().damage.unreadableKeys;
}

export function confirmCautions({ records }: Runtime): void {
  records.save({ preferences: { ...records.getState().preferences, areCautionsLost: undefined } });
}
