/** @jest-environment node */
import { createHttpApi } from '@/services/api/httpApi';
import { createTokenStore } from '@/services/tokenStore/tokenStore';

import { dropConnection, OLD_TOKENS, replyWith, startServer, stopServer } from './testServer';

jest.mock('expo-crypto', () => require('node:crypto'));

const NEW_TOKENS = { accessToken: 'new-access', refreshToken: 'new-refresh' };
const MEDIA_FILE = { key: 'bridge.mp4', size: 10, md5: '0'.repeat(32) };

function replyWithPortalPage(response) {
  response.writeHead(200, { 'Content-Type': 'text/html' }).end('<h1>Log in to Wi-Fi</h1>');
}

const replyUnauthorized = replyWith(401, { code: 'unauthorized', message: '' });

function replyToNewToken(response, request) {
  const isAuthorized = request.headers.authorization === `Bearer ${NEW_TOKENS.accessToken}`;
  const reply = isAuthorized ? replyWith(200, { files: [MEDIA_FILE] }) : replyUnauthorized;
  reply(response);
}

afterEach(() => {
  jest.useRealTimers();
  stopServer();
});

describe('sign-in requests', () => {
  it('stores the tokens of a verified code for the next launch', async () => {
    const { api, requests, secureStore } = await startServer({
      '/auth/verify': [replyWith(200, NEW_TOKENS)],
    });

    await api.verifyCode('ana@example.com', '012345');

    expect(requests[0].body).toMatchObject({ email: 'ana@example.com', code: '012345' });
    expect(createTokenStore(secureStore).get()).toEqual(NEW_TOKENS);
  });

  it('case 60: repeats the idempotency key after a lost response and a restart', async () => {
    const { api, baseUrl, requests, secureStore, tokenStore } = await startServer({
      '/auth/verify': [dropConnection, replyWith(200, NEW_TOKENS)],
    });
    await api.verifyCode('ana@example.com', '012345').catch(() => undefined);

    await createHttpApi(baseUrl, tokenStore, secureStore).verifyCode('ana@example.com', '012345');

    expect(requests[0].body.idempotencyKey).toMatch(/^[0-9a-f]{32}$/);
    expect(requests[1].body).toEqual(requests[0].body);
  });

  it.each([
    ['an accepted', replyWith(200, NEW_TOKENS)],
    ['a refused', replyWith(400, { code: 'invalid_code' })],
  ])('uses a new idempotency key after %s code', async (_, reply) => {
    const { api, requests } = await startServer({ '/auth/verify': [reply] });
    await api.verifyCode('ana@example.com', '012345').catch(() => undefined);

    await api.verifyCode('ana@example.com', '012345').catch(() => undefined);

    expect(requests[1].body.idempotencyKey).not.toBe(requests[0].body.idempotencyKey);
  });

  it('rejects with the code and the wait of a refusal', async () => {
    const refusal = { code: 'rate_limited', retryAfterSeconds: 30 };
    const { api } = await startServer({ '/auth/code': [replyWith(429, refusal)] });

    await expect(api.requestCode('ana@example.com')).rejects.toMatchObject(refusal);
  });

  it('clears the tokens on sign-out when the server cannot be told', async () => {
    const { api, requests, tokenStore } = await startServer({ '/auth/logout': [dropConnection] });

    await api.signOut();

    expect(requests[0].body).toEqual({ refreshToken: OLD_TOKENS.refreshToken });
    expect(tokenStore.get()).toBeUndefined();
  });
});

