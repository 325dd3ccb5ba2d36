import { createHash } from 'node:crypto';

import { describe, expect } from 'vitest';

import { generateCode } from '../src/auth/codeRules.js';
import { MINUTE_MS, SECOND_MS } from '../src/clock.js';
import {
  countByStatus,
  EMAIL,
  getWrongCode,
  OTHER_EMAIL,
  sendInParallel,
  submitWrongCodes,
  type ApiClient,
} from './support/apiClient.js';
import { advanceTime, test } from './support/fixtures.js';
import { dumpTables } from './support/rows.js';

describe('a code', () => {
  test('has six digits, leading zeros included', () => {
    const codes = Array.from({ length: 1000 }, generateCode);

    expect(codes.filter((code) => !/^\d{6}$/.test(code))).toEqual([]);
    expect(codes.some((code) => code.startsWith('0'))).toBe(true);
  });

  test('is exchanged for a working access token', async ({ api }) => {
    const { body } = await api.verifyCode(await api.receiveCode()).expect(200);

    await api.getMedia(body.accessToken).expect(200);
  });

  test('is stored neither as text nor as a plain hash', async ({ api, databaseUrl }) => {
    const code = await api.receiveCode();

    const [row] = (await dumpTables(databaseUrl)).code_states;

    expect(row).not.toMatch(new RegExp(`\\b${code}\\b`));
    expect(row).not.toContain(Buffer.from(code).toString('hex'));
    expect(row).not.toContain(createHash('sha256').update(code).digest('hex'));
  });

  test('is invalid under another AUTH_SECRET', async ({ api, startInstance }) => {
    const otherInstance = await startInstance({ AUTH_SECRET: 'x'.repeat(32) });

    await otherInstance.verifyCode(await api.receiveCode()).expect(400);
  });

  test('is invalid for another e-mail', async ({ api }) => {
    await api.verifyCode(await api.receiveCode(), OTHER_EMAIL).expect(400);
  });

  test('is valid once', async ({ api }) => {
    const code = await api.receiveCode();
    await api.verifyCode(code).expect(200);

    const response = await api.verifyCode(code).expect(400);

    expect(response.body.code).toBe('invalid_code');
  });

  test('is valid until 10 minutes have passed', async ({ api }) => {
    const code = await api.receiveCode();
    advanceTime(10 * MINUTE_MS - 1);

    await api.verifyCode(code).expect(200);
  });

  test('expires after 10 minutes', async ({ api }) => {
    const code = await api.receiveCode();
    advanceTime(10 * MINUTE_MS);

    const response = await api.verifyCode(code).expect(400);

    expect(response.body.code).toBe('invalid_code');
  });

  test('succeeds once when sent to two instances in parallel', async ({ api, startInstance }) => {
    const otherInstance = await startInstance();
    const code = await api.receiveCode();

    const responses = await Promise.all([api.verifyCode(code), otherInstance.verifyCode(code)]);

    expect(countByStatus(responses)).toEqual({ 200: 1, 400: 1 });
  });
});

describe('several codes', () => {
  async function receiveCodes(api: ApiClient, count: number) {
    const codes: string[] = [];
    for (let index = 0; index < count; index++) {
      codes.push(await api.receiveCode());
      advanceTime(30 * SECOND_MS);
    }
    return codes;
  }

  test.for([0, 1, 2])('case 59: the code at index %i of three works', async (index, { api }) => {
    const codes = await receiveCodes(api, 3);

    await api.verifyCode(codes[index]).expect(200);
  });

  test('case 59: a second code does not extend the first', async ({ api }) => {
    const [firstCode] = await receiveCodes(api, 2);
    advanceTime(9 * MINUTE_MS);

    await api.verifyCode(firstCode).expect(400);
  });

  test.for([
    [0, 1],
    [1, 0],
  ])(
    'case 59: a success with the code at index %i voids the one at index %i',
    async ([usedIndex, otherIndex], { api }) => {
      const codes = await receiveCodes(api, 2);
      await api.verifyCode(codes[usedIndex]).expect(200);

      await api.verifyCode(codes[otherIndex]).expect(400);
    },
  );

  test('case 59: one of three codes succeeds in parallel on two instances', async ({
    api,
    startInstance,
  }) => {
    const instances = [api, await startInstance()];
    const codes = await receiveCodes(api, 3);

    const responses = await sendInParallel(instances, 3, (instance, index) =>
      instance.verifyCode(codes[index]),
    );

    expect(countByStatus(responses)).toEqual({ 200: 1, 400: 2 });
  });

  test('case 59: both codes share the five tries', async ({ api }) => {
    const [firstCode] = await receiveCodes(api, 1);
    await submitWrongCodes(api, firstCode, 3);
    const secondCode = await api.receiveCode();
    await submitWrongCodes(api, secondCode, 2);

    await api.verifyCode(firstCode).expect(429);
    await api.verifyCode(secondCode).expect(429);
  });

  test('case 59: deletion codes void no sign-in code', async ({ api }) => {
    const signInCode = await api.receiveCode();
    for (let index = 0; index < 4; index++) {
      await api.submitDeletionForm({ email: EMAIL }).expect(200);
      advanceTime(30 * SECOND_MS);
    }

    await api.verifyCode(signInCode).expect(200);
  });

  test('a fourth code voids the first', async ({ api }) => {
    const [firstCode] = await receiveCodes(api, 4);

    await api.verifyCode(firstCode).expect(400);
  });
});

describe('typed input', () => {
  test('case 18: a padded mixed-case e-mail and a spaced code reach the same account', async ({
    api,
    inbox,
    databaseUrl,
  }) => {
    await api.signIn('ana@example.com');
    advanceTime(30 * SECOND_MS);
    await api.requestCode(' Ana@Example.COM ').expect(204);
    const { code } = inbox.findLatestMail('ana@example.com')!;

    await api.verifyCode(`${code.slice(0, 3)} ${code.slice(3)}`, ' Ana@Example.COM ').expect(200);

    expect((await dumpTables(databaseUrl)).accounts).toHaveLength(1);
  });

  // The SMTP receiver reports a Punycode domain in Unicode.
  test.for([
    ['tom&ana@example.com', 'tom&ana@example.com'],
    ['ana@example.xn--p1ai', 'ana@example.рф'],
  ])('case 69: the code mailed to %s works', async ([email, recipient], { api, inbox }) => {
    await api.requestCode(email).expect(204);

    await api.verifyCode(inbox.findLatestMail(recipient)!.code, email).expect(200);
  });

  test('a malformed code does not count as a failure', async ({ api }) => {
    const code = await api.receiveCode();
    await submitWrongCodes(api, code, 4);
    await api.verifyCode('12345').expect(400);

    await api.verifyCode(code).expect(200);
  });
});

test('responses are the same with and without an account', async ({ api, inbox }) => {
  await api.signIn(EMAIL);
  advanceTime(30 * SECOND_MS);

  async function recordResponses(email: string) {
    const responses = [await api.requestCode(email), await api.requestCode(email)];
    const wrongCode = getWrongCode(inbox.findLatestMail(email)!.code);
    for (let index = 0; index < 6; index++) responses.push(await api.verifyCode(wrongCode, email));
    return responses.map(({ status, text }) => ({ status, text }));
  }

  expect(await recordResponses(EMAIL)).toEqual(await recordResponses(OTHER_EMAIL));
});
