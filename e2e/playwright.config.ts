import { defineConfig } from '@playwright/test';
import { chromiumPath } from '../scripts/lib/programs.js';

export default defineConfig({
  testDir: '.',
  outputDir: '../test-results',
  globalSetup: './support/global-setup.ts',
  // Each test has a server of its own, so any may run beside any other.
  fullyParallel: true,
  workers: '75%',
  // Toasts and the 10 s promise run on the real clock. A test that needs another try is listed as flaky.
  retries: 2,
  forbidOnly: true,
  timeout: 300_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: 'Europe/London',
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: chromiumPath(), args: ['--disable-gpu'] },
  },
});
