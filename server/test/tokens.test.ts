import { describe, expect } from 'vitest';

import { DAY_MS, MINUTE_MS } from '../src/clock.js';
import { sendInParallel } from './support/apiClient.js';
import { advanceTime, test } from './support/fixtures.js';
import { dumpTables } from './support/rows.js';

test('no part of a token is stored', async ({ api, databaseUrl }) => {
  const first = await api.signIn();
  const { body: second } = await api.refreshTokens(first.refreshToken).expect(200);

  const dump = JSON.stringify(await dumpTables(databaseUrl));

  for (const part of [first, second].flatMap((pair) => [
    pair.accessToken,
    ...pair.refreshToken.split('.'),
  ])) {
    expect(dump).not.toContain(part);
    expect(dump).not.toContain(Buffer.from(part).toString('hex'));
    expect(dump).not.toContain(Buffer.from(part, 'base64url').toString('hex'));
  }
});

test('the two kinds of token are not interchangeable', async ({ api }) => {
  const { accessToken, refreshToken } = await api.signIn();

  await api.getMedia(refreshToken).expect(401);
  await api.refreshTokens(accessToken).expect(401);
});

describe('an access token', () => {
  test('is valid until 15 minutes have passed', async ({ api }) => {
    const { accessToken } = await api.signIn();
    advanceTime(15 * MINUTE_MS - 1);

    await api.getMedia(accessToken).expect(200);
  });

  test('expires after 15 minutes', async ({ api }) => {
    const { accessToken } = await api.signIn();
    advanceTime(15 * MINUTE_MS);

    await api.getMedia(accessToken).expect(401).expect('WWW-Authenticate', 'Bearer');
  });

  test('survives a refresh, so that parallel downloads go on', async ({ api }) => {
    const { accessToken, refreshToken } = await api.signIn();
    await api.refreshTokens(refreshToken).expect(200);

    await api.getMedia(accessToken).expect(200);
  });
});

describe('a refresh', () => {
  test('returns a new working pair that no cache may store', async ({ api }) => {
    const first = await api.signIn();

    const { body: second } = await api
      .refreshTokens(first.refreshToken)
      .expect(200)
      .expect('Cache-Control', 'no-store');

    expect(second.refreshToken).not.toBe(first.refreshToken);
    expect(second.accessToken).not.toBe(first.accessToken);
    await api.getMedia(second.accessToken).expect(200);
  });

  test('fails after 90 idle days', async ({ api }) => {
    const { refreshToken } = await api.signIn();
    advanceTime(90 * DAY_MS);

    await api.refreshTokens(refreshToken).expect(401);
  });

  test('restarts the 90 days', async ({ api }) => {
    const first = await api.signIn();
    advanceTime(90 * DAY_MS - 1);
    const { body: second } = await api.refreshTokens(first.refreshToken).expect(200);
    advanceTime(90 * DAY_MS - 1);

    await api.refreshTokens(second.refreshToken).expect(200);
  });

  test('case 21: a retry within 15 minutes of a lost response returns the same pair', async ({
    api,
    startInstance,
  }) => {
    const otherInstance = await startInstance();
    const { refreshToken } = await api.signIn();
    const { body: lostPair } = await api.refreshTokens(refreshToken).expect(200);
    advanceTime(15 * MINUTE_MS - 1);

    await otherInstance.refreshTokens(refreshToken).expect(200, lostPair);
    await api.refreshTokens(lostPair.refreshToken).expect(200);
  });

  test('gives the access token of a late retry its full 15 minutes', async ({ api }) => {
    const { refreshToken } = await api.signIn();
    await api.refreshTokens(refreshToken).expect(200);
    advanceTime(15 * MINUTE_MS - 1);
    const { body: retriedPair } = await api.refreshTokens(refreshToken).expect(200);
    advanceTime(15 * MINUTE_MS - 1);

    await api.getMedia(retriedPair.accessToken).expect(200);
  });

  test('answers a delayed duplicate for 2 minutes, although the pair is in use', async ({
    api,
  }) => {
    const first = await api.signIn();
    const { body: second } = await api.refreshTokens(first.refreshToken).expect(200);
    await api.getMedia(second.accessToken).expect(200);
    advanceTime(2 * MINUTE_MS - 1);

    await api.refreshTokens(first.refreshToken).expect(200, second);
  });

  test('returns one pair to 20 parallel requests on two instances', async ({
    api,
    startInstance,
  }) => {
    const instances = [api, await startInstance()];
    const { refreshToken } = await api.signIn();

    const responses = await sendInParallel(instances, 20, (instance) =>
      instance.refreshTokens(refreshToken).expect(200),
    );

    expect(new Set(responses.map((response) => response.text)).size).toBe(1);
  });
});
