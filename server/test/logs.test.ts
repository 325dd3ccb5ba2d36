import { describe, expect } from 'vitest';

import { EMAIL, OTHER_EMAIL } from './support/apiClient.js';
import { test } from './support/fixtures.js';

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
