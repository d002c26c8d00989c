import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['contracts/src/**/*.test.ts', 'test/{unit,api}/**/*.test.ts'],
    testTimeout: 90_000,
    hookTimeout: 90_000,
    // Each file opens its own connection pools, and MySQL allows 151 connections by default.
    maxWorkers: 3,
  },
});
