import { describe, expect, onTestFinished } from 'vitest';

import { startMailReceiver } from '../dev/mailReceiver.js';
import { SECOND_MS } from '../src/clock.js';
import {
  countByStatus,
  EMAIL,
  OTHER_EMAIL,
  sendInParallel,
  submitWrongCodes,
  type ApiClient,
} from './support/apiClient.js';
import { advanceTime, test } from './support/fixtures.js';
import { dumpTables } from './support/rows.js';

function createSmtpError(responseCode: number) {
  return Object.assign(new Error('Mailbox unavailable'), { responseCode });
}

/** Returns the URL of a receiver that answers every recipient with `responseCode`. */
async function startRefusingReceiver(responseCode: number) {
  const receiver = await startMailReceiver(() => undefined, {
    onRcptTo: (_address, _session, callback) => callback(createSmtpError(responseCode)),
  });
  onTestFinished(receiver.close);
  return receiver.url;
}

async function getClosedReceiverUrl() {
  const receiver = await startMailReceiver(() => undefined);
  await receiver.close();
  return receiver.url;
}

/** Requests codes for `count` addresses in parallel. Each request must give 503. */
function failCodeRequests(instances: ApiClient[], count: number) {
  return sendInParallel(instances, count, (instance, index) =>
    instance.requestCode(`user${index}@example.com`).expect(503),
  );
}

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

test('a code works as soon as its mail arrives', async ({ api, onMail }) => {
  let verifyStatus: number | undefined;
  onMail.mockImplementationOnce(async ({ code }) => {
    verifyStatus = (await api.verifyCode(code)).status;
  });

  await api.requestCode().expect(204);

  expect(verifyStatus).toBe(200);
});

test('case 59: the code of a mail that timed out works after a second one', async ({
  api,
  onMail,
}) => {
  onMail.mockReturnValueOnce(new Promise(() => undefined));
  await api.requestCode().expect(503);
  await api.requestCode().expect(204);
  const [[lateMail]] = onMail.mock.calls;

  await api.verifyCode(lateMail.code).expect(200);
});

test('a mail that is accepted after the timeout counts against the limits', async ({
  api,
  onMail,
  databaseUrl,
}) => {
  let acceptMail;
  onMail.mockReturnValueOnce(new Promise((resolve) => (acceptMail = resolve)));
  await api.requestCode().expect(503);

  acceptMail();
  await expect.poll(() => dumpTables(databaseUrl)).toHaveProperty('rate_limits');

  await api.requestCode().expect(429);
});

describe('an SMTP outage', () => {
  test('gives 503 with mail_unavailable', async ({ api, onMail }) => {
    onMail.mockRejectedValueOnce(createSmtpError(451));

    const response = await api.requestCode().expect(503);

    expect(response.body.code).toBe('mail_unavailable');
  });

  test('case 68: of 300 requests blocks nobody afterwards', async ({ api, startInstance }) => {
    const failingApi = await startInstance({ SMTP_URL: await getClosedReceiverUrl() });
    for (let round = 0; round < 30; round++) await failCodeRequests([failingApi], 10);

    await api.requestCode('user0@example.com').expect(204);
  });

  test('case 68: on two instances refunds exactly what it consumed', async ({ startInstance }) => {
    const settings = { CODES_PER_IP_PER_HOUR: '8' };
    const failingSettings = { ...settings, SMTP_URL: await getClosedReceiverUrl() };
    const api = await startInstance(settings);
    await api.requestCode().expect(204);
    await failCodeRequests(
      [await startInstance(failingSettings), await startInstance(failingSettings)],
      7,
    );

    const responses = await sendInParallel([api], 8, (_, index) =>
      api.requestCode(`user${index}@example.com`),
    );

    expect(countByStatus(responses)).toEqual({ 204: 7, 429: 1 });
  });

  test('does not start the resend interval', async ({ api, onMail }) => {
    onMail.mockRejectedValueOnce(createSmtpError(451));
    await api.requestCode().expect(503);
    advanceTime(20 * SECOND_MS);
    await api.requestCode().expect(204);

    await api.requestCode().expect(429).expect('Retry-After', '30');
  });

  test('keeps the previous code and its last attempt', async ({ api, onMail }) => {
    const code = await api.receiveCode();
    await submitWrongCodes(api, code, 4);
    advanceTime(30 * SECOND_MS);
    onMail.mockRejectedValue(createSmtpError(451));
    for (let index = 0; index < 4; index++) await api.requestCode().expect(503);

    await api.verifyCode(code).expect(200);
  });
});

describe('a refused recipient', () => {
  test.for([
    ['temporary refusal does not count', 450, 503],
    ['permanent refusal counts', 550, 429],
  ] as const)(
    'a %s against the IP address',
    async ([, responseCode, expectedStatus], { startInstance }) => {
      const api = await startInstance({
        SMTP_URL: await startRefusingReceiver(responseCode),
        CODES_PER_IP_PER_HOUR: '1',
      });
      await api.requestCode().expect(503);

      await api.requestCode(OTHER_EMAIL).expect(expectedStatus);
    },
  );

  test.for([450, 550])(
    'can ask again at once after a %i',
    async (responseCode, { api, startInstance }) => {
      const refusingApi = await startInstance({
        SMTP_URL: await startRefusingReceiver(responseCode),
      });
      await refusingApi.requestCode().expect(503);

      await api.requestCode().expect(204);
    },
  );
});
