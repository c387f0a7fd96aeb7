import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    testTimeout: 360_000,
    hookTimeout: 120_000,
    include: ['server/src/**/*.test.ts'],
    globalSetup: 'server/src/testing/postgresSetup.ts',
  },
});
