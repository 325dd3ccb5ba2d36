import { z } from 'zod/v3';

export const damageSchema = z.object({
  /** The keys of the unreadable values whose notice the user has not dismissed. */
  unreadableKeys: z.array(z.string()),
});
export type Damage = z.infer<typeof damageSchema>;

export const NO_DAMAGE: Damage = { unreadableKeys: [] };
