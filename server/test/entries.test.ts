import { describe, expect } from 'vitest';

import { createApiClient, EMAIL, OTHER_EMAIL, type ApiClient } from './support/apiClient.js';
import { test } from './support/fixtures.js';
import { spawnEntry } from './support/serverProcess.js';

async function waitUntilPortCloses(api: ApiClient) {
  await expect
    .poll(() => api.http.get('/health/live').then(() => 'accepted', String))
    .toContain('ECONNREFUSED');
}

describe('the production entry', () => {
  test('case 66: prints one line and exits without TRUST_PROXY', async ({ settings }) => {
    const { output, exitCode } = spawnEntry('src/main.ts', { ...settings, TRUST_PROXY: '' });

    expect(await exitCode).toBe(1);
    expect(output.stderr).toMatch(/^TRUST_PROXY must be set .*\n$/);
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
      await waitUntilPortCloses(api);
    });

    await api.requestCode().expect(204);

    expect(await exitCode).toBe(0);
    expect(output.stdout).toContain('server stopped');
  });

  test('case 69: a code mailed during SIGTERM works, although its client has gone', async ({
    api,
    settings,
    inbox,
    onMail,
  }) => {
    const { child, exitCode, waitForPort } = spawnEntry('src/main.ts', settings);
    const stoppingApi = createApiClient(await waitForPort(), inbox);
    const request = stoppingApi.requestCode();
    onMail.mockImplementationOnce(async () => {
      request.abort();
      child.kill('SIGTERM');
      await waitUntilPortCloses(stoppingApi);
    });
    await request.catch(() => undefined);
    await exitCode;

    await api.verifyCode(inbox.findLatestMail()!.code).expect(200);
  });
});

test('the dev entry gives a code to the terminal and the browser preview', async ({
  settings,
  inbox,
}) => {
  const { output, waitForPort } = spawnEntry('dev/main.ts', settings);
  const api = createApiClient(await waitForPort(), inbox);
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

test('the production app has no dev route', async ({ api }) => {
  await api.http.get('/dev/latest-mail').expect(404, /No such route/);
});
