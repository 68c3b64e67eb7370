import { availableParallelism } from 'node:os';
import { defineConfig } from '@playwright/test';

import { findChromium } from './scripts/preview/chromium';

export default defineConfig({
  globalSetup: './test/e2e/support/startServer.ts',
  fullyParallel: true,
  workers: Math.min(4, availableParallelism()),
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 15_000 },
  use: {
    // The global setup defines this before the workers load the configuration.
    baseURL: process.env.PREVIEW_URL,
    launchOptions: { executablePath: findChromium() },
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    timezoneId: 'America/New_York',
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
  },
  projects: [
    { name: 'e2e', testDir: 'test/e2e', testMatch: '*.spec.ts' },
    {
      name: 'screenshots',
      testDir: 'test/screenshots',
      testMatch: '*.spec.ts',
      timeout: 300_000,
      use: { deviceScaleFactor: 2 },
    },
  ],
});
