import { z } from 'zod/v3';
import { createStore, type StoreApi } from 'zustand/vanilla';

/** The option lists of the dev panel. The first option of each is the default. */
export const SWITCH_OPTIONS = {
  entitlement: ['none', 'trial', 'active', 'lapsed', 'restorable'],
  billingFault: [
    'none',
    'cancelledPurchase',
    'pendingPurchase',
    'failingPurchase',
    'failingRestore',
    'unreachable',
    'unresponsive',
    'unavailable',
  ],
  reminderPermission: ['granted', 'denied'],
  networkType: ['wifi', 'cellular', 'none'],
  storageFault: ['none', 'diskFull'],
} as const;

function createOptionSchema<Option extends string>(
  options: readonly [Option, ...Option[]],
): z.ZodDefault<z.ZodEnum<[Option, ...Option[]]>> {
  return z.enum([...options]).default(options[0] as z.util.noUndefined<Option>);
}

const switchesSchema = z.object({
  entitlement: createOptionSchema(SWITCH_OPTIONS.entitlement),
  billingFault: createOptionSchema(SWITCH_OPTIONS.billingFault),
  reminderPermission: createOptionSchema(SWITCH_OPTIONS.reminderPermission),
  networkType: createOptionSchema(SWITCH_OPTIONS.networkType),
  storageFault: createOptionSchema(SWITCH_OPTIONS.storageFault),
  productId: z.string().default('matwell.yearly'),
  /** When the fake subscription began. Absent means that it begins whenever it is read. */
  purchasedAt: z.string().optional(),
  /** Days added to the real date. */
  dayOffset: z.coerce.number().int().default(0),
  playbackRate: z.coerce.number().positive().default(1),
  apiPort: z.coerce.number().int().default(4000),
});

export type Switches = z.infer<typeof switchesSchema>;
export type SwitchesStore = StoreApi<Switches>;

/** `values` may be strings from a URL. An absent switch takes its default. */
export function createSwitchesStore(values: Record<string, unknown> = {}): SwitchesStore {
  return createStore(() => switchesSchema.parse(values));
}
