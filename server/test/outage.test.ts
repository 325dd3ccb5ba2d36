import pg from 'pg';
import { expect, onTestFinished } from 'vitest';

import { runStatement } from '../dev/temporaryDatabase.js';
import { startDatabaseProxy } from './support/databaseProxy.js';
import { test as baseTest } from './support/fixtures.js';

const test = baseTest.extend<{ proxy: Awaited<ReturnType<typeof startDatabaseProxy>> }>({
  proxy: async ({ databaseUrl }, provide) => {
    const proxy = await startDatabaseProxy(databaseUrl);
    await provide(proxy);
    await proxy.stop();
  },
});

/** Blocks sign-in inside its transaction, after it has consumed the code. Returns the unlock. */
async function lockAccountsTable(databaseUrl: string) {
  const client = new pg.Client(databaseUrl);
  await client.connect();
  onTestFinished(() => client.end());
  await client.query('BEGIN; LOCK TABLE accounts IN SHARE MODE');
  return () => client.query('ROLLBACK');
}

test('without the database an instance is live, not ready, and answers 503', async ({
  proxy,
  startInstance,
}) => {
  const api = await startInstance({ DATABASE_URL: proxy.url });
  const { accessToken, refreshToken } = await api.signIn();
  const expectedError = { code: 'service_unavailable', message: 'The database is unavailable' };

  await proxy.stop();

  await api.http.get('/health/live').expect(204);
  await api.http.get('/health/ready').expect(503);
  await api.requestCode().expect(503, expectedError);
  await api.verifyCode('123456').expect(503, expectedError);
  await api.refreshTokens(refreshToken).expect(503, expectedError);
  await api.getMedia(accessToken).expect(503, expectedError);
  await api.deleteAccount(accessToken).expect(503, expectedError);
});

test('an unreachable database stops the start and names the setting', async ({
  proxy,
  startInstance,
}) => {
  await proxy.stop();

  await expect(startInstance({ DATABASE_URL: proxy.url })).rejects.toThrow(
    /^Cannot connect to PostgreSQL at DATABASE_URL .*$/,
  );
});

test('an instance recovers after a database restart', async ({ proxy, startInstance }) => {
  const api = await startInstance({ DATABASE_URL: proxy.url });
  const { refreshToken } = await api.signIn();
  await proxy.stop();
  await api.refreshTokens(refreshToken).expect(503);

  await proxy.restart();

  await api.http.get('/health/ready').expect(204);
  await api.refreshTokens(refreshToken).expect(200);
});

test('a connection lost in the sign-in transaction keeps the code valid', async ({
  proxy,
  startInstance,
  databaseUrl,
}) => {
  const api = await startInstance({ DATABASE_URL: proxy.url });
  const code = await api.receiveCode();
  const unlockTable = await lockAccountsTable(databaseUrl);
  const pendingStatus = api.verifyCode(code).then((response) => response.status);
  await expect
    .poll(() =>
      runStatement(
        databaseUrl,
        "SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'",
      ),
    )
    .toHaveLength(1);

  await proxy.stop();

  expect(await pendingStatus).toBe(503);
  await unlockTable();
  await proxy.restart();
  await api.verifyCode(code).expect(200);
});

test('a blocked statement times out with 503', async ({ api, databaseUrl }) => {
  const code = await api.receiveCode();
  await lockAccountsTable(databaseUrl);

  await api.verifyCode(code).expect(503);
});

test('a stalled connection times out with 503 and is replaced', async ({
  proxy,
  startInstance,
}) => {
  const api = await startInstance({ DATABASE_URL: proxy.url });
  await expect.poll(() => api.logLines.join()).toContain('expired rows purged');

  proxy.stallConnections();

  await api.http.get('/health/ready').expect(503);
  await api.http.get('/health/ready').expect(204);
});

test('an unexpected error gives 500 without details', async ({ api, databaseUrl }) => {
  await runStatement(databaseUrl, 'ALTER TABLE token_families RENAME TO renamed');
  onTestFinished(async () => {
    await runStatement(databaseUrl, 'ALTER TABLE renamed RENAME TO token_families');
  });

  await api
    .refreshTokens('a.b')
    .expect(500, { code: 'internal_error', message: 'Internal server error' });
});
