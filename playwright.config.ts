import path from 'node:path';

import { defineConfig, type PlaywrightTestConfig } from '@playwright/test';
import which from 'which';

import {
  API_PORT,
  PREVIEW_PORT,
  REFERENCE_DIRECTORY,
  REFERENCE_PORTS,
  USES_DEV_SERVERS,
  type BuildPorts,
} from './e2e/support/addresses';

// Playwright's own build cannot decode H.264. The headless shell runs the tests a third faster.
const chromiumPath =
  process.env.CHROMIUM_PATH ??
  which.sync('chromium-headless-shell', { nothrow: true }) ??
  which.sync('chromium');

type WebServers = Extract<PlaywrightTestConfig['webServer'], unknown[]>;

/** Returns the API server and the static preview of the checkout in `directory`. */
function listServers(directory: string, { apiPort, previewPort }: BuildPorts): WebServers {
  return [
    {
      command: 'node --import tsx dev/main.ts --temporary-database',
      cwd: path.join(directory, 'server'),
      env: { PORT: String(apiPort) },
      url: `http://localhost:${apiPort}/health/ready`,
      gracefulShutdown: { signal: 'SIGTERM', timeout: 10_000 },
    },
    {
      command: `serve dev/dist --single --no-compression --no-clipboard --no-request-logging --listen tcp://localhost:${previewPort}`,
      cwd: directory,
      env: { NO_UPDATE_CHECK: '1' },
      port: previewPort,
    },
  ];
}

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  // The tests wait for playback and between presses, so this suits two cores too.
  workers: 4,
  forbidOnly: !!process.env.CI,
  timeout: 180_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  projects: [
    { name: 'tests', testMatch: '*.spec.ts' },
    { name: 'audits', testMatch: '*.audit.ts' },
    { name: 'screenshots', testMatch: '*.capture.ts' },
    { name: 'benchmark', testDir: 'benchmarks', testMatch: '*.benchmark.ts', workers: 1 },
  ],
  use: {
    baseURL: `http://localhost:${PREVIEW_PORT}`,
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    actionTimeout: 30_000,
    launchOptions: {
      executablePath: chromiumPath,
      args: [
        '--autoplay-policy=no-user-gesture-required',
        '--disable-gpu',
        '--font-render-hinting=none',
      ],
    },
  },
  webServer: USES_DEV_SERVERS
    ? []
    : [
        ...listServers('.', { apiPort: API_PORT, previewPort: PREVIEW_PORT }),
        ...(REFERENCE_DIRECTORY ? listServers(REFERENCE_DIRECTORY, REFERENCE_PORTS) : []),
      ],
});
