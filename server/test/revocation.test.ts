import { describe } from 'vitest';

import { MINUTE_MS, SECOND_MS } from '../src/clock.js';
import { advanceTime, test } from './support/fixtures.js';

describe('reuse of a refresh token', () => {
  test('revokes the family after the retry window', async ({ api }) => {
    const first = await api.signIn();
    const { body: second } = await api.refreshTokens(first.refreshToken).expect(200);
    advanceTime(15 * MINUTE_MS);

    await api.refreshTokens(first.refreshToken).expect(401);

    await api.refreshTokens(second.refreshToken).expect(401);
  });

  test('revokes the family after 2 minutes when the new access token was used', async ({ api }) => {
    const first = await api.signIn();
    const { body: second } = await api.refreshTokens(first.refreshToken).expect(200);
    await api.getMedia(second.accessToken).expect(200);
    advanceTime(2 * MINUTE_MS);

    await api.refreshTokens(first.refreshToken).expect(401);

    await api.refreshTokens(second.refreshToken).expect(401);
    await api.getMedia(second.accessToken).expect(401);
  });

  test('revokes the family 15 minutes after the rotation, despite a retry', async ({ api }) => {
    const { refreshToken } = await api.signIn();
    await api.refreshTokens(refreshToken).expect(200);
    advanceTime(10 * MINUTE_MS);
    await api.refreshTokens(refreshToken).expect(200);
    advanceTime(5 * MINUTE_MS);

    await api.refreshTokens(refreshToken).expect(401);
  });

  test('revokes the family at once when its successor was rotated', async ({ api }) => {
    const first = await api.signIn();
    const { body: second } = await api.refreshTokens(first.refreshToken).expect(200);
    const { body: third } = await api.refreshTokens(second.refreshToken).expect(200);

    await api.refreshTokens(first.refreshToken).expect(401);

    await api.refreshTokens(third.refreshToken).expect(401);
  });

  test('leaves the other devices of the account signed in', async ({ api }) => {
    const phone = await api.signIn();
    await api.refreshTokens(phone.refreshToken).expect(200);
    advanceTime(15 * MINUTE_MS);
    const tablet = await api.signIn();

    await api.refreshTokens(phone.refreshToken).expect(401);

    await api.refreshTokens(tablet.refreshToken).expect(200);
  });
});

describe('logout', () => {
  test('revokes both tokens', async ({ api }) => {
    const { accessToken, refreshToken } = await api.signIn();

    await api.logOut(refreshToken).expect(204);

    await api.getMedia(accessToken).expect(401);
    await api.refreshTokens(refreshToken).expect(401);
  });

  test('can be repeated', async ({ api }) => {
    const { refreshToken } = await api.signIn();
    await api.logOut(refreshToken).expect(204);

    await api.logOut(refreshToken).expect(204);
  });

  test('leaves the other devices of the account signed in', async ({ api }) => {
    const phone = await api.signIn();
    advanceTime(30 * SECOND_MS);
    const tablet = await api.signIn();

    await api.logOut(phone.refreshToken).expect(204);

    await api.getMedia(tablet.accessToken).expect(200);
  });
});
