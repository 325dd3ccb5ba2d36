import { describe, expect } from 'vitest';

import { MINUTE_MS, SECOND_MS } from '../src/clock.js';
import { countByStatus, OTHER_EMAIL, sendInParallel } from './support/apiClient.js';
import { advanceTime, test } from './support/fixtures.js';
import { dumpTables } from './support/rows.js';

describe('DELETE /account', () => {
  test('leaves only the token hash and the per-IP counters', async ({ api, databaseUrl }) => {
    const { accessToken } = await api.signIn();
    advanceTime(30 * SECOND_MS);
    await api.receiveCode();

    await api.deleteAccount(accessToken).expect(204);

    expect(await dumpTables(databaseUrl)).toEqual({
      deletion_receipts: [expect.any(String)],
      rate_limits: [expect.stringMatching(/^\(send:/), expect.stringMatching(/^\(verify:/)],
    });
  });

  test('revokes the tokens of every device on every instance', async ({ api, startInstance }) => {
    const otherInstance = await startInstance();
    const phone = await api.signIn();
    advanceTime(30 * SECOND_MS);
    const tablet = await api.signIn();

    await api.deleteAccount(phone.accessToken).expect(204);

    for (const { accessToken, refreshToken } of [phone, tablet]) {
      await otherInstance.getMedia(accessToken).expect(401);
      await otherInstance.refreshTokens(refreshToken).expect(401);
    }
  });

  test('leaves other accounts alone', async ({ api }) => {
    const { accessToken } = await api.signIn();
    const other = await api.signIn(OTHER_EMAIL);

    await api.deleteAccount(accessToken).expect(204);

    await api.getMedia(other.accessToken).expect(200);
  });

  test.for([
    ['succeeds until', 10 * MINUTE_MS - 1, 204],
    ['fails once', 10 * MINUTE_MS, 401],
  ] as const)(
    'case 21: a retry after a lost response %s the token would have expired',
    async ([, delayMs, expectedStatus], { api }) => {
      const { accessToken } = await api.signIn();
      advanceTime(5 * MINUTE_MS);
      await api.deleteAccount(accessToken).expect(204);
      advanceTime(delayMs);

      await api.deleteAccount(accessToken).expect(expectedStatus);
    },
  );

  test('a retry does not delete a new account with the same e-mail', async ({ api }) => {
    const deleted = await api.signIn();
    await api.deleteAccount(deleted.accessToken).expect(204);
    const created = await api.signIn();

    await api.deleteAccount(deleted.accessToken).expect(204);

    await api.getMedia(created.accessToken).expect(200);
  });

  test('succeeds for each of 10 parallel requests', async ({ api }) => {
    const { accessToken } = await api.signIn();

    const responses = await sendInParallel([api], 10, () => api.deleteAccount(accessToken));

    expect(countByStatus(responses)).toEqual({ 204: 10 });
  });

  test('leaves no token behind when a refresh runs in parallel', async ({ api, databaseUrl }) => {
    const { accessToken, refreshToken } = await api.signIn();

    await Promise.all([
      api.deleteAccount(accessToken).expect(204),
      api.refreshTokens(refreshToken),
    ]);

    expect(await dumpTables(databaseUrl)).not.toHaveProperty('access_tokens');
  });

  test('refuses an expired token and keeps the account', async ({ api }) => {
    const { accessToken, refreshToken } = await api.signIn();
    advanceTime(15 * MINUTE_MS);

    await api.deleteAccount(accessToken).expect(401);

    await api.refreshTokens(refreshToken).expect(200);
  });
});
