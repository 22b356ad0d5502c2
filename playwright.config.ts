import { defineConfig } from '@playwright/test';

import { chromiumOptions } from './e2e/support/chromium';

export default defineConfig({
  testDir: 'e2e',
  testMatch: '**/*.spec.ts',
  fullyParallel: true,
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    baseURL: process.env.APP_URL,
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    launchOptions: chromiumOptions(),
  },
});
