import { fileURLToPath } from 'node:url';
import { defineConfig } from 'vitest/config';

const folder = (name: string) => fileURLToPath(new URL(name, import.meta.url));

export default defineConfig({
  plugins: [
    {
      // Importing a data file gives its path, which the fake device reads.
      name: 'asset-paths',
      enforce: 'pre',
      load: (id) => (/\.(pack|wav)$/.test(id) ? `export default ${JSON.stringify(id)};` : undefined),
    },
  ],
  resolve: { alias: { '@': folder('src'), '@assets': folder('assets'), '@test': folder('test') } },
  test: {
    include: ['{src,server,dev,scripts,bench,test}/**/*.test.ts'],
    exclude: ['**/*.engine.test.ts'],
    setupFiles: ['test/seed.ts'],
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
