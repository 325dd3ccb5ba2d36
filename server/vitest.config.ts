import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['test/**/*.test.ts'],
    testTimeout: 90_000,
    hookTimeout: 90_000,
    // Most of the time is spent waiting for SMTP and timeouts, so this suits two cores too.
    maxWorkers: 3,
    // Each file has its own database and no module is mocked, so files can share their imports.
    isolate: false,
    expect: { poll: { timeout: 10_000 } },
  },
});
