/* eslint-disable no-empty-pattern -- Vitest reads a fixture's dependencies from its pattern. */
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { test as baseTest, vi, type Mock } from 'vitest';

import { createApiClient } from './apiClient.js';
import { addResponseValidation } from './responseValidation.js';
import { DEV_SETTINGS } from '../../dev/environment.js';
import { startMailReceiver, type MailReceiver, type ReceivedMail } from '../../dev/mailReceiver.js';
import { createTemporaryDatabase, runStatement } from '../../dev/temporaryDatabase.js';
import { parseConfig } from '../../src/config.js';
import { applyMigrations } from '../../src/database/migrations.js';
import { createLogger } from '../../src/logger.js';
import { startServer } from '../../src/server.js';

export const MEDIA_CONTENT = {
  'sample.dark.mp4': 'dark video',
  'sample.mp4': '0123456789',
  'sample.music.m4a': 'music',
  'sample.tip-1.female.mp3': 'speech',
};

type Settings = Record<string, string>;
type Instance = Awaited<ReturnType<typeof startTestInstance>>;

interface Fixtures {
  databaseUrl: string;
  mediaDirectory: string;
  /** Called for each incoming mail. A rejection makes the SMTP server refuse it. */
  onMail: Mock<(mail: ReceivedMail) => Promise<void>>;
  inbox: MailReceiver;
  settings: Settings;
  /** The instance that the tests of a file share. */
  api: Instance;
  /** Starts another instance on the same database, for one test. */
  startInstance: (settingOverrides?: Settings) => Promise<Instance>;
  /** Empties the tables, and freezes `Date` so that only `advanceTime` moves it. */
  cleanState: void;
}

const FILE_SCOPE = { scope: 'file' } as const;

export const test = baseTest.extend<Fixtures>({
  databaseUrl: [
    async ({}, provide) => {
      const database = await createTemporaryDatabase();
      await applyMigrations(database.url);
      await provide(database.url);
      await database.drop();
    },
    FILE_SCOPE,
  ],

  mediaDirectory: [
    async ({}, provide) => {
      const directory = await mkdtemp(join(tmpdir(), 'matwell-media-'));
      for (const [key, content] of Object.entries(MEDIA_CONTENT)) {
        await writeFile(join(directory, key), content);
      }
      await provide(directory);
      await rm(directory, { recursive: true });
    },
    FILE_SCOPE,
  ],

  onMail: [({}, provide) => provide(vi.fn()), FILE_SCOPE],

  inbox: [
    async ({ onMail }, provide) => {
      const receiver = await startMailReceiver(onMail);
      await provide(receiver);
      await receiver.close();
    },
    FILE_SCOPE,
  ],

  settings: [
    ({ databaseUrl, mediaDirectory, inbox }, provide) =>
      provide({
        ...DEV_SETTINGS,
        DATABASE_URL: databaseUrl,
        SMTP_URL: inbox.url,
        MEDIA_DIRECTORY: mediaDirectory,
        HOST: '127.0.0.1',
        PORT: '0',
        TRUST_PROXY: '1',
      }),
    FILE_SCOPE,
  ],

  api: [
    async ({ settings, inbox }, provide) => {
      const instance = await startTestInstance(settings, inbox);
      await provide(instance);
      await instance.close();
    },
    FILE_SCOPE,
  ],

  startInstance: async ({ settings, inbox }, provide) => {
    const instances: Instance[] = [];
    await provide(async (settingOverrides) => {
      const instance = await startTestInstance({ ...settings, ...settingOverrides }, inbox);
      instances.push(instance);
      return instance;
    });
    await Promise.all(instances.map((instance) => instance.close()));
  },

  cleanState: [
    async ({ databaseUrl, onMail }, provide) => {
      await runStatement(
        databaseUrl,
        'DELETE FROM accounts; DELETE FROM code_attempts; DELETE FROM code_states; DELETE FROM deletion_receipts; DELETE FROM rate_limits',
      );
      onMail.mockReset();
      vi.setSystemTime(Date.now());
      await provide();
      vi.useRealTimers();
    },
    { auto: true },
  ],
});

export function advanceTime(milliseconds: number) {
  vi.setSystemTime(Date.now() + milliseconds);
}

async function startTestInstance(settings: Settings, inbox: MailReceiver) {
  const logLines: string[] = [];
  const logger = createLogger('info', { write: (line) => logLines.push(line) });
  const server = await startServer(parseConfig(settings), logger, addResponseValidation);
  return { ...createApiClient(server.port, inbox), logLines, close: server.close };
}
