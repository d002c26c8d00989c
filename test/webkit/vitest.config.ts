import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['test/webkit/*.test.ts'],
    testTimeout: 180_000,
    hookTimeout: 90_000,
    expect: { poll: { timeout: 30_000, interval: 100 } },
    maxWorkers: 1,
  },
});
