import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    testTimeout: 120_000,
    hookTimeout: 120_000,
    include: ['{core,server}/src/**/*.test.ts'],
    exclude: ['**/*.system.test.ts'],
    // Optimising PGlite's WebAssembly costs each short-lived worker more than it saves.
    execArgv: ['--liftoff-only'],
  },
});
