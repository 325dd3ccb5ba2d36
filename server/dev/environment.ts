import { existsSync } from 'node:fs';

import { parseDatabaseUrl } from '../src/config.js';
import { resolvePackagePath } from '../src/paths.js';

/** The required settings that only a deployment has real values for. */
export const DEV_SETTINGS = {
  MAIL_FROM: 'Matwell <hello@matwell.example>',
  AUTH_SECRET: 'development-secret-not-for-production',
  TRUST_PROXY: '0',
};

/** Reads DATABASE_URL from the environment or, if unset there, from the repository's .env file. */
export function loadDatabaseUrl(): string {
  const envFilePath = resolvePackagePath('../.env');
  if (existsSync(envFilePath)) process.loadEnvFile(envFilePath);
  return parseDatabaseUrl(process.env);
}
