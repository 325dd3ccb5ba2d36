import { describe, expect } from 'vitest';

import { DAY_MS, SECOND_MS } from '../src/clock.js';
import { EMAIL, OTHER_EMAIL, type ApiClient } from './support/apiClient.js';
import { advanceTime, test } from './support/fixtures.js';

async function requestCodes(api: ApiClient, count: number, ip: string) {
  for (let index = 0; index < count; index++) {
    await api.requestCode(EMAIL, ip).expect(204);
    advanceTime(30 * SECOND_MS);
  }
}

describe('the resend interval', () => {
  test('refuses a second code within 30 s and states the wait', async ({ api }) => {
    await api.requestCode().expect(204);
    advanceTime(12 * SECOND_MS);

    const response = await api.requestCode().expect(429).expect('Retry-After', '18');

    expect(response.body).toMatchObject({ code: 'rate_limited', retryAfterSeconds: 18 });
  });

  test('admits one of 20 parallel requests on two instances', async ({
    api,
    startInstance,
    onMail,
  }) => {
    const instances = [api, await startInstance()];

    const responses = await Promise.all(
      Array.from({ length: 20 }, (_, index) => instances[index % 2].requestCode()),
    );

    expect(responses.filter((response) => response.status === 429)).toHaveLength(19);
    expect(onMail).toHaveBeenCalledOnce();
  });
});

describe('the daily limits', () => {
  test('allow 10 codes for an e-mail from one IP address', async ({ api }) => {
    await requestCodes(api, 10, '192.0.2.1');

    await api.requestCode(EMAIL, '192.0.2.1').expect(429).expect('Retry-After', '86100');
    await api.requestCode(EMAIL, '192.0.2.2').expect(204);
  });

  test('allow 50 codes for an e-mail from all IP addresses', async ({ api }) => {
    for (const host of [1, 2, 3, 4, 5]) await requestCodes(api, 10, `192.0.2.${host}`);

    await api.requestCode(EMAIL, '192.0.2.6').expect(429);
  });

  test('reset after a day', async ({ api }) => {
    await requestCodes(api, 10, '192.0.2.1');
    advanceTime(DAY_MS);

    await api.requestCode(EMAIL, '192.0.2.1').expect(204);
  });

  test('do not count refused requests', async ({ api }) => {
    await api.requestCode().expect(204);
    for (let index = 0; index < 10; index++) await api.requestCode().expect(429);
    advanceTime(30 * SECOND_MS);

    await api.requestCode().expect(204);
  });
});

describe('the per-IP limit', () => {
  test('lets 40 people on one mobile network ask for a code', async ({ api, onMail }) => {
    for (let index = 0; index < 40; index++) await api.requestCode(`user${index}@example.com`);

    expect(onMail).toHaveBeenCalledTimes(40);
  });

  test('refuses codes past CODES_PER_IP_PER_HOUR for that address only', async ({
    startInstance,
  }) => {
    const api = await startInstance({ CODES_PER_IP_PER_HOUR: '1' });
    await api.requestCode(EMAIL, '192.0.2.1').expect(204);

    await api.requestCode(OTHER_EMAIL, '192.0.2.1').expect(429).expect('Retry-After', '3600');
    await api.requestCode(OTHER_EMAIL, '192.0.2.2').expect(204);
  });

  test('refuses attempts past five for each allowed code', async ({ startInstance }) => {
    const api = await startInstance({ CODES_PER_IP_PER_HOUR: '1' });
    for (let index = 0; index < 5; index++)
      await api.verifyCode('123456', `user${index}@example.com`).expect(400);

    const response = await api.verifyCode('123456').expect(429);

    expect(response.body.code).toBe('rate_limited');
  });

  test.for([
    ['2001:db8:0:1::1', '2001:db8:0:1:ffff::2'],
    ['192.0.2.1', '::ffff:192.0.2.1'],
  ])('counts %s and %s as one address', async ([firstIp, secondIp], { startInstance }) => {
    const api = await startInstance({ CODES_PER_IP_PER_HOUR: '1' });
    await api.requestCode(EMAIL, firstIp).expect(204);

    await api.requestCode(OTHER_EMAIL, secondIp).expect(429);
  });

  test('ignores X-Forwarded-For without TRUST_PROXY', async ({ startInstance }) => {
    const api = await startInstance({ CODES_PER_IP_PER_HOUR: '1', TRUST_PROXY: '' });
    await api.requestCode(EMAIL, '192.0.2.1').expect(204);

    await api.requestCode(OTHER_EMAIL, '192.0.2.2').expect(429);
  });
});
