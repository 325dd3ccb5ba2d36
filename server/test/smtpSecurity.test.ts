import { generate as generateCertificate } from 'selfsigned';
import type { SMTPServerOptions } from 'smtp-server';
import { describe, expect, onTestFinished, test } from 'vitest';

import { DEV_SETTINGS } from '../dev/environment.js';
import { startMailReceiver } from '../dev/mailReceiver.js';
import { parseConfig } from '../src/config.js';
import { createSmtpMailer } from '../src/mail/mailer.js';

const MAIL = { to: 'ana@example.com', subject: 'Code', text: '012345' };
const PASSWORD = 'p@ss/word';

const { cert, private: key } = await generateCertificate([{ name: 'commonName', value: 'Test' }], {
  keyType: 'ec',
  algorithm: 'sha256',
  extensions: [{ name: 'subjectAltName', altNames: [{ type: 7, ip: '127.0.0.1' }] }],
});

const STARTTLS = { cert, key, disabledCommands: [] };
const IMPLICIT_TLS = { ...STARTTLS, secure: true };
const CLEAR_TEXT = { disabledCommands: ['STARTTLS'], allowInsecureAuth: true };

function parseSmtpConfig(smtpUrl: string) {
  return parseConfig({ ...DEV_SETTINGS, DATABASE_URL: 'postgres://unused', SMTP_URL: smtpUrl });
}

/** Starts a loopback receiver that requires `PASSWORD`, and records each login. */
async function startProvider(options: SMTPServerOptions) {
  const logins: { isEncrypted: boolean }[] = [];
  const receiver = await startMailReceiver(() => undefined, {
    ...options,
    onAuth({ username, password }, session, callback) {
      logins.push({ isEncrypted: session.secure });
      if (password === PASSWORD) callback(null, { user: username });
      else callback(new Error('Wrong password'));
    },
  });
  onTestFinished(receiver.close);

  const url = new URL(receiver.url);
  url.username = 'matwell';
  url.password = encodeURIComponent(PASSWORD);
  url.searchParams.set('tls.ca', cert);
  return { ...receiver, url, logins };
}

/** Sends to the loopback `url` under the settings of a host that is not loopback. */
function sendAsToRemoteHost(url: URL) {
  const config = { ...parseSmtpConfig('smtp://mail.example.com'), smtpUrl: url.href };
  return createSmtpMailer(config).sendMail(MAIL);
}

test.for([
  ['mail.example.com', true],
  ['localhost.example.com', true],
  ['127.0.0.1.example.com', true],
  ['192.0.2.1', true],
  ['[2001:db8::1]', true],
  ['localhost', false],
  ['127.0.0.1', false],
  ['[::1]', false],
] as const)('case 67: for the host %s, isSmtpTlsRequired is %s', ([host, expected]) => {
  expect(parseSmtpConfig(`smtp://user:password@${host}:587`).isSmtpTlsRequired).toBe(expected);
});

describe('a host that is not loopback', () => {
  test.for([
    ['STARTTLS', STARTTLS],
    ['implicit TLS', IMPLICIT_TLS],
  ] as const)('receives the login and the mail over %s', async ([, options]) => {
    const provider = await startProvider(options);

    await sendAsToRemoteHost(provider.url);

    expect(provider.logins).toEqual([{ isEncrypted: true }]);
    expect(provider.findLatestMail()?.code).toBe('012345');
  });

  test.for(['', 'requireTLS=false', 'ignoreTLS=true', 'opportunisticTLS=true'])(
    'case 67: receives nothing without STARTTLS, with the URL query "%s"',
    async (query) => {
      const provider = await startProvider(CLEAR_TEXT);
      provider.url.search = query;

      await expect(sendAsToRemoteHost(provider.url)).rejects.toMatchObject({ code: 'ETLS' });

      expect(provider.logins).toEqual([]);
    },
  );

  test.for([
    ['STARTTLS', STARTTLS],
    ['implicit TLS', IMPLICIT_TLS],
  ] as const)('receives no login over %s with an untrusted certificate', async ([, options]) => {
    const provider = await startProvider(options);
    provider.url.searchParams.delete('tls.ca');

    await expect(sendAsToRemoteHost(provider.url)).rejects.toThrow('self-signed certificate');

    expect(provider.logins).toEqual([]);
  });

  test('refuses a wrong password', async () => {
    const provider = await startProvider(STARTTLS);
    provider.url.password = 'wrong';

    await expect(sendAsToRemoteHost(provider.url)).rejects.toMatchObject({ code: 'EAUTH' });
  });
});

test('case 67: a loopback host receives the mail without TLS', async () => {
  const provider = await startProvider(CLEAR_TEXT);

  await createSmtpMailer(parseSmtpConfig(provider.url.href)).sendMail(MAIL);

  expect(provider.findLatestMail()?.code).toBe('012345');
});
