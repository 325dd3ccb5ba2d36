import supertest from 'supertest';

import type { MailReceiver } from '../../dev/mailReceiver.js';

export const EMAIL = 'ana@example.com';
export const OTHER_EMAIL = 'bea@example.com';

/** Sent in X-Forwarded-For, as a load balancer would. */
const CLIENT_IP = '192.0.2.1';

export type ApiClient = ReturnType<typeof createApiClient>;

export function createApiClient(port: number, inbox: MailReceiver) {
  const http = supertest(`http://127.0.0.1:${port}`);

  function requestCode(email = EMAIL, ip = CLIENT_IP) {
    return http.post('/auth/code').set('X-Forwarded-For', ip).send({ email });
  }

  function verifyCode(code: string, email = EMAIL) {
    return http.post('/auth/verify').set('X-Forwarded-For', CLIENT_IP).send({ email, code });
  }

  function verifyCodeWithKey(code: string, idempotencyKey: string) {
    return http.post('/auth/verify').send({ email: EMAIL, code, idempotencyKey });
  }

  async function receiveCode(email = EMAIL) {
    await requestCode(email).expect(204);
    return inbox.findLatestMail(email)!.code;
  }

  async function signIn(email = EMAIL): Promise<{ accessToken: string; refreshToken: string }> {
    const response = await verifyCode(await receiveCode(email), email).expect(200);
    return response.body;
  }

  return {
    port,
    http,
    requestCode,
    verifyCode,
    verifyCodeWithKey,
    receiveCode,
    signIn,
    refreshTokens: (refreshToken: string) => http.post('/auth/refresh').send({ refreshToken }),
    logOut: (refreshToken: string) => http.post('/auth/logout').send({ refreshToken }),
    deleteAccount: (accessToken: string) =>
      http.delete('/account').auth(accessToken, { type: 'bearer' }),
    getMedia: (accessToken: string, key = 'manifest') =>
      http.get(`/media/${key}`).auth(accessToken, { type: 'bearer' }),
    submitDeletionForm: (form: { email: string; code?: string; idempotencyKey?: string }) =>
      http.post('/delete-account').type('form').send(form),
  };
}

export function getWrongCode(code: string) {
  return code === '000000' ? '000001' : '000000';
}

export async function submitWrongCodes(api: ApiClient, code: string, count: number) {
  for (let index = 0; index < count; index++) await api.verifyCode(getWrongCode(code));
}

/** Starts `count` requests at once, on each of `instances` in turn. Returns the responses. */
export function sendInParallel(
  instances: ApiClient[],
  count: number,
  sendRequest: (instance: ApiClient, index: number) => supertest.Test,
) {
  return Promise.all(
    Array.from({ length: count }, (_, index) =>
      sendRequest(instances[index % instances.length], index),
    ),
  );
}

export function countByStatus(responses: { status: number }[]) {
  const counts: Record<number, number> = {};
  for (const { status } of responses) counts[status] = (counts[status] ?? 0) + 1;
  return counts;
}
