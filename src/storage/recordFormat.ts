import { z } from 'zod/v3';

const RECORD_FORMAT_VERSION = 1;

const envelopeSchema = z.object({ version: z.literal(RECORD_FORMAT_VERSION), data: z.unknown() });

export function serializeRecord(data: unknown): string {
  return JSON.stringify({ version: RECORD_FORMAT_VERSION, data });
}

/** Returns undefined when `rawValue` is not JSON, has another version or does not match `schema`. */
export function parseRecord<Data>(rawValue: string, schema: z.ZodType<Data>): Data | undefined {
  try {
    return schema.parse(envelopeSchema.parse(JSON.parse(rawValue)).data);
  } catch {
    return undefined;
  }
}
