import { defineConfig } from '@playwright/test';
import { PHONE } from './e2e/support/sizes';
import { requireProgram } from './server/src/testing/programs';

export default defineConfig({
  testDir: 'e2e',
  timeout: 120_000,
  expect: { timeout: 20_000 },
  workers: 2,
  reporter: 'list',
  forbidOnly: Boolean(process.env.CI),
  // A test that passes only on its second try is still reported, as flaky.
  retries: process.env.CI ? 1 : 0,
  use: {
    viewport: PHONE,
    locale: 'en-US',
    timezoneId: 'UTC',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: requireProgram('chromium'), args: ['--disable-quic'] },
  },
});
