import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';

import { describe, expect, onTestFinished } from 'vitest';

import { parseConfig } from '../src/config.js';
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
