import pg from 'pg';

import { ApiError } from '../apiError.js';

/** The pool or one transaction. */
export interface Queryable {
  query<Row extends pg.QueryResultRow>(statement: pg.QueryConfig): Promise<pg.QueryResult<Row>>;
}

export interface Database extends Queryable {
  /** Commits when `operation` resolves, and rolls back when it rejects. */
  runTransaction<Result>(operation: (transaction: Queryable) => Promise<Result>): Promise<Result>;
}

// Connection, transaction state (read-only after a failover), authorization, unknown database,
// deadlock, resources, shutdown or timeout, and I/O. Other SQLSTATE classes indicate a bug.
const UNAVAILABLE_SQLSTATE_PATTERN = /^(08|25|28|3D|40|53|57|58)/;

/** Wraps `pool` so that an outage rejects with `service_unavailable`. */
export function createDatabase(pool: pg.Pool): Database {
  return {
    ...createQueryable(pool),

    async runTransaction(operation) {
      const client = await pool.connect().catch(translateError);
      const transaction = createQueryable(client);
      try {
        await transaction.query({ text: 'BEGIN' });
        const result = await operation(transaction);
        await transaction.query({ text: 'COMMIT' });
        client.release();
        return result;
      } catch (error) {
        await abortTransaction(client, error);
        throw error;
      }
    },
  };
}

async function abortTransaction(client: pg.PoolClient, error: unknown): Promise<void> {
  if (error instanceof ApiError && error.code === 'service_unavailable') {
    // ROLLBACK would wait for a second timeout. Closing the connection rolls back too.
    client.release(error);
    return;
  }
  await client.query('ROLLBACK').then(
    () => client.release(),
    (rollbackError: Error) => client.release(rollbackError),
  );
}

function createQueryable(connection: pg.Pool | pg.PoolClient): Queryable {
  return { query: (statement) => connection.query(statement).catch(translateError) };
}

function translateError(error: unknown): never {
  if (error instanceof pg.DatabaseError && !UNAVAILABLE_SQLSTATE_PATTERN.test(error.code ?? '')) {
    throw error;
  }
  throw new ApiError('service_unavailable', 'The database is unavailable', { cause: error });
}
