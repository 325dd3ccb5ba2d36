import { describe, expect } from 'vitest';

import type { MailReceiver } from '../dev/mailReceiver.js';
import { HOUR_MS, SECOND_MS } from '../src/clock.js';
import {
  EMAIL,
  getWrongCode,
  OTHER_EMAIL,
  sendInParallel,
  submitWrongCodes,
  type ApiClient,
} from './support/apiClient.js';
import { advanceTime, test } from './support/fixtures.js';
import { dumpTables } from './support/rows.js';

const CODE_FIELD = /Six-digit code/;
const CONFIRMATION = /Your account is deleted/;

/** Submits the first step, and returns the second step's form with the mailed code. */
async function fillCodeForm(api: ApiClient, inbox: MailReceiver) {
  const { text } = await api.submitDeletionForm({ email: ' Ana@Example.COM ' }).expect(200);
  const idempotencyKey = text.match(/name="idempotencyKey" value="(.+?)"/)![1];
  return { email: EMAIL, code: inbox.findLatestMail()!.code, idempotencyKey };
}

describe('the e-mail step', () => {
  test('opens first', async ({ api }) => {
    await api.http.get('/delete-account').expect(200, /Send me a code/);
  });

  test('mails a code that names deletion', async ({ api, inbox }) => {
    await api.submitDeletionForm({ email: EMAIL }).expect(200, CODE_FIELD);

    expect(inbox.findLatestMail()!.subject).toContain('delete your Matwell account');
  });

  test('case 65: a double click shows the code field and mails one code', async ({
    api,
    onMail,
  }) => {
    await sendInParallel([api], 2, () =>
      api.submitDeletionForm({ email: EMAIL }).expect(200, CODE_FIELD),
    );

    expect(onMail).toHaveBeenCalledOnce();
  });

  test('case 65: a reload shows the code field and the wait for a new code', async ({ api }) => {
    await api.submitDeletionForm({ email: EMAIL }).expect(200);
    advanceTime(29 * SECOND_MS);

    const { text } = await api.submitDeletionForm({ email: EMAIL }).expect(200, CODE_FIELD);

    expect(text).toContain('You can ask for another in 1 second.');
  });

  test('mails its code straight after a sign-in code', async ({ api, onMail }) => {
    await api.requestCode().expect(204);

    await api.submitDeletionForm({ email: EMAIL }).expect(200);

    expect(onMail).toHaveBeenCalledTimes(2);
  });

  test('states the wait of a limit that kept the code from being sent', async ({
    startInstance,
  }) => {
    const api = await startInstance({ CODES_PER_IP_PER_HOUR: '1' });
    await api.submitDeletionForm({ email: OTHER_EMAIL }).expect(200);

    await api.submitDeletionForm({ email: EMAIL }).expect(429, /Try again in 1 hour\./);
  });

  test('keeps the e-mail when the mail fails', async ({ api, onMail }) => {
    onMail.mockRejectedValueOnce(new Error('Mailbox unavailable'));

    await api.submitDeletionForm({ email: EMAIL }).expect(503, /value="ana@example.com"/);
  });

  test('shows typed markup as text', async ({ api }) => {
    const response = await api.submitDeletionForm({ email: '"><b>ana' }).expect(400);

    expect(response.text).toContain('value="&quot;&gt;&lt;b&gt;ana"');
  });
});

describe('the code step', () => {
  test('erases the account', async ({ api, inbox }) => {
    const { accessToken } = await api.signIn();

    await api.submitDeletionForm(await fillCodeForm(api, inbox)).expect(200, CONFIRMATION);

    await api.getMedia(accessToken).expect(401);
  });

  test('confirms in the same way without an account, and creates none', async ({
    api,
    inbox,
    databaseUrl,
  }) => {
    await api.submitDeletionForm(await fillCodeForm(api, inbox)).expect(200, CONFIRMATION);

    expect(await dumpTables(databaseUrl)).not.toHaveProperty('accounts');
  });

  test('case 65: a double click shows the confirmation', async ({ api, inbox }) => {
    const form = await fillCodeForm(api, inbox);

    await sendInParallel([api], 2, () => api.submitDeletionForm(form).expect(200, CONFIRMATION));
  });

  test('case 65: a reload an hour later shows the confirmation', async ({ api, inbox }) => {
    const form = await fillCodeForm(api, inbox);
    await api.submitDeletionForm(form).expect(200);
    advanceTime(HOUR_MS);

    await api.submitDeletionForm(form).expect(200, CONFIRMATION);
  });

  test('a reload does not erase a new account with the same e-mail', async ({ api, inbox }) => {
    const form = await fillCodeForm(api, inbox);
    await api.submitDeletionForm(form).expect(200);
    const { accessToken } = await api.signIn();

    await api.submitDeletionForm(form).expect(200);

    await api.getMedia(accessToken).expect(200);
  });

  test('case 65: reloads after a wrong code use up no further try', async ({ api, inbox }) => {
    const form = await fillCodeForm(api, inbox);
    const wrongForm = { ...form, code: getWrongCode(form.code) };
    await sendInParallel([api], 6, () => api.submitDeletionForm(wrongForm).expect(400, CODE_FIELD));

    await api.submitDeletionForm(form).expect(200, CONFIRMATION);
  });

  test('keeps the account after a wrong code', async ({ api, inbox }) => {
    const { accessToken } = await api.signIn();
    const form = await fillCodeForm(api, inbox);

    await api
      .submitDeletionForm({ ...form, code: getWrongCode(form.code) })
      .expect(400, /That code is wrong or has expired/);

    await api.getMedia(accessToken).expect(200);
  });

  test('refuses a sign-in code', async ({ api }) => {
    await api.submitDeletionForm({ email: EMAIL, code: await api.receiveCode() }).expect(400);
  });

  test('shares the lock and states the wait', async ({ api }) => {
    await submitWrongCodes(api, '123456', 5);

    await api.submitDeletionForm({ email: EMAIL, code: '123456' }).expect(429, /in 15 minutes\./);
  });
});

test('a deletion code cannot sign in', async ({ api, inbox }) => {
  const { code } = await fillCodeForm(api, inbox);

  await api.verifyCode(code).expect(400);
});
