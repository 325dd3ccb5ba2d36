import { z } from 'zod/v3';

import { timestampSchema } from './primitives';

export const accountSchema = z.object({ email: z.string() });

/** The code page that is open, so that a restart returns to it. */
export const pendingCodeSchema = z.object({
  email: z.string(),
  purpose: z.enum(['signIn', 'deleteAccount']),
  requestedAt: timestampSchema,
});

export type PendingCode = z.infer<typeof pendingCodeSchema>;
