import { expect } from 'vitest';

import { runStatement } from '../dev/temporaryDatabase.js';
import { MINUTE_MS } from '../src/clock.js';
import {
  countByStatus,
  getWrongCode,
  sendInParallel,
  submitWrongCodes,
} from './support/apiClient.js';
import { advanceTime, test as baseTest } from './support/fixtures.js';
import { dumpTables } from './support/rows.js';

const KEY = 'key-of-the-first-client';
const OTHER_KEY = 'key-of-another-client';

/** A sign-in whose response the client did not receive. */
const test = baseTest.extend<{ lostSignIn: { code: string; accessToken: string } }>({
  lostSignIn: async ({ api }, provide) => {
    const code = await api.receiveCode();
    const { body } = await api.verifyCodeWithKey(code, KEY).expect(200);
    await provide({ code, accessToken: body.accessToken });
  },
});

test('case 60: a retry on another instance signs in', async ({ lostSignIn, startInstance }) => {
  const otherInstance = await startInstance();
  advanceTime(10 * MINUTE_MS - 1);

  const { body } = await otherInstance.verifyCodeWithKey(lostSignIn.code, KEY).expect(200);

  await otherInstance.getMedia(body.accessToken).expect(200);
});

test('case 60: a client with another key cannot reuse the code', async ({ api, lostSignIn }) => {
  await api.verifyCodeWithKey(lostSignIn.code, OTHER_KEY).expect(400);
});

test('case 60: a client without a key cannot reuse the code', async ({ api, lostSignIn }) => {
  await api.verifyCode(lostSignIn.code).expect(400);
});

test('the key does not sign in with another code', async ({ api, lostSignIn }) => {
  await api.verifyCodeWithKey(getWrongCode(lostSignIn.code), KEY).expect(400);
});

test('a retry fails after 10 minutes', async ({ api, lostSignIn }) => {
  advanceTime(10 * MINUTE_MS);

  await api.verifyCodeWithKey(lostSignIn.code, KEY).expect(400);
});

test('a retry fails during the lock', async ({ api, lostSignIn }) => {
  await submitWrongCodes(api, lostSignIn.code, 5);

  await api.verifyCodeWithKey(lostSignIn.code, KEY).expect(429);
});

test('a retry does not restore a deleted account', async ({ api, lostSignIn, databaseUrl }) => {
  await api.deleteAccount(lostSignIn.accessToken).expect(204);

  await api.verifyCodeWithKey(lostSignIn.code, KEY).expect(400);

  expect(await dumpTables(databaseUrl)).not.toHaveProperty('accounts');
});

test('10 parallel repeats on two instances all sign in', async ({ api, startInstance }) => {
  const instances = [api, await startInstance()];
  const code = await api.receiveCode();

  const responses = await sendInParallel(instances, 10, (instance) =>
    instance.verifyCodeWithKey(code, KEY),
  );

  expect(countByStatus(responses)).toEqual({ 200: 10 });
});

test('parallel repeats of a wrong attempt on two instances count as one failure', async ({
  api,
  startInstance,
  databaseUrl,
}) => {
  const instances = [api, await startInstance()];

  await sendInParallel(instances, 6, (instance) =>
    instance.verifyCodeWithKey('123456', KEY).expect(400),
  );

  expect(await runStatement(databaseUrl, 'SELECT failure_count FROM code_states')).toEqual([
    { failure_count: 1 },
  ]);
});

test('10 parallel wrong codes with one key on two instances lock the e-mail at the fifth', async ({
  api,
  startInstance,
}) => {
  const instances = [api, await startInstance()];

  const responses = await sendInParallel(instances, 10, (instance, index) =>
    instance.verifyCodeWithKey(`00000${index}`, KEY),
  );

  expect(countByStatus(responses)).toEqual({ 400: 4, 429: 6 });
});

test('a key of 15 characters is refused', async ({ api }) => {
  const response = await api.verifyCodeWithKey('123456', 'k'.repeat(15)).expect(400);

  expect(response.body.code).toBe('invalid_request');
});
