import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';

import { describe, expect, onTestFinished } from 'vitest';

import { parseConfig } from '../src/config.js';
import { EMAIL, OTHER_EMAIL } from './support/apiClient.js';
import { test } from './support/fixtures.js';

/** Returns an ErrorResponse of PostgreSQL's protocol: type, length, and one message field. */
function createErrorMessage(text: string) {
  const message = Buffer.from(`E\0\0\0\0M${text}\0\0`);
  message.writeInt32BE(message.length - 1, 1);
  return message;
}

describe('configuration', () => {
  test('names every missing setting in one line', () => {
    expect(() => parseConfig({})).toThrow(
      /^DATABASE_URL .*; SMTP_URL .*; MAIL_FROM .*; AUTH_SECRET .*; TRUST_PROXY .*$/,
    );
  });

  test.for([
    ['DATABASE_URL', 'mysql://localhost/matwell'],
    ['SMTP_URL', 'localhost'],
    ['MAIL_FROM', 'Matwell'],
    ['AUTH_SECRET', 'x'.repeat(31)],
    ['PORT', '70000'],
    ['TRUST_PROXY', 'true'],
    ['CODES_PER_IP_PER_HOUR', '0'],
  ])('refuses %s=%s', ([name, value], { settings }) => {
    expect(() => parseConfig({ ...settings, [name]: value })).toThrow(`${name} must be`);
  });

  test('names an unreadable MEDIA_DIRECTORY', async ({ startInstance, mediaDirectory }) => {
    await expect(startInstance({ MEDIA_DIRECTORY: `${mediaDirectory}/missing` })).rejects.toThrow(
      'Cannot read MEDIA_DIRECTORY',
    );
  });

  test('names a pooler that refuses the start-up parameters of the pool', async ({
    startInstance,
  }) => {
    const pooler = createServer((socket) =>
      socket.once('data', (startupMessage) => {
        const isRefused = startupMessage.includes('statement_timeout');
        socket.end(isRefused ? createErrorMessage('unsupported startup parameter') : '');
      }),
    );
    await once(pooler.listen(0, '127.0.0.1'), 'listening');
    onTestFinished(() => void pooler.close());
    const databaseUrl = `postgres://matwell@127.0.0.1:${(pooler.address() as AddressInfo).port}`;

    await expect(startInstance({ DATABASE_URL: databaseUrl })).rejects.toThrow(
      'Cannot connect to PostgreSQL at DATABASE_URL (unsupported startup parameter)',
    );
  });

  test('names a PORT that is in use', async ({ api, startInstance }) => {
    await expect(startInstance({ PORT: String(api.port) })).rejects.toThrow(
      'Cannot listen on PORT',
    );
  });
});

describe('logs', () => {
  test('describe each request as JSON', async ({ api }) => {
    await api.getMedia('unknown-token', 'sample.mp4');

    await expect
      .poll(() => api.logLines.map((line) => JSON.parse(line)))
      .toContainEqual(
        expect.objectContaining({ method: 'GET', route: '/media/:key', status: 401 }),
      );
  });

  test('hold no e-mail, code, token or IP address', async ({ api, onMail }) => {
    const code = await api.receiveCode();
    const { body: tokens } = await api.verifyCode(code).expect(200);
    await api.refreshTokens(tokens.refreshToken);
    await api.http.get(`/${EMAIL}?token=${tokens.accessToken}`);
    await api.http.post('/auth/code').type('json').send(`{"email":"${EMAIL}`);
    await api.deleteAccount(tokens.accessToken);
    onMail.mockRejectedValueOnce(new Error(`No mailbox for ${OTHER_EMAIL}`));
    await api.requestCode(OTHER_EMAIL).expect(503);

    const log = api.logLines.join('');

    expect(log).toContain('mail_unavailable');
    for (const secret of ['example.com', '192.0.2.1', tokens.accessToken, tokens.refreshToken]) {
      expect(log).not.toContain(secret);
    }
    expect(log).not.toMatch(new RegExp(`(?<!"pid":)\\b${code}\\b`));
  });
});

test('responses carry the security headers and allow no other origin', async ({ api }) => {
  const { headers } = await api.http.get('/privacy');

  expect(headers).toMatchObject({
    'content-security-policy': expect.stringContaining("default-src 'none'"),
    'cross-origin-resource-policy': 'same-origin',
    'strict-transport-security': expect.any(String),
    'x-content-type-options': 'nosniff',
  });
  expect(headers).not.toHaveProperty('access-control-allow-origin');
  expect(headers).not.toHaveProperty('x-powered-by');
});

test('the production app has no dev route', async ({ api }) => {
  await api.http.get('/dev/latest-mail').expect(404, /No such route/);
});
