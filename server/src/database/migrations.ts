import { runner } from 'node-pg-migrate';

import { resolvePackagePath } from '../paths.js';
import { assertDatabaseReachable } from './pool.js';

/** Applies the pending migrations and returns their names. Concurrent calls run in turn. */
export async function applyMigrations(databaseUrl: string): Promise<string[]> {
  await assertDatabaseReachable(databaseUrl);
  const migrations = await runner({
    databaseUrl,
    dir: resolvePackagePath('migrations'),
    migrationsTable: 'migrations',
    direction: 'up',
    singleTransaction: true,
    advisoryLockMode: 'wait',
    log: () => undefined,
  });
  return migrations.map((migration) => migration.name);
}
