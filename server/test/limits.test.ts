import { describe, expect } from 'vitest';

import { runStatement } from '../dev/temporaryDatabase.js';
import { DAY_MS, SECOND_MS } from '../src/clock.js';
import {
  countByStatus,
  EMAIL,
  OTHER_EMAIL,
  sendInParallel,
  submitWrongCodes,
  type ApiClient,
} from './support/apiClient.js';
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

    const responses = await sendInParallel(instances, 20, (instance) => instance.requestCode());

    expect(countByStatus(responses)).toEqual({ 204: 1, 429: 19 });
    expect(onMail).toHaveBeenCalledOnce();
  });
});

describe('the daily limits', () => {
  test('allow 10 codes for an e-mail from one IP address', async ({ api }) => {
    await requestCodes(api, 10, '192.0.2.1');

    await api.requestCode(EMAIL, '192.0.2.1').expect(429).expect('Retry-After', '86100');
    await api.requestCode(EMAIL, '192.0.2.2').expect(204);
  });

  test('allow 50 codes for an e-mail from all IP addresses', async ({ api, databaseUrl }) => {
    await requestCodes(api, 1, '192.0.2.1');
    await runStatement(databaseUrl, "UPDATE rate_limits SET points = 49 WHERE key LIKE '%:day'");
    await requestCodes(api, 1, '192.0.2.2');

    await api.requestCode(EMAIL, '192.0.2.3').expect(429);
  });

  test('case 68: give their wait when it outlasts the lock', async ({ api }) => {
    await requestCodes(api, 10, '192.0.2.1');
    await submitWrongCodes(api, '123456', 5);

    await api.requestCode(EMAIL, '192.0.2.1').expect(429).expect('Retry-After', '86100');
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
    await sendInParallel([api], 40, (_, index) => api.requestCode(`user${index}@example.com`));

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

  test('admits exactly 3 of 12 parallel code requests on two instances', async ({
    startInstance,
  }) => {
    const settings = { CODES_PER_IP_PER_HOUR: '3' };
    const instances = [await startInstance(settings), await startInstance(settings)];

    const responses = await sendInParallel(instances, 12, (instance, index) =>
      instance.requestCode(`user${index}@example.com`),
    );

    expect(countByStatus(responses)).toEqual({ 204: 3, 429: 9 });
  });

  test('admits exactly five attempts for each allowed code on two instances', async ({
    startInstance,
  }) => {
    const settings = { CODES_PER_IP_PER_HOUR: '1' };
    const instances = [await startInstance(settings), await startInstance(settings)];

    const responses = await sendInParallel(instances, 12, (instance, index) =>
      instance.verifyCode('123456', `user${index}@example.com`),
    );

    expect(countByStatus(responses)).toEqual({ 400: 5, 429: 7 });
  });

  test.for([
    ['2001:db8:0:1::1', '2001:db8:0:1:ffff::2'],
    ['192.0.2.1', '::ffff:192.0.2.1'],
    ['192.0.2.1:4711', '192.0.2.1:4712'],
    ['192.0.2.1:4711', '192.0.2.1'],
    ['[2001:db8::1]:4711', '2001:db8::1'],
  ])('case 66: counts %s and %s as one address', async ([firstIp, secondIp], { startInstance }) => {
    const api = await startInstance({ CODES_PER_IP_PER_HOUR: '1' });
    await api.requestCode(EMAIL, firstIp).expect(204);

    await api.requestCode(OTHER_EMAIL, secondIp).expect(429);
  });

  test('case 66: counts different addresses with the same port separately', async ({
    startInstance,
  }) => {
    const api = await startInstance({ CODES_PER_IP_PER_HOUR: '1' });
    const ips = ['192.0.2.1', '192.0.2.2', '[2001:db8:0:1::1]', '[2001:db8:0:2::1]'];

    const responses = await sendInParallel([api], ips.length, (_, index) =>
      api.requestCode(`user${index}@example.com`, `${ips[index]}:4711`),
    );

    expect(countByStatus(responses)).toEqual({ 204: ips.length });
  });

  test('ignores X-Forwarded-For when TRUST_PROXY is 0', async ({ startInstance }) => {
    const api = await startInstance({ CODES_PER_IP_PER_HOUR: '1', TRUST_PROXY: '0' });
    await api.requestCode(EMAIL, '192.0.2.1').expect(204);

    await api.requestCode(OTHER_EMAIL, '192.0.2.2').expect(429);
  });
});
