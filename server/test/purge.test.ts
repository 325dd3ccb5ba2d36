import { describe, expect } from 'vitest';

import { runStatement } from '../dev/temporaryDatabase.js';
import { DAY_MS } from '../src/clock.js';
import { OTHER_EMAIL } from './support/apiClient.js';
import { advanceTime, test } from './support/fixtures.js';
import { dumpTables } from './support/rows.js';

describe('the purge', () => {
  test('removes every expired row', async ({ api, startInstance, databaseUrl }) => {
    await api.signIn();
    await api.deleteAccount((await api.signIn(OTHER_EMAIL)).accessToken).expect(204);
    await api.receiveCode(OTHER_EMAIL);
    await api.verifyCodeWithKey('123456', 'key-of-a-wrong-attempt');
    advanceTime(90 * DAY_MS);

    await startInstance();

    await expect.poll(async () => Object.keys(await dumpTables(databaseUrl))).toEqual(['accounts']);
  });

  test('removes more rows than one batch holds', async ({ startInstance, databaseUrl }) => {
    await runStatement(
      databaseUrl,
      'INSERT INTO rate_limits SELECT n, 1, 0 FROM generate_series(1, 2500) n',
    );

    await startInstance();

    await expect.poll(() => dumpTables(databaseUrl)).toEqual({});
  });

  test('keeps unexpired rows', async ({ api, startInstance, databaseUrl }) => {
    await api.signIn();
    await api.deleteAccount((await api.signIn(OTHER_EMAIL)).accessToken).expect(204);
    await api.verifyCode('123456').expect(400);
    const expectedDump = await dumpTables(databaseUrl);

    const { logLines } = await startInstance();
    await expect.poll(() => logLines.join()).toContain('expired rows purged');

    expect(await dumpTables(databaseUrl)).toEqual(expectedDump);
  });
});
