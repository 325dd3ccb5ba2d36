import { isIP } from 'node:net';
import { resolve } from 'node:path';

import ipaddr from 'ipaddr.js';
import { z } from 'zod/v3';

import { resolvePackagePath } from './paths.js';
import { StartupError } from './startupError.js';

type Environment = Record<string, string | undefined>;

// Each description completes the sentence "<NAME> must be ...".
const environmentSchema = z.object({
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//)
    .describe('set to a PostgreSQL address, such as postgres://user:password@localhost/matwell'),
  SMTP_URL: z
    .string()
    .url()
    .regex(/^smtps?:\/\/./)
    .describe('set to an smtp:// or smtps:// address'),
  MAIL_FROM: z
    .string()
    .regex(/^([^<>\r\n]*<[^\s<>@]+@[^\s<>@]+>|[^\s<>@]+@[^\s<>@]+)$/)
    .describe('set to "address" or "Name <address>"'),
  AUTH_SECRET: z.string().min(32).describe('set to at least 32 characters'),
  HOST: z.string().optional(),
  PORT: z.coerce
    .number()
    .int()
    .min(0)
    .max(65535)
    .default(4000)
    .describe('an integer from 0 to 65535'),
  MEDIA_DIRECTORY: z.string().default(resolvePackagePath('media')),
  // No default is safe: 0 behind a proxy gives all clients one IP limit, and 1 without a proxy
  // lets a client forge its address.
  TRUST_PROXY: z
    .string()
    .trim()
    .regex(/^\d+$/)
    .transform(Number)
    .describe('set to the number of proxies in front of the server, or to 0 if there is none'),
  CODES_PER_IP_PER_HOUR: z.coerce.number().int().min(1).default(300).describe('a positive integer'),
});

export interface Config {
  databaseUrl: string;
  smtpUrl: string;
  isSmtpTlsRequired: boolean;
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
    isSmtpTlsRequired: !hasLoopbackHost(settings.SMTP_URL),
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
  return parseEnvironment(environmentSchema.pick({ DATABASE_URL: true }), environment).DATABASE_URL;
}

function hasLoopbackHost(url: string): boolean {
  const host = new URL(url).hostname.toLowerCase().replace(/^\[|\]$/g, '');
  return host === 'localhost' || (isIP(host) !== 0 && ipaddr.process(host).range() === 'loopback');
}

function parseEnvironment<Settings>(
  schema: z.ZodType<Settings, z.ZodTypeDef, unknown>,
  environment: Environment,
): Settings {
  // An empty variable counts as unset: `PORT=` must not be coerced to port 0.
  const definedEntries = Object.entries(environment).filter(([, value]) => value !== '');
  const result = schema.safeParse(Object.fromEntries(definedEntries));
  if (result.success) return result.data;

  const invalidNames = new Set(result.error.issues.map((issue) => issue.path[0]));
  const problems = Object.entries(environmentSchema.shape)
    .filter(([name]) => invalidNames.has(name))
    .map(([name, { description }]) => `${name} must be ${description}`);
  throw new StartupError(problems.join('; '));
}
