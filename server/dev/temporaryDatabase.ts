import { randomBytes } from 'node:crypto';

import pg from 'pg';

import { loadDatabaseUrl } from './environment.js';
import { assertDatabaseReachable } from '../src/database/pool.js';

export interface TemporaryDatabase {
  url: string;
  drop(): Promise<void>;
}

/** Creates an empty database beside the one in DATABASE_URL, which stays untouched. */
export async function createTemporaryDatabase(): Promise<TemporaryDatabase> {
  const adminUrl = loadDatabaseUrl();
  await assertDatabaseReachable(adminUrl);

  const name = `matwell_temporary_${randomBytes(6).toString('hex')}`;
  const url = new URL(adminUrl);
  url.pathname = name;
  await runStatement(adminUrl, `CREATE DATABASE ${name}`);

  return {
    url: url.href,
    async drop() {
      await runStatement(adminUrl, `DROP DATABASE ${name}`);
    },
  };
}

/** Runs `text` on a connection of its own, without the server's timeouts. */
export async function runStatement<Row extends pg.QueryResultRow>(
  databaseUrl: string,
  text: string,
  values?: unknown[],
): Promise<Row[]> {
  const client = new pg.Client(databaseUrl);
  await client.connect();
  try {
    return (await client.query<Row>(text, values)).rows;
  } finally {
    await client.end();
  }
}
