import { readFile } from 'node:fs/promises';

import { runner } from 'node-pg-migrate';
import { onTestFinished, vi } from 'vitest';

import { runStatement } from '../dev/temporaryDatabase.js';
import { MINUTE_MS } from '../src/clock.js';
import { applyMigrations } from '../src/database/migrations.js';
import { resolvePackagePath } from '../src/paths.js';
import { advanceTime, test } from './support/fixtures.js';

const RELEASED_MIGRATION_COUNT = 2;

/** What the clients of samples/database-1.0.0.sql held when it was dumped. */
const SAMPLE = {
  dumpedAt: '2027-01-10T10:49:09.322Z',
  accessToken: 'JNfUhH5j3_6ziZzcYkAfNboUit_Uv50u2AK6CN94pwM',
  refreshToken:
    'KjjLhSH92j1vyLBCU9MRq1EDOtmjzbjreJXBeW8BBRY.ln_AD1L1VDxEzlRSUHiZ8iQuoNGc1VfxDko7SFl4aNw',
  signInCode: { email: 'bea@example.com', code: '382113' },
  deletionCode: { email: 'cleo@example.com', code: '410037' },
  lockedEmail: 'dora@example.com',
};

async function loadReleasedDatabase(databaseUrl: string) {
  await runStatement(databaseUrl, 'DROP SCHEMA public CASCADE; CREATE SCHEMA public');
  await runner({
    databaseUrl,
    dir: resolvePackagePath('migrations'),
    migrationsTable: 'migrations',
    direction: 'up',
    count: RELEASED_MIGRATION_COUNT,
    log: () => undefined,
  });
  const samplePath = resolvePackagePath('test/samples/database-1.0.0.sql');
  await runStatement(databaseUrl, await readFile(samplePath, 'utf8'));
}

test.beforeEach(async ({ databaseUrl }) => {
  vi.setSystemTime(SAMPLE.dumpedAt);
  await loadReleasedDatabase(databaseUrl);
  await applyMigrations(databaseUrl);
});

test('an access token stays valid', async ({ startInstance }) => {
  const api = await startInstance();

  await api.getMedia(SAMPLE.accessToken).expect(200);
});

test('a refresh token stays valid', async ({ startInstance }) => {
  const api = await startInstance();

  await api.refreshTokens(SAMPLE.refreshToken).expect(200);
});

test('a sign-in code stays valid', async ({ startInstance }) => {
  const api = await startInstance();

  await api.verifyCode(SAMPLE.signInCode.code, SAMPLE.signInCode.email).expect(200);
});

test('a sign-in code keeps its expiry', async ({ startInstance }) => {
  const api = await startInstance();
  advanceTime(10 * MINUTE_MS);

  await api.verifyCode(SAMPLE.signInCode.code, SAMPLE.signInCode.email).expect(400);
});

test('a deletion code stays valid', async ({ startInstance }) => {
  const api = await startInstance();

  await api.submitDeletionForm(SAMPLE.deletionCode).expect(200);
});

test('a deletion code does not become a sign-in code', async ({ startInstance }) => {
  const api = await startInstance();

  await api.verifyCode(SAMPLE.deletionCode.code, SAMPLE.deletionCode.email).expect(400);
});

test('a lock stays', async ({ startInstance }) => {
  const api = await startInstance();

  await api.requestCode(SAMPLE.lockedEmail).expect(429);
});

test('an instance is not ready before the migration', async ({ startInstance, databaseUrl }) => {
  await loadReleasedDatabase(databaseUrl);
  onTestFinished(async () => void (await applyMigrations(databaseUrl)));
  const api = await startInstance();

  await api.http.get('/health/ready').expect(503);
});
