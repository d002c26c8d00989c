import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['test/services/*.test.ts'],
    globalSetup: `${import.meta.dirname}/support/seaweedfs.ts`,
    testTimeout: 120_000,
    hookTimeout: 120_000,
    maxWorkers: 1,
  },
});
