import { expect } from 'vitest';

import { startMailReceiver } from '../dev/mailReceiver.js';
import { SECOND_MS } from '../src/clock.js';
import { EMAIL, submitWrongCodes } from './support/apiClient.js';
import { advanceTime, test } from './support/fixtures.js';

test('the mail holds the code in its subject, text and HTML', async ({ api, inbox }) => {
  const code = await api.receiveCode();

  expect(inbox.findLatestMail()).toEqual({
    to: EMAIL,
    code,
    subject: `${code} is your Matwell code`,
    text: expect.stringContaining('The code works once, for 10 minutes.'),
    html: expect.stringContaining(`>${code}</p>`),
  });
});

test('a refused mail gives 503', async ({ api, onMail }) => {
  onMail.mockRejectedValueOnce(new Error('Mailbox unavailable'));

  const response = await api.requestCode().expect(503);

  expect(response.body.code).toBe('mail_unavailable');
});

test('an unreachable SMTP server gives 503', async ({ startInstance }) => {
  const closedReceiver = await startMailReceiver(() => undefined);
  await closedReceiver.close();
  const api = await startInstance({ SMTP_URL: closedReceiver.url });

  const response = await api.requestCode().expect(503);

  expect(response.body.code).toBe('mail_unavailable');
});

test('an SMTP timeout gives 503 and allows a retry at once', async ({ api, onMail }) => {
  onMail.mockReturnValueOnce(new Promise(() => undefined));

  const response = await api.requestCode().expect(503);

  expect(response.body.code).toBe('mail_unavailable');
  await api.requestCode().expect(204);
});

test('failed mails use up neither the resend interval nor the daily limit', async ({
  api,
  onMail,
}) => {
  onMail.mockRejectedValue(new Error('Mailbox unavailable'));
  for (let index = 0; index < 10; index++) await api.requestCode().expect(503);
  onMail.mockReset();

  await api.requestCode().expect(204);
});

test('the resend interval starts at the mail that succeeded', async ({ api, onMail }) => {
  onMail.mockRejectedValueOnce(new Error('Mailbox unavailable'));
  await api.requestCode().expect(503);
  advanceTime(20 * SECOND_MS);
  await api.requestCode().expect(204);

  await api.requestCode().expect(429).expect('Retry-After', '30');
});

test('a failed mail keeps the previous code and its last attempt', async ({ api, onMail }) => {
  const code = await api.receiveCode();
  await submitWrongCodes(api, code, 4);
  advanceTime(30 * SECOND_MS);
  onMail.mockRejectedValueOnce(new Error('Mailbox unavailable'));
  await api.requestCode().expect(503);

  await api.verifyCode(code).expect(200);
});
