import { z } from 'zod/v3';

export const accountSchema = z.object({ email: z.string() });
