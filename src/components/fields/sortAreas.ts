import { AREAS, type Area } from '@/types/catalog';

/** Returns `areas` in the order of `AREAS`, so that a plan does not depend on the order of taps. */
export function sortAreas(areas: readonly Area[]): Area[] {
  return AREAS.filter((area) => areas.includes(area));
}
