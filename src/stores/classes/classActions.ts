import type { Runtime } from '@/stores/runtime';
import type { ClassChoices } from '@/types/classes';

export function changeClassChoices({ records }: Runtime, changes: Partial<ClassChoices>): void {
  records.save({ classChoices: { ...records.getState().classChoices, ...changes } });
}
