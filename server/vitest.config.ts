import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['test/**/*.test.ts'],
    testTimeout: 90_000,
    hookTimeout: 90_000,
    maxWorkers: 2,
    // Each file has its own database and no module is mocked, so files can share their imports.
    isolate: false,
    expect: { poll: { timeout: 10_000 } },
  },
});
