import type { Runtime } from '@/stores/runtime';

export function dismissDamageNotice({ records }: Runtime): void {
  records.save({ damage: { ...records.getState().damage, unreadableKeys: [] } });
}
