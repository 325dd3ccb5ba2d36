import type { RecordStore } from '@/services/recordStore/recordStore';

/**
 * Returns `store` with every write after the next `successCount` failing, until `failAfter` is
 * called again. A process that is killed at that write leaves the same stored values.
 */
export function createFailingStore(store: RecordStore, successCount = Infinity) {
  let remainingCount = successCount;
  let writeCount = 0;
  const guardWrite =
    (write) =>
    (...parameters) => {
      if (remainingCount-- <= 0) throw new Error('write failed');
      writeCount++;
      write(...parameters);
    };
  return {
    ...store,
    set: guardWrite(store.set),
    remove: guardWrite(store.remove),
    failAfter: (count: number) => void (remainingCount = count),
    getWriteCount: () => writeCount,
  };
}
