import { parseISO } from 'date-fns/parseISO';
// The v3 API adds 110 KB of bytecode; the v4 API adds 600 KB.
import { z } from 'zod/v3';

import { CHALLENGE_DAY_COUNT } from './catalog';

/** An exercise or challenge id is not checked against the catalog here: see storage/unknownIds.ts. */
export const idSchema = z.string().min(1).max(64);
export const countSchema = z.number().int().nonnegative();
/** The years 1900-2199: date arithmetic fails once a year has more or fewer than four digits. */
export const calendarDateSchema = z
  .string()
  .date()
  .regex(/^(19|20|21)/);
const UTC_OFFSET = /T.*[+-]\d\d:?\d\d$/;
/** An editor may rewrite an instant with an offset. It becomes UTC, since instants compare as text. */
export const timestampSchema = z
  .string()
  .transform((text) => (UTC_OFFSET.test(text) ? parseISO(text).toJSON() : text))
  .pipe(z.string().datetime());
export const timeOfDaySchema = z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/);
export const weekDaySchema = z.number().int().min(0).max(6);
export const dayNumberSchema = z.number().int().min(1).max(CHALLENGE_DAY_COUNT);
export const setCountSchema = z.number().int().min(1).max(3);
export const amountSchema = z.number().int().min(1).max(60);

export function createOptionSchema(options: readonly number[]): z.ZodType<number> {
  return z.number().refine((value) => options.includes(value));
}
