import type { Loop } from '../motion/motion';
import { MOTIONS } from '../motions';

/** Returns the motions with `ids`, or every motion if `ids` is empty. */
export function selectMotions(ids: string[]): Loop[] {
  if (ids.length === 0) return MOTIONS;
  return ids.map((id) => {
    const motion = MOTIONS.find((candidate) => candidate.id === id);
    if (!motion) throw new Error(`Unknown motion id "${id}"`);
    return motion;
  });
}
