import { defineConfig } from '@playwright/test';

import usual from '../../playwright.config';
import { chromiumOptions } from '../support/chromium';

/** Run by .ci/real-sound, which starts the speech engine and the sound server. */
export default defineConfig({
  ...usual,
  testDir: '.',
  testMatch: 'listen.ts',
  workers: 1,
  webServer: [usual.webServer ?? []].flat().map((server) => ({ ...server, cwd: '../..' })),
  use: {
    ...usual.use,
    launchOptions: {
      ...chromiumOptions(['--enable-speech-dispatcher']),
      ignoreDefaultArgs: ['--mute-audio'],
    },
  },
});
