import { resolve } from 'node:path';
import { z } from 'zod';
import { resolvePackagePath } from './paths.js';
import { StartupError } from './startupError.js';

type Environment = Record<string, string | undefined>;

const databaseSchema = z.object({
  DATABASE_URL: z.url({
    protocol: /^postgres(ql)?$/,
    error:
      'must be set to a PostgreSQL address, such as postgres://user:password@localhost/matwell',
  }),
});

const environmentSchema = databaseSchema.extend({
  SMTP_URL: z.url({ protocol: /^smtps?$/, error: 'must be set to an smtp:// or smtps:// address' }),
  MAIL_FROM: z
    .string('must be set to "address" or "Name <address>"')
    .regex(/^([^<>\r\n]*<[^\s<>@]+@[^\s<>@]+>|[^\s<>@]+@[^\s<>@]+)$/),
  AUTH_SECRET: z.string('must be set to at least 32 characters').min(32),
  HOST: z.string().optional(),
  PORT: z.coerce.number('must be an integer from 0 to 65535').int().min(0).max(65535).default(4000),
  MEDIA_DIRECTORY: z.string().default(resolvePackagePath('media')),
  TRUST_PROXY: z.coerce
    .number('must be the number of proxies in front of the server')
    .int()
    .min(0)
    .default(0),
  CODES_PER_IP_PER_HOUR: z.coerce.number('must be a positive integer').int().min(1).default(300),
});

export interface Config {
  databaseUrl: string;
  smtpUrl: string;
  mailFrom: string;
  authSecret: string;
  host: string | undefined;
  port: number;
  mediaDirectory: string;
  trustedProxyCount: number;
  codesPerIpPerHour: number;
}

export function parseConfig(environment: Environment): Config {
  const settings = parseEnvironment(environmentSchema, environment);
  return {
    databaseUrl: settings.DATABASE_URL,
    smtpUrl: settings.SMTP_URL,
    mailFrom: settings.MAIL_FROM,
    authSecret: settings.AUTH_SECRET,
    host: settings.HOST,
    port: settings.PORT,
    mediaDirectory: resolve(settings.MEDIA_DIRECTORY),
    trustedProxyCount: settings.TRUST_PROXY,
    codesPerIpPerHour: settings.CODES_PER_IP_PER_HOUR,
  };
}

export function parseDatabaseUrl(environment: Environment): string {
  return parseEnvironment(databaseSchema, environment).DATABASE_URL;
}

function parseEnvironment<Settings>(
  schema: z.ZodType<Settings>,
  environment: Environment,
): Settings {
  // An empty variable counts as unset: `PORT=` must not be coerced to port 0.
  const definedEntries = Object.entries(environment).filter(([, value]) => value !== '');
  const result = schema.safeParse(Object.fromEntries(definedEntries));
  if (result.success) return result.data;

  const problems = result.error.issues.map((issue) => `${issue.path.join('.')} ${issue.message}`);
  throw new StartupError(problems.join('; '));
}
