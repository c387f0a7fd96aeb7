import { defineConfig } from 'vitest/config';
import { PATIENT } from './vitest.config.ts';

export default defineConfig({
  test: {
    ...PATIENT,
    include: ['server/src/**/*.test.ts'],
    globalSetup: 'server/src/testing/postgresSetup.ts',
  },
});
