import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';

import { afterAll, beforeAll, expect, test } from 'vitest';

import { startServer } from '@test/server';

const HASH = '0123456789abcdef'.repeat(2);
const HASHED = [
  `/_expo/static/js/web/entry-${HASH}.js`,
  `/assets/node_modules/.store/sqlite.${HASH}.wasm`,
  `/assets/assets/packs/sv.${HASH}.pack`,
];
const contentOf = (path) => path.repeat(200);

// The project itself may live under a dot folder.
const root = mkdtempSync(join(tmpdir(), '.sayleaf-'));
let server;
const get = (path, headers = {}) => fetch(server.url + path, { headers });

beforeAll(async () => {
  for (const path of [
    ...['/index.html', '/sw.js', ...HASHED].map((file) => `dist${file}`),
    'videos/first.mp4',
    '.env',
  ]) {
    mkdirSync(dirname(join(root, path)), { recursive: true });
    writeFileSync(join(root, path), contentOf(path));
  }
  server = await startServer({ webFolder: join(root, 'dist'), videoFolder: join(root, 'videos') });
});
afterAll(async () => {
  await server.close();
  rmSync(root, { recursive: true });
});

test.each(['/', '/manage', '/phrases/123', '/translate', '/help/videos'])(
  '%s is the app, checked at every visit',
  async (path) => {
    const reply = await get(path);
    expect(await reply.text()).toBe(contentOf('dist/index.html'));
    expect(reply.headers.get('Cache-Control')).toBe('no-cache');
  },
);

test.each(HASHED)('%s is compressed and kept for ever', async (path) => {
  const reply = await get(path);
  expect(await reply.text()).toBe(contentOf(`dist${path}`));
  expect(reply.headers.get('Cache-Control')).toContain('immutable');
  expect(reply.headers.get('Content-Encoding')).toBe('gzip');
});

test('the service worker is checked at every visit', async () => {
  expect((await get('/sw.js')).headers.get('Cache-Control')).toBe('no-cache');
});

test.each(['/_expo/static/js/web/older.js', '/videos/missing.mp4', '/..%2f.env', '/videos/..%2f.env'])(
  '%s gives away no file',
  async (path) => {
    const reply = await get(path);
    expect([400, 404]).toContain(reply.status);
    expect(reply.headers.get('Cache-Control')).toContain('no-store');
  },
);

test('the page may run its own scripts and WebAssembly, and reach no other host', async () => {
  const policy = (await get('/')).headers.get('Content-Security-Policy').split(';');
  expect(policy).toContain("script-src 'self' 'wasm-unsafe-eval'");
  expect(policy).toContain("connect-src 'self' blob: data:");
  expect(policy).not.toContain('upgrade-insecure-requests');
});

test('a video is served in ranges', async () => {
  const reply = await fetch(server.api.videoUrl('first.mp4'), { headers: { Range: 'bytes=0-5' } });
  expect([reply.status, reply.headers.get('Content-Type'), await reply.text()]).toEqual([
    206,
    'video/mp4',
    'videos',
  ]);
});
