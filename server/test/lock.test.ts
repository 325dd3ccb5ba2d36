import { expect } from 'vitest';

import { runStatement } from '../dev/temporaryDatabase.js';
import { MINUTE_MS, SECOND_MS } from '../src/clock.js';
import {
  getWrongCode,
  OTHER_EMAIL,
  sendInParallel,
  submitWrongCodes,
} from './support/apiClient.js';
import { advanceTime, test } from './support/fixtures.js';

test('four failures leave the code valid', async ({ api }) => {
  const code = await api.receiveCode();
  await submitWrongCodes(api, code, 4);

  await api.verifyCode(code).expect(200);
});

test('the fifth failure locks the e-mail for 15 minutes', async ({ api }) => {
  const code = await api.receiveCode();
  await submitWrongCodes(api, code, 4);

  const response = await api
    .verifyCode(getWrongCode(code))
    .expect(429)
    .expect('Retry-After', '900');

  expect(response.body).toMatchObject({ code: 'email_locked', retryAfterSeconds: 900 });
});

test('the lock refuses the right code', async ({ api }) => {
  const code = await api.receiveCode();
  await submitWrongCodes(api, code, 5);

  await api.verifyCode(code).expect(429);
});

test('the lock refuses to mail a new code', async ({ api, onMail }) => {
  await submitWrongCodes(api, await api.receiveCode(), 5);
  advanceTime(MINUTE_MS);

  const response = await api.requestCode().expect(429);

  expect(response.body).toMatchObject({ code: 'email_locked', retryAfterSeconds: 840 });
  expect(onMail).toHaveBeenCalledOnce();
});

test('50 parallel wrong codes on two instances count as five failures and void the code', async ({
  api,
  startInstance,
  databaseUrl,
}) => {
  const instances = [api, await startInstance()];
  const wrongCode = getWrongCode(await api.receiveCode());

  const responses = await sendInParallel(instances, 50, (instance) =>
    instance.verifyCode(wrongCode),
  );

  const errorCodes = responses.map((response) => response.body.code);
  expect(errorCodes.filter((code) => code === 'invalid_code')).toHaveLength(4);
  expect(errorCodes.filter((code) => code === 'email_locked')).toHaveLength(46);
  expect(await runStatement(databaseUrl, 'SELECT failure_count, codes FROM code_states')).toEqual([
    { failure_count: 5, codes: [] },
  ]);
});

test('attempts during the lock do not extend it', async ({ api }) => {
  const code = await api.receiveCode();
  await submitWrongCodes(api, code, 5);
  advanceTime(15 * MINUTE_MS - SECOND_MS);
  await api.verifyCode(getWrongCode(code));
  advanceTime(SECOND_MS);

  await api.verifyCode(await api.receiveCode()).expect(200);
});

test('a new code does not reset the failure count', async ({ api }) => {
  await submitWrongCodes(api, await api.receiveCode(), 4);
  advanceTime(15 * MINUTE_MS - 1);
  const newCode = await api.receiveCode();

  await api.verifyCode(getWrongCode(newCode)).expect(429);
});

test('the failure count resets 15 minutes after the last failure', async ({ api }) => {
  await submitWrongCodes(api, await api.receiveCode(), 4);
  advanceTime(15 * MINUTE_MS);
  const newCode = await api.receiveCode();
  await submitWrongCodes(api, newCode, 4);

  await api.verifyCode(newCode).expect(200);
});

test('each failure restarts the 15 minutes', async ({ api }) => {
  await submitWrongCodes(api, '123456', 3);
  advanceTime(10 * MINUTE_MS);
  await submitWrongCodes(api, '123456', 1);
  advanceTime(10 * MINUTE_MS);

  await api.verifyCode('123456').expect(429);
});

test('a success resets the failure count', async ({ api }) => {
  const code = await api.receiveCode();
  await submitWrongCodes(api, code, 4);
  await api.verifyCode(code).expect(200);
  advanceTime(30 * SECOND_MS);
  const newCode = await api.receiveCode();
  await submitWrongCodes(api, newCode, 4);

  await api.verifyCode(newCode).expect(200);
});

test('the lock signs nobody out', async ({ api }) => {
  const { accessToken, refreshToken } = await api.signIn();
  await submitWrongCodes(api, '123456', 5);

  await api.getMedia(accessToken).expect(200);
  await api.refreshTokens(refreshToken).expect(200);
});

test('the lock leaves other e-mails alone', async ({ api }) => {
  await submitWrongCodes(api, '123456', 5);

  await api.verifyCode(await api.receiveCode(OTHER_EMAIL), OTHER_EMAIL).expect(200);
});
