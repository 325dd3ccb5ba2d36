import pg from 'pg';
import type { Logger } from 'pino';

import { StartupError } from '../startupError.js';

/** pg sends the two server-side timeouts as start-up parameters, which PgBouncer refuses. */
const CONNECTION_OPTIONS: pg.ClientConfig = {
  keepAlive: true,
  connectionTimeoutMillis: 3000,
  statement_timeout: 3000,
  // The client-side timeout covers a network that drops packets without closing the socket.
  query_timeout: 4000,
  // Releases the row locks of an instance that disappears in a transaction.
  idle_in_transaction_session_timeout: 5000,
};

export function createPool(databaseUrl: string, logger: Logger): pg.Pool {
  const pool = new pg.Pool({ ...CONNECTION_OPTIONS, connectionString: databaseUrl, max: 10 });

  // An `error` event without a listener ends the process. The pool emits one for an idle
  // connection, and a checked-out connection emits its own. Both are replaced on demand.
  function logLostConnection(error: Error): void {
    logger.warn({ error }, 'database connection lost');
  }
  pool.on('error', logLostConnection);
  pool.on('acquire', (client) => client.on('error', logLostConnection));
  pool.on('release', (_error, client) => client.off('error', logLostConnection));
  return pool;
}

/** Connects as the pool does, so that whatever refuses the pool stops the start. */
export async function assertDatabaseReachable(databaseUrl: string): Promise<void> {
  try {
    const client = new pg.Client({ ...CONNECTION_OPTIONS, connectionString: databaseUrl });
    await client.connect();
    await client.end();
  } catch (error) {
    throw new StartupError('Cannot connect to PostgreSQL at DATABASE_URL', error);
  }
}