describe('an unreachable server', () => {
  describe.each([
    ['a dropped connection', dropConnection],
    ['the 200 of a captive portal', replyWithPortalPage],
    ['the 401 of a proxy', replyWith(401)],
  ])('after %s', (_, reply) => {
    it('rejects a deletion as unreachable and keeps the tokens', async () => {
      const { api, tokenStore } = await startServer({ '/account': [reply] });

      await expect(api.deleteAccount()).rejects.toMatchObject({ code: 'unreachable' });
      expect(tokenStore.get()).toEqual(OLD_TOKENS);
    });

    it('rejects a sign-in as unreachable and keeps the tokens', async () => {
      const { api, tokenStore } = await startServer({ '/auth/verify': [reply] });

      const request = api.verifyCode('ana@example.com', '012345');

      await expect(request).rejects.toMatchObject({ code: 'unreachable' });
      expect(tokenStore.get()).toEqual(OLD_TOKENS);
    });
  });

  it('aborts after 10 s a response that has started and never ends', async () => {
    jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] });
    function streamEndlessBody(response) {
      response.write(' ', () => jest.advanceTimersByTime(10_000));
    }
    const { api } = await startServer({ '/media/manifest': [streamEndlessBody] });

    await expect(api.getMediaManifest()).rejects.toMatchObject({ code: 'unreachable' });
  });

  it('reports an undefined base URL as unreachable', async () => {
    const { tokenStore, secureStore } = await startServer({});

    const request = createHttpApi(undefined, tokenStore, secureStore).requestCode(
      'ana@example.com',
    );

    await expect(request).rejects.toMatchObject({ code: 'unreachable' });
  });
});

describe('token refresh', () => {
  function startRefreshServer(...refreshReplies) {
    return startServer({
      '/media/manifest': [replyToNewToken],
      '/auth/refresh': refreshReplies,
      '/auth/logout': [replyWith(204)],
    });
  }

  it('sends one refresh for parallel requests', async () => {
    const { api, requests } = await startRefreshServer(replyWith(200, NEW_TOKENS));

    const manifests = await Promise.all([api.getMediaManifest(), api.getMediaManifest()]);

    expect(manifests).toEqual([[MEDIA_FILE], [MEDIA_FILE]]);
    expect(requests.filter(({ path }) => path === '/auth/refresh')).toHaveLength(1);
  });

  it('gives downloads the refreshed token', async () => {
    const { api, baseUrl } = await startRefreshServer(replyWith(200, NEW_TOKENS));

    await api.getMediaManifest();

    expect(api.getMediaRequest('bridge.mp4')).toEqual({
      url: `${baseUrl}/media/bridge.mp4`,
      headers: { Authorization: 'Bearer new-access' },
    });
  });

  it('case 21: repeats a refresh whose response was lost', async () => {
    const { api, tokenStore } = await startRefreshServer(
      dropConnection,
      replyWith(200, NEW_TOKENS),
    );

    await expect(api.getMediaManifest()).resolves.toEqual([MEDIA_FILE]);
    expect(tokenStore.get()).toEqual(NEW_TOKENS);
  });

  it('case 21: stays signed in while no refresh response arrives', async () => {
    const { api, tokenStore } = await startRefreshServer(dropConnection);

    await expect(api.getMediaManifest()).rejects.toMatchObject({ code: 'unreachable' });
    expect(tokenStore.get()).toEqual(OLD_TOKENS);
  });

  it('clears the tokens when the server refuses the refresh token', async () => {
    const { api, tokenStore } = await startRefreshServer(replyUnauthorized);

    await expect(api.getMediaManifest()).rejects.toMatchObject({ code: 'unauthorized' });
    expect(tokenStore.get()).toBeUndefined();
  });

  it('does not undo a sign-out that happens during the refresh', async () => {
    const { api, tokenStore } = await startRefreshServer(async (response) => {
      await api.signOut();
      replyWith(200, NEW_TOKENS)(response);
    });

    await expect(api.getMediaManifest()).rejects.toMatchObject({ code: 'unauthorized' });
    expect(tokenStore.get()).toBeUndefined();
  });
});

describe('account deletion', () => {
  it('case 21: succeeds on a retry after the response was lost', async () => {
    const { api, tokenStore } = await startServer({ '/account': [dropConnection, replyWith(204)] });
    await expect(api.deleteAccount()).rejects.toMatchObject({ code: 'unreachable' });

    await api.deleteAccount();

    expect(tokenStore.get()).toBeUndefined();
  });
});
