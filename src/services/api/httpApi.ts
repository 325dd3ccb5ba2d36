import { z } from 'zod/v3';

import type { SecureStore } from '@/services/secureStore/secureStore';
import { tokenPairSchema, type TokenPair, type TokenStore } from '@/services/tokenStore/tokenStore';

import { ApiError, isApiError, type Api } from './api';
import { createHttpClient } from './httpClient';
import { sendWithIdempotencyKey } from './idempotencyKey';
import type { components } from './schema';

type Schemas = components['schemas'];
type RequestHeaders = Record<string, string>;

const manifestSchema: z.ZodType<Schemas['MediaManifest']> = z.object({
  files: z.array(z.object({ key: z.string(), size: z.number(), md5: z.string() })),
});

function createAuthorizationHeaders({ accessToken }: TokenPair): RequestHeaders {
  return { Authorization: `Bearer ${accessToken}` };
}

export function createHttpApi(
  baseUrl: string | undefined,
  tokenStore: TokenStore,
  secureStore: SecureStore,
): Api {
  const client = createHttpClient(baseUrl);
  let pendingRefresh: Promise<void> | undefined;

  function requireTokens(): TokenPair {
    const tokens = tokenStore.get();
    if (!tokens) throw new ApiError('unauthorized');
    return tokens;
  }

  /** The server accepts a rotated token for 15 minutes, so a lost response is retried at once. */
  async function fetchRotatedTokens({ refreshToken }: TokenPair): Promise<TokenPair> {
    const data: Schemas['RefreshTokenRequest'] = { refreshToken };
    const request = { method: 'POST', url: '/auth/refresh', data };
    try {
      return await client.fetchJson(request, tokenPairSchema);
    } catch (error) {
      if (!isApiError(error, 'unreachable')) throw error;
      return client.fetchJson(request, tokenPairSchema);
    }
  }

  /** Leaves the store alone when a sign-out or sign-in has replaced `tokens` in the meantime. */
  async function refreshTokens(tokens: TokenPair): Promise<void> {
    try {
      const rotatedTokens = await fetchRotatedTokens(tokens);
      if (tokenStore.get() === tokens) tokenStore.set(rotatedTokens);
    } catch (error) {
      if (!isApiError(error, 'unauthorized')) throw error;
      if (tokenStore.get() === tokens) await tokenStore.clear();
    }
  }

  async function sendAuthorizedRequest<Body>(
    sendRequest: (headers: RequestHeaders) => Promise<Body>,
  ): Promise<Body> {
    const tokens = requireTokens();
    try {
      return await sendRequest(createAuthorizationHeaders(tokens));
    } catch (error) {
      if (!isApiError(error, 'unauthorized')) throw error;
    }
    if (tokenStore.get() === tokens) {
      pendingRefresh ??= refreshTokens(tokens).finally(() => {
        pendingRefresh = undefined;
      });
      await pendingRefresh;
    }
    return sendRequest(createAuthorizationHeaders(requireTokens()));
  }

  return {
    requestCode(email) {
      const data: Schemas['CodeRequest'] = { email };
      return client.sendRequest({ method: 'POST', url: '/auth/code', data });
    },
    async verifyCode(email, code) {
      const tokens = await sendWithIdempotencyKey(secureStore, (idempotencyKey) => {
        const data: Schemas['VerifyRequest'] = { email, code, idempotencyKey };
        return client.fetchJson({ method: 'POST', url: '/auth/verify', data }, tokenPairSchema);
      });
      tokenStore.set(tokens);
    },
    async signOut() {
      const tokens = tokenStore.get();
      await tokenStore.clear();
      if (!tokens) return;
      const data: Schemas['RefreshTokenRequest'] = { refreshToken: tokens.refreshToken };
      // A token that the server is not told about expires on its own.
      await client
        .sendRequest({ method: 'POST', url: '/auth/logout', data })
        .catch(() => undefined);
    },
    async deleteAccount() {
      await sendAuthorizedRequest((headers) =>
        client.sendRequest({ method: 'DELETE', url: '/account', headers }),
      );
      await tokenStore.clear();
    },
    async getMediaManifest() {
      const manifest = await sendAuthorizedRequest((headers) =>
        client.fetchJson({ url: '/media/manifest', headers }, manifestSchema),
      );
      return manifest.files;
    },
    getMediaRequest: (key) => ({
      url: client.getUrl(`/media/${encodeURIComponent(key)}`),
      headers: createAuthorizationHeaders(requireTokens()),
    }),
  };
}
