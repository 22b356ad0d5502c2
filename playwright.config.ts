import { defineConfig } from '@playwright/test';

import { chromiumOptions } from './e2e/support/chromium';

/** Set APP_URL to test an app that is already running. Otherwise dist/ is served on PostgreSQL. */
const APP_URL = process.env.APP_URL;
const PORT = '4783';

export default defineConfig({
  webServer: APP_URL
    ? undefined
    : {
        command: 'node --import tsx e2e/support/serve.ts',
        env: { PORT },
        url: `http://localhost:${PORT}/health`,
        gracefulShutdown: { signal: 'SIGTERM', timeout: 10_000 },
      },
  testDir: 'e2e',
  testMatch: '**/*.spec.ts',
  fullyParallel: true,
  workers: '75%',
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    baseURL: APP_URL ?? `http://localhost:${PORT}`,
    // Only the offline tests need the worker, and it stores the whole app for every new context.
    serviceWorkers: 'block',
    actionTimeout: 40_000,
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    launchOptions: chromiumOptions(),
  },
});
