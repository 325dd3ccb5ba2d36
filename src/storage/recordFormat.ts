import { z } from 'zod/v3';

/** The version of the stored records and of the backup file. */
export const FORMAT_VERSION = 2;

export const WEEK_KEY_PREFIX = 'week/';

const envelopeSchema = z.object({ version: z.number(), data: z.unknown() });
type Envelope = z.infer<typeof envelopeSchema>;

export function serializeRecord(data: unknown): string {
  return JSON.stringify({ version: FORMAT_VERSION, data });
}

/** Returns undefined when `rawValue` is absent, is not JSON or has no version. */
export function parseEnvelope(rawValue = ''): Envelope | undefined {
  try {
    return envelopeSchema.parse(JSON.parse(rawValue));
  } catch {
    return undefined;
  }
}

/** Returns undefined when `rawValue` is not JSON, has another version or does not match `schema`. */
export function parseRecord<Data>(
  rawValue: string,
  schema: z.ZodType<Data>,
  version: number,
): Data | undefined {
  const envelope = parseEnvelope(rawValue);
  return envelope?.version === version ? schema.safeParse(envelope.data).data : undefined;
}
