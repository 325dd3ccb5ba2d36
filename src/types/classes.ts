import { z } from 'zod/v3';

import { AREAS } from './catalog';
import { createOptionSchema } from './primitives';

export const CLASS_FOCUSES = ['wholeBody', ...AREAS] as const;
export type ClassFocus = (typeof CLASS_FOCUSES)[number];

export const CLASS_MINUTES_OPTIONS = [5, 10, 15, 20, 25, 30];

export const CLASS_EFFORTS = ['stretch', 'light', 'strong'] as const;
export type ClassEffort = (typeof CLASS_EFFORTS)[number];

export const READY_MADE_IDS = [
  'morning-wake-up',
  'desk-break',
  'stiff-back',
  'before-bed',
  'classical-mat',
] as const;
export type ReadyMadeId = (typeof READY_MADE_IDS)[number];

export const classChoicesSchema = z.object({
  focus: z.enum(CLASS_FOCUSES),
  minutes: createOptionSchema(CLASS_MINUTES_OPTIONS),
  effort: z.enum(CLASS_EFFORTS),
});
export type ClassChoices = z.infer<typeof classChoicesSchema>;

export const DEFAULT_CLASS_CHOICES: ClassChoices = {
  focus: 'wholeBody',
  minutes: 15,
  effort: 'light',
};

/** Names a class. Its exercises are derived from this and the user. */
export const classSelectionSchema = z.discriminatedUnion('kind', [
  classChoicesSchema.extend({ kind: z.literal('custom') }),
  z.object({ kind: z.literal('readyMade'), id: z.enum(READY_MADE_IDS) }),
]);
export type ClassSelection = z.infer<typeof classSelectionSchema>;
