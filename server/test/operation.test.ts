import { describe, expect } from 'vitest';

import { parseConfig } from '../src/config.js';
import { createApiClient, EMAIL, OTHER_EMAIL } from './support/apiClient.js';
import { startDatabaseProxy } from './support/databaseProxy.js';
import { test } from './support/fixtures.js';
import { spawnEntry } from './support/serverProcess.js';

describe('configuration', () => {
  test('names every missing setting in one line', () => {
    expect(() => parseConfig({})).toThrow(
      /^DATABASE_URL .*; SMTP_URL .*; MAIL_FROM .*; AUTH_SECRET .*$/,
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

describe('the production entry', () => {
  test('prints one line and exits without DATABASE_URL', async ({ settings }) => {
    const { output, exitCode } = spawnEntry('src/main.ts', { ...settings, DATABASE_URL: '' });

    expect(await exitCode).toBe(1);
    expect(output.stderr).toMatch(/^DATABASE_URL must be set .*\n$/);
  });

  test('finishes a request in progress on SIGTERM, then exits', async ({
    settings,
    inbox,
    onMail,
  }) => {
    const { child, output, exitCode, waitForPort } = spawnEntry('src/main.ts', settings);
    const api = createApiClient(await waitForPort(), inbox);
    onMail.mockImplementationOnce(async () => {
      child.kill('SIGTERM');
      await expect
        .poll(() => api.http.get('/health/live').then(() => 'accepted', String))
        .toContain('ECONNREFUSED');
    });

    await api.requestCode().expect(204);

    expect(await exitCode).toBe(0);
    expect(output.stdout).toContain('server stopped');
  });

  test('has no dev route', async ({ api }) => {
    await api.http.get('/dev/latest-mail').expect(404, /No such route/);
  });
});

describe('the dev entry', () => {
  test('prints one line and exits when DATABASE_URL is unreachable', async ({ settings }) => {
    const proxy = await startDatabaseProxy(settings.DATABASE_URL);
    await proxy.stop();

    const { output, exitCode } = spawnEntry('dev/main.ts', {
      ...settings,
      DATABASE_URL: proxy.url,
    });

    expect(await exitCode).toBe(1);
    expect(output.stderr).toMatch(/^Cannot connect to PostgreSQL at DATABASE_URL .*\n$/);
  });

  test('gives the received code to the terminal and the browser preview', async ({
    settings,
    inbox,
  }) => {
    const { output, waitForPort } = spawnEntry('dev/main.ts', settings);
    const api = createApiClient(await waitForPort(), inbox);
    await api.http.get('/dev/latest-mail').expect(404);
    await api.requestCode(EMAIL).expect(204);
    await api.requestCode(OTHER_EMAIL).expect(204);

    const { body: mail } = await api.http.get('/dev/latest-mail').query({ to: EMAIL }).expect(200);

    expect(output.stdout).toContain(`Code for ${EMAIL}: ${mail.code}`);
    await api
      .verifyCode(mail.code)
      .expect(200)
      .expect('Access-Control-Allow-Origin', '*')
      .expect('Cross-Origin-Resource-Policy', 'cross-origin');
  });
});
