import { defineConfig } from 'vitest/config';

import base from '../../vitest.config.mjs';

/** The tests that need a real engine installed. */
export default defineConfig({
  ...base,
  test: { ...base.test, include: ['server/**/*.engine.test.ts'], exclude: [] },
});
