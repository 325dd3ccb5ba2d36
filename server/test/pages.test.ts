import { describe, expect } from 'vitest';

import privacy from '../legal/privacy.json' with { type: 'json' };
import terms from '../legal/terms.json' with { type: 'json' };
import { SECOND_MS } from '../src/clock.js';
import { EMAIL, getWrongCode, submitWrongCodes } from './support/apiClient.js';
import { advanceTime, test } from './support/fixtures.js';
import { dumpTables } from './support/rows.js';

test.for([
  ['/privacy', privacy],
  ['/terms', terms],
] as const)('%s shows the whole text that the app imports', async ([path, source], { api }) => {
  const response = await api.http.get(path).expect(200).expect('Content-Type', /html/);

  const pageText = response.text.replaceAll('&#39;', "'");
  for (const { heading, paragraphs } of source.sections) {
    for (const text of [heading, ...paragraphs]) expect(pageText).toContain(text);
  }
});

test('a page answers HEAD and ignores query parameters', async ({ api }) => {
  await api.http.head('/privacy').expect(200);
  await api.http.get('/privacy?utm_source=store').expect(200);
});

test('the icon, the stylesheet and its fonts are served', async ({ api }) => {
  const { text: stylesheet } = await api.http.get('/assets/page.css').expect(200);
  const fontNames = stylesheet.match(/[\w-]+\.woff2/g)!;

  for (const name of ['icon.png', ...fontNames]) await api.http.get(`/assets/${name}`).expect(200);
});

describe('the deletion page', () => {
  test('erases the account after the mailed code', async ({ api, inbox }) => {
    const { accessToken } = await api.signIn();
    advanceTime(30 * SECOND_MS);
    await api.http.get('/delete-account').expect(200, /Send me a code/);
    await api.submitDeletionForm({ email: ' Ana@Example.COM ' }).expect(200, /Delete my account/);

    await api
      .submitDeletionForm({ email: EMAIL, code: inbox.findLatestMail()!.code })
      .expect(200, /Your account is deleted/);

    await api.getMedia(accessToken).expect(401);
  });

  test('confirms in the same way without an account, and creates none', async ({
    api,
    inbox,
    databaseUrl,
  }) => {
    await api.submitDeletionForm({ email: EMAIL }).expect(200);

    await api
      .submitDeletionForm({ email: EMAIL, code: inbox.findLatestMail()!.code })
      .expect(200, /Your account is deleted/);

    expect(await dumpTables(databaseUrl)).not.toHaveProperty('accounts');
  });

  test('keeps the account after a wrong code', async ({ api, inbox }) => {
    const { accessToken } = await api.signIn();
    advanceTime(30 * SECOND_MS);
    await api.submitDeletionForm({ email: EMAIL }).expect(200);

    await api
      .submitDeletionForm({ email: EMAIL, code: getWrongCode(inbox.findLatestMail()!.code) })
      .expect(400, /That code is wrong or has expired/);

    await api.getMedia(accessToken).expect(200);
  });

  test('refuses a sign-in code', async ({ api }) => {
    await api.submitDeletionForm({ email: EMAIL, code: await api.receiveCode() }).expect(400);
  });

  test('mails a code that names deletion and cannot sign in', async ({ api, inbox }) => {
    await api.submitDeletionForm({ email: EMAIL }).expect(200);
    const { subject, code } = inbox.findLatestMail()!;

    expect(subject).toContain('delete your Matwell account');
    await api.verifyCode(code).expect(400);
  });

  test('shares the lock and states the wait', async ({ api }) => {
    await submitWrongCodes(api, '123456', 5);

    await api.submitDeletionForm({ email: EMAIL, code: '123456' }).expect(429, /in 15 minutes\./);
  });

  test('shares the resend interval and states the wait', async ({ api }) => {
    await api.requestCode().expect(204);
    advanceTime(29 * SECOND_MS);

    await api.submitDeletionForm({ email: EMAIL }).expect(429, /Try again in 1 second\./);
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
